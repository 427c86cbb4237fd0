import type { LoggerService } from '@nestjs/common';
import pino, { type Level, type Logger } from 'pino';

/** An error's other properties can hold a row's values or a connection's password. */
function describeError(error: unknown): object {
  const { name, message, code, stack } = error as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

function isError(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'stack' in value;
}

/** Nest's own progress through its modules and routes. */
const STARTUP_CHATTER = /^(Nest|InstanceLoader|Routes?r?|WebSocketsController)/;

/** Writes one JSON line for each call to a Nest `Logger`. Users' text is escaped, so it cannot forge a line. */
export class JsonLogger implements LoggerService {
  readonly pino: Logger;

  constructor(level: string) {
    this.pino = pino(
      {
        level,
        timestamp: pino.stdTimeFunctions.isoTime,
        formatters: { level: (label) => ({ level: label }) },
        serializers: { err: describeError },
      },
      process.stdout,
    );
  }

  log(...parts: unknown[]): void {
    this.write(
      STARTUP_CHATTER.test(String(parts.at(-1))) ? 'debug' : 'info',
      parts,
    );
  }

  warn(...parts: unknown[]): void {
    this.write('warn', parts);
  }

  error(...parts: unknown[]): void {
    this.write('error', parts);
  }

  debug(...parts: unknown[]): void {
    this.write('debug', parts);
  }

  /** Nest passes the name of the calling class last. */
  private write(level: Level, parts: unknown[]): void {
    const context = parts.length > 1 ? parts.pop() : undefined;
    const err = parts.find(isError);
    const words = parts.filter((part) => typeof part === 'string').join(' ');
    const details = parts.find(
      (part) => typeof part === 'object' && part !== err,
    );
    this.pino[level](
      { context, ...(details as object), err },
      words || undefined,
    );
  }
}
