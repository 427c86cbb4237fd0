import {
  parseEmail,
  parsePassword,
  wholeNumberParser,
  wordRefusal,
  type Parser,
} from '@food-delivery/domain';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { OperatorError } from '../errors/operator-error';

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];
const parseSeconds = wholeNumberParser(1, 86_400);

function refuse(name: string, advice: string): never {
  throw new OperatorError(
    `The setting ${name} is not valid: ${advice.replace(/^./, (first) => first.toLowerCase())}`,
  );
}

function parsed<Value>(
  env: Environment,
  name: string,
  parser: Parser<Value>,
): Value | undefined {
  const typed = env[name];
  if (!typed) return undefined;
  const result = parser(typed);
  return result.ok ? result.value : refuse(name, wordRefusal(result));
}

function text(env: Environment, name: string): string | undefined {
  return env[name]?.trim() || undefined;
}

function list(env: Environment, name: string): string[] {
  return text(env, name)?.split(/\s*,\s*/) ?? [];
}

function databaseUrl(env: Environment): string | undefined {
  const url = text(env, 'DATABASE_URL');
  return !url || /^postgres(ql)?:\/\//.test(url)
    ? url
    : refuse(
        'DATABASE_URL',
        'write it like postgres://user:password@host:5432/name.',
      );
}

function logLevel(env: Environment): string {
  const level = text(env, 'LOG_LEVEL')?.toLowerCase() ?? 'info';
  return LOG_LEVELS.includes(level)
    ? level
    : refuse('LOG_LEVEL', `use one of ${LOG_LEVELS.join(', ')}.`);
}

function isNetwork(text: string): boolean {
  const [, address = '', prefix = 1] =
    /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return (
    isIP(address) !== 0 && Number(prefix) <= (isIP(address) === 4 ? 32 : 128)
  );
}

function trustedProxies(env: Environment): string[] {
  return list(env, 'TRUST_PROXY').map((proxy) =>
    NAMED_NETWORKS.includes(proxy) || isNetwork(proxy)
      ? proxy
      : refuse(
          'TRUST_PROXY',
          'list the addresses of your proxies, like loopback or 10.0.0.0/8.',
        ),
  );
}

function corsOrigins(env: Environment): string[] {
  return list(env, 'CORS_ORIGINS').map((origin) =>
    /^https?:\/\/[^/*]+\/?$/i.test(origin) && URL.canParse(origin)
      ? new URL(origin).origin
      : refuse('CORS_ORIGINS', 'list origins like https://app.example.com.'),
  );
}

/** Every setting, checked once at start. An empty value counts as unset. */
export class Settings {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly databaseUrl?: string;
  readonly databasePoolSize: number;
  readonly adminEmail: string;
  readonly adminPassword?: string;
  readonly jwtSecret?: string;
  readonly partnerApiKey?: string;
  readonly orderReminderSeconds: number;
  readonly orderLateSeconds: number;
  readonly orderExpirySeconds: number;
  readonly trustedProxies: string[];
  readonly corsOrigins: string[];
  readonly logLevel: string;

  constructor(env: Environment) {
    this.port = parsed(env, 'PORT', wholeNumberParser(0, 65_535)) ?? 3000;
    this.host = text(env, 'HOST') ?? '127.0.0.1';
    this.dataDir = resolve(text(env, 'DATA_DIR') ?? 'data');
    this.databaseUrl = databaseUrl(env);
    this.databasePoolSize =
      parsed(env, 'DATABASE_POOL_SIZE', wholeNumberParser(2, 200)) ?? 10;
    this.adminEmail =
      parsed(env, 'ADMIN_EMAIL', parseEmail) ?? 'admin@example.com';
    this.adminPassword = parsed(env, 'ADMIN_PASSWORD', parsePassword);
    this.jwtSecret = text(env, 'JWT_SECRET');
    this.partnerApiKey = text(env, 'PARTNER_API_KEY');
    this.orderReminderSeconds =
      parsed(env, 'ORDER_REMINDER_SECONDS', parseSeconds) ?? 300;
    this.orderLateSeconds =
      parsed(env, 'ORDER_LATE_SECONDS', parseSeconds) ?? 600;
    this.orderExpirySeconds =
      parsed(env, 'ORDER_EXPIRY_SECONDS', parseSeconds) ?? 1800;
    this.trustedProxies = trustedProxies(env);
    this.corsOrigins = corsOrigins(env);
    this.logLevel = logLevel(env);
  }
}
