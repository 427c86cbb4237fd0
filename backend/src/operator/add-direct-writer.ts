import { escapeIdentifier, escapeLiteral, type ClientBase } from 'pg';
import { randomSecret } from '../access/secrets';
import { errorMessage, OperatorError } from '../errors/operator-error';
import { sqlFailure } from '../errors/sql-failure';
import type { Installation } from './operation';

const ROLE_NAME = /^[a-z_][a-z\d_]{0,62}$/;

/** Returns the password of a new role. One that exists keeps its own. */
async function ensureRole(
  client: ClientBase,
  name: string,
): Promise<string | undefined> {
  const { rows } = await client.query<{ privileged: boolean }>(
    `select rolbypassrls or rolcreaterole or pg_has_role(oid, current_user, 'member')
       or has_table_privilege(oid, 'secrets', 'select') as privileged
     from pg_roles where rolname = $1`,
    [name],
  );
  if (rows[0]?.privileged) {
    throw new OperatorError(
      `The role ${name} has more rights than a direct writer may: choose a new name.`,
    );
  }
  if (rows[0]) return undefined;
  const password = randomSecret();
  // These statements take no bound parameters.
  await client.query(
    `create role ${escapeIdentifier(name)} login password ${escapeLiteral(password)}`,
  );
  return password;
}

export async function addDirectWriter(
  { database, settings }: Installation,
  name: string,
): Promise<string> {
  if (!settings.databaseUrl) {
    throw new OperatorError(
      'Direct writers need DATABASE_URL: with the embedded database, use the partner API.',
    );
  }
  if (!ROLE_NAME.test(name)) {
    throw new OperatorError(
      'Name the role with lower-case letters, digits and _, like customer_app.',
    );
  }
  try {
    return await database.pool.transaction(async (client) => {
      const password = await ensureRole(client, name);
      await client.query('select grant_direct_writer($1)', [name]);
      return password
        ? `Created the role ${name}. Its password is shown only once.\nPassword: ${password}`
        : `Renewed the rights of the role ${name}. Its password is unchanged.`;
    });
  } catch (error) {
    if (!sqlFailure(error)) throw error;
    throw new OperatorError(
      `PostgreSQL refused (${errorMessage(error)}): have its administrator create the role ${name}, then run this again.`,
    );
  }
}
