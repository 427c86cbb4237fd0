import type { Command } from './command';
import { demoCommand } from './demo.command';
import {
  addDirectWriterCommand,
  backupCommand,
  partnerKeyCommand,
  resetAdminPasswordCommand,
  restoreCommand,
  restoreOverCommand,
} from './operator.commands';
import { serveCommand } from './serve.command';

export const COMMANDS = new Map<string, Command>([
  ['serve', serveCommand],
  ['demo', demoCommand],
  ['partner-key', partnerKeyCommand],
  ['reset-admin-password', resetAdminPasswordCommand],
  ['add-direct-writer', addDirectWriterCommand],
  ['backup', backupCommand],
  ['restore', restoreCommand],
  ['restore-over', restoreOverCommand],
]);
