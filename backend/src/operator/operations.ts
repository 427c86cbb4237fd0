import { loadPartnerKey } from '../access/secrets';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { addDirectWriter } from './add-direct-writer';
import type { Installation, Operation } from './operation';
import { resetAdminPassword } from './reset-admin-password';

const OPERATIONS = {
  partnerKey: ({ database, settings }) =>
    loadPartnerKey(database.pool, settings),
  resetAdminPassword,
  addDirectWriter,
  backUp,
  restore: (installation, file) =>
    restore(installation, file, { replace: false }),
  restoreOver: (installation, file) =>
    restore(installation, file, { replace: true }),
} satisfies Record<string, Operation>;

export interface OperationRequest {
  name: keyof typeof OPERATIONS;
  values: string[];
}

export function perform(
  installation: Installation,
  { name, values }: OperationRequest,
): Promise<string> {
  const operation: Operation = OPERATIONS[name];
  return operation(installation, ...values);
}
