import { resolve } from 'node:path';
import { operate } from '../operator/operate';
import type { Environment } from '../settings/settings';
import type { Command } from './command';

/** `npm run` moves to the package's folder, and leaves the one that was typed in as INIT_CWD. */
function typedPath(path: string, env: Environment): string {
  return resolve(env.INIT_CWD ?? '.', path);
}

export const partnerKeyCommand: Command = {
  parameters: [],
  summary: 'Print the key for the X-Api-Key header',
  run: async (_values, env) => console.log(await operate(env, 'partnerKey')),
};

export const resetAdminPasswordCommand: Command = {
  parameters: ['<email>'],
  summary: 'Give an admin a new random password',
  run: async (values, env) =>
    console.log(await operate(env, 'resetAdminPassword', ...values)),
};

export const addDirectWriterCommand: Command = {
  parameters: ['<role>'],
  summary: 'Set up a restricted PostgreSQL login for the customer side',
  run: async (values, env) =>
    console.log(await operate(env, 'addDirectWriter', ...values)),
};

export const backupCommand: Command = {
  parameters: ['<file>'],
  summary: 'Write the database and the photos to a .tar.gz file',
  run: async ([file = ''], env) =>
    console.log(await operate(env, 'backUp', typedPath(file, env))),
};

export const restoreCommand: Command = {
  parameters: ['<file>'],
  summary: 'Load a backup into an installation that is not in use yet',
  run: async ([file = ''], env) =>
    console.log(await operate(env, 'restore', typedPath(file, env))),
};

export const restoreOverCommand: Command = {
  parameters: ['<file>'],
  summary: 'Replace all data with a backup, and sign every device out',
  run: async ([file = ''], env) =>
    console.log(await operate(env, 'restoreOver', typedPath(file, env))),
};
