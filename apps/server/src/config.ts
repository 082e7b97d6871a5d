import { StartupError } from './startup-error.ts';

export type Environment = Record<string, string | undefined>;

export type Config = ReturnType<typeof readConfig>;

const MIN_SECRET_LENGTH = 16;

export function readConfig(env: Environment) {
  return {
    databaseUrl: readDatabaseUrl(env),
    authSecret: readAuthSecret(env),
    host: env.HOST || '0.0.0.0',
    port: readInteger(env, 'PORT', 3000),
    logLevel: env.LOG_LEVEL || 'info',
    requestsPerMinute: readInteger(env, 'RATE_LIMIT_PER_MINUTE', 1200),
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
  if (!/^\d+$/.test(value))
    throw new StartupError(`${name}=${value} is invalid. Set it to a whole number.`);
  return Number(value);
}

function readAuthSecret(env: Environment): string {
  const expected = `at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`;
  const secret = readRequired(env, 'AUTH_SECRET', expected);
  if (secret.length < MIN_SECRET_LENGTH)
    throw new StartupError(`AUTH_SECRET is too short. Set it to ${expected}.`);
  return secret;
}
