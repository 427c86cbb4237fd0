import type { Environment } from '../settings/settings';

export interface Command {
  /** The values that follow its name, such as `<file>`. */
  parameters: string[];
  summary: string;
  run(values: string[], env: Environment): Promise<void>;
}
