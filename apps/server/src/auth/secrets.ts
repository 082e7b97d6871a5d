import { createHmac, randomBytes } from 'node:crypto';
import type { Config } from '../config.ts';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The hash is keyed, so that a copy of the database cannot be used to guess a six-digit code. */
export function hashSecret({ authSecret }: Config, secret: string): string {
  return createHmac('sha256', authSecret).update(secret).digest('base64url');
}
