#!/usr/bin/env node
import 'reflect-metadata';
import { existsSync } from 'node:fs';
import { COMMANDS } from './commands/commands';
import { OperatorError } from './errors/operator-error';

function usage(): string {
  const lines = [...COMMANDS].map(
    ([name, { parameters, summary }]) =>
      `  ${[name, ...parameters].join(' ').padEnd(32)}${summary}`,
  );
  return ['Usage: food-delivery-management [command]', '', ...lines].join('\n');
}

async function main([name = 'serve', ...values]: string[]): Promise<void> {
  if (
    [name, ...values].some((word) => word === '--help' || word === '-h') ||
    name === 'help'
  ) {
    return console.log(usage());
  }
  const command = COMMANDS.get(name);
  if (!command)
    throw new OperatorError(`There is no command "${name}".\n\n${usage()}`);
  if (values.length !== command.parameters.length) {
    throw new OperatorError(
      `Usage: food-delivery-management ${[name, ...command.parameters].join(' ')}`,
    );
  }
  if (existsSync('.env')) process.loadEnvFile();
  await command.run(values, process.env);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
