import type { Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { SqlPool } from '../database/sql-pool';
import { Sweeper } from '../database/sweeper';
import { ApiError } from '../errors/api-error';
import { passwordMatches } from './passwords';

interface Limit {
  most: number;
  seconds: number;
  what: string;
}

const SIGN_INS: Limit = {
  most: 120,
  seconds: 60,
  what: 'sign-ins from this address',
};
const WRONG_PASSWORDS: Limit = {
  most: 10,
  seconds: 15 * 60,
  what: 'wrong passwords',
};

interface Tally {
  count: number;
  wait: number;
}
const TALLY =
  'count, ceil(extract(epoch from resets_at - platform_now()))::integer as wait';

function tooMany({ what }: Limit, { wait }: Tally): ApiError {
  const minutes = Math.ceil(wait / 60);
  const when = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new ApiError(
    429,
    'too_many_attempts',
    `Too many ${what}. Try again in ${when}.`,
    { retry_after: wait },
  );
}

export function wrongPasswordsKey(profileId: Uuid, address = ''): string {
  return `password ${profileId} ${address}`;
}

/** Limits password guessing. The counts are rows, so they hold across processes and restarts. */
@Injectable()
export class AttemptsService {
  constructor(
    private readonly sql: SqlPool,
    sweeper: Sweeper,
  ) {
    sweeper.every('old attempts', 10 * 60_000, () =>
      sql.query('delete from attempts where resets_at <= platform_now()'),
    );
  }

  countSignIn(address: string): Promise<void> {
    return this.count(`sign-in ${address}`, SIGN_INS);
  }

  /** By account and address together, so that a stranger's guesses cannot lock a kitchen out. */
  async checkPassword(
    profileId: Uuid,
    address: string,
    typed: string,
    passwordHash: string | undefined,
  ): Promise<boolean> {
    const key = wrongPasswordsKey(profileId, address);
    await this.assertRoom(key, WRONG_PASSWORDS);
    const matches = await passwordMatches(typed, passwordHash);
    // Asked again, because guesses sent all at once would all pass the first check.
    await (matches
      ? this.assertRoom(key, WRONG_PASSWORDS)
      : this.count(key, WRONG_PASSWORDS));
    return matches;
  }

  private async assertRoom(key: string, limit: Limit): Promise<void> {
    const { rows } = await this.sql.query<Tally>(
      `select ${TALLY} from attempts where key = $1 and resets_at > platform_now() and count >= $2`,
      [key, limit.most],
    );
    if (rows[0]) throw tooMany(limit, rows[0]);
  }

  private async count(key: string, limit: Limit): Promise<void> {
    const { rows } = await this.sql.query<Tally>(
      `insert into attempts as a values ($1, 1, platform_now() + make_interval(secs => $2))
       on conflict (key) do update set
         count = case when a.resets_at > platform_now() then a.count + 1 else 1 end,
         resets_at = case when a.resets_at > platform_now() then a.resets_at else excluded.resets_at end
       returning ${TALLY}`,
      [key, limit.seconds],
    );
    if (rows[0] && rows[0].count > limit.most) throw tooMany(limit, rows[0]);
  }
}
