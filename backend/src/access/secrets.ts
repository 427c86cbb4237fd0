import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  createSecretKey,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';
import { ChangeFeed } from '../database/change-feed';
import { SqlPool } from '../database/sql-pool';
import { Settings } from '../settings/settings';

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

export function loadPartnerKey(
  sql: SqlPool,
  settings: Settings,
): Promise<string> {
  return secret(sql, 'PARTNER_API_KEY', settings.partnerApiKey);
}

@Injectable()
export class Secrets implements OnModuleInit {
  /** Given a string, jsonwebtoken would parse it again for every token. */
  tokenKey!: KeyObject;
  partnerKey!: string;

  constructor(
    private readonly settings: Settings,
    private readonly sql: SqlPool,
    feed: ChangeFeed,
  ) {
    // A restored backup brings its own secrets.
    feed.onResync(() => this.onModuleInit());
  }

  async onModuleInit(): Promise<void> {
    this.tokenKey = createSecretKey(
      await secret(this.sql, 'JWT_SECRET', this.settings.jwtSecret),
      'utf8',
    );
    this.partnerKey = await loadPartnerKey(this.sql, this.settings);
  }

  isPartnerKey(offered = ''): boolean {
    const given = Buffer.from(offered);
    const expected = Buffer.from(this.partnerKey);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }
}
