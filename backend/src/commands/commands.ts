import type { Command } from './command';
import { serveCommand } from './serve.command';

export const COMMANDS = new Map<string, Command>([['serve', serveCommand]]);
