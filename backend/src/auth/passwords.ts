import { parsePassword } from '@food-delivery/domain';
import { compare, hash } from 'bcrypt';
import { randomInt } from 'node:crypto';

const BCRYPT_COST = 11;
/** No letter or digit that could be misread as another, as these are read out over the phone. */
const PLAIN_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

export function hashPassword(password: string): Promise<string> {
  return hash(password, BCRYPT_COST);
}

export async function passwordMatches(
  typed: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  // bcrypt would compare only the first 72 bytes of a longer one.
  const password = parsePassword(typed);
  return (
    password.ok &&
    passwordHash !== undefined &&
    compare(password.value, passwordHash)
  );
}

/** Like `k7mq-2xtd-9fhw-p4ra`: 79 random bits. */
export function randomPassword(): string {
  const character = (): string =>
    PLAIN_CHARACTERS.charAt(randomInt(PLAIN_CHARACTERS.length));
  return Array.from({ length: 4 }, () =>
    Array.from({ length: 4 }, character).join(''),
  ).join('-');
}
