import { createHmac, randomBytes } from 'node:crypto';
import { v4 } from 'uuid';
import type { Config } from '../config.ts';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The hash is keyed, so that a copy of the database cannot be used to guess a six-digit code. */
export function hashSecret({ authSecret }: Config, secret: string): string {
  return createHmac('sha256', authSecret).update(secret).digest('base64url');
}

/** Returns a UUID that is the same for the same `name`, and looks random without AUTH_SECRET. */
export function deriveUuid(config: Config, name: string): string {
  return v4({ random: Buffer.from(hashSecret(config, name), 'base64url') });
}
