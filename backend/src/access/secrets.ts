import { Logger } from '@nestjs/common';
import {
  createSecretKey,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';
import type { SqlPool } from '../database/sql-pool';
import type { Settings } from '../settings/settings';

const SAFE_LENGTH = 24;

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** The setting if there is one. Otherwise a random value, made once and shared by every process. */
async function secret(
  sql: SqlPool,
  name: string,
  setting: string | undefined,
): Promise<string> {
  if (setting) {
    if (setting.length < SAFE_LENGTH) {
      new Logger(Secrets.name).warn(
        `${name} is short enough to guess: use ${SAFE_LENGTH} characters or more`,
      );
    }
    return setting;
  }
  const { rows } = await sql.query<{ value: string }>(
    `insert into secrets (name, value) values ($1, $2)
     on conflict (name) do update set value = secrets.value returning value`,
    [name, randomSecret()],
  );
  return rows[0]!.value;
}

export class Secrets {
  private readonly partnerKeyBytes: Buffer;

  constructor(
    /** Given a string, jsonwebtoken would parse it again for every token. */
    readonly tokenKey: KeyObject,
    readonly partnerKey: string,
  ) {
    this.partnerKeyBytes = Buffer.from(partnerKey);
  }

  static async load(
    this: void,
    settings: Settings,
    sql: SqlPool,
  ): Promise<Secrets> {
    return new Secrets(
      createSecretKey(
        await secret(sql, 'JWT_SECRET', settings.jwtSecret),
        'utf8',
      ),
      await secret(sql, 'PARTNER_API_KEY', settings.partnerApiKey),
    );
  }

  isPartnerKey(offered = ''): boolean {
    const bytes = Buffer.from(offered);
    return (
      bytes.length === this.partnerKeyBytes.length &&
      timingSafeEqual(bytes, this.partnerKeyBytes)
    );
  }
}
