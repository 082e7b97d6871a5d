import proxyAddress from '@fastify/proxy-addr';
import { StartupError } from './startup-error.ts';

export type Environment = Record<string, string | undefined>;

export type Config = ReturnType<typeof readConfig>;

const MIN_SECRET_LENGTH = 16;
const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'] as const;

export function readConfig(env: Environment) {
  return {
    databaseUrl: readDatabaseUrl(env),
    authSecret: readAuthSecret(env),
    host: env.HOST || '0.0.0.0',
    port: readInteger(env, 'PORT', 3000),
    logLevel: readChoice(env, 'LOG_LEVEL', LOG_LEVELS) ?? 'info',
    isTrustedProxy: readTrustedProxies(env),
    requestsPerMinute: readInteger(env, 'RATE_LIMIT_PER_MINUTE', 1200),
    // A whole village, or a mobile carrier's district, can share one address.
    codesPerAddressPerHour: readInteger(env, 'CODES_PER_ADDRESS_PER_HOUR', 600),
    inviteGuessesPerAddressPerHour: readInteger(env, 'INVITE_GUESSES_PER_ADDRESS_PER_HOUR', 200),
    smsPerDay: readInteger(env, 'SMS_PER_DAY', 2000),
  };
}

export function readDatabaseUrl(env: Environment): string {
  return readRequired(env, 'DATABASE_URL', 'postgresql://user:password@host:5432/database');
}

export function readRequired(env: Environment, name: string, expected: string): string {
  const value = env[name];
  if (!value) throw new StartupError(`${name} is not set. Set it to ${expected}.`);
  return value;
}

export function readInteger(env: Environment, name: string, defaultValue: number): number {
  const value = env[name];
  if (!value) return defaultValue;
  if (!/^\d+$/.test(value)) throw createInvalidSettingError(name, 'a whole number');
  return Number(value);
}

export function readChoice<Choice extends string>(
  env: Environment,
  name: string,
  choices: readonly Choice[],
): Choice | undefined {
  if (!env[name]) return undefined;
  const choice = choices.find((candidate) => candidate === env[name]);
  if (!choice) throw createInvalidSettingError(name, `one of: ${choices.join(', ')}`);
  return choice;
}

export function readUrl(env: Environment, name: string, protocols: string[]): URL | undefined {
  if (!env[name]) return undefined;
  const url = URL.parse(env[name]);
  if (!url?.hostname || !protocols.includes(url.protocol)) {
    const prefixes = protocols.map((protocol) => `${protocol}//`);
    throw createInvalidSettingError(name, `a URL that starts with ${prefixes.join(' or ')}`);
  }
  return url;
}

function readAuthSecret(env: Environment): string {
  const expected = `at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`;
  const secret = readRequired(env, 'AUTH_SECRET', expected);
  if (secret.length < MIN_SECRET_LENGTH) throw createInvalidSettingError('AUTH_SECRET', expected);
  return secret;
}

/** By default no peer is trusted, so that X-Forwarded-For cannot be used to forge an address. */
function readTrustedProxies({ TRUSTED_PROXIES = '' }: Environment) {
  try {
    return proxyAddress.compile(TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean));
  } catch {
    throw createInvalidSettingError(
      'TRUSTED_PROXIES',
      'comma-separated IP addresses or CIDR ranges',
    );
  }
}

/** The message omits the value, which can hold a password. */
function createInvalidSettingError(name: string, expected: string): StartupError {
  return new StartupError(`${name} is invalid. Set it to ${expected}.`);
}
