// These counters are in PostgreSQL, so that they hold across server processes and restarts.

import { DAY_MS, HOUR_MS } from '@books/ledger';
import { normalizeIP } from '@fastify/rate-limit';
import { mapValues } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.ts';
import { RateLimitError } from '../http/errors.ts';
import { hashSecret } from './secrets.ts';

function defineLimits(config: Config) {
  return {
    codesPerAddress: { max: config.codesPerAddressPerHour, windowMs: HOUR_MS },
    // The SMS providers refuse more than this for one number.
    phoneCodesPerHour: { max: 5, windowMs: HOUR_MS },
    phoneCodesPerDay: { max: 10, windowMs: DAY_MS },
    emailCodesPerHour: { max: 10, windowMs: HOUR_MS },
    emailCodesPerDay: { max: 20, windowMs: DAY_MS },
    smsPerDay: { max: config.smsPerDay, windowMs: DAY_MS },
    inviteGuessesPerAddress: { max: config.inviteGuessesPerAddressPerHour, windowMs: HOUR_MS },
    inviteGuessesPerUser: { max: 10, windowMs: HOUR_MS },
  };
}

type LimitName = keyof ReturnType<typeof defineLimits>;

/** For each limit that applies, what it counts by: an address, a contact or a user id. */
export type LimitKeys = Partial<Record<LimitName, string>>;

export interface RateLimiter {
  /** Counts one use against every limit in `keys`, or throws a 429 and spends none of them. */
  consumeQuota(keys: LimitKeys): Promise<void>;
  /** Reverses a successful `consumeQuota`. */
  refundQuota(keys: LimitKeys): Promise<void>;
}

export function createRateLimiter(pool: Pool, config: Config): RateLimiter {
  const counters = mapValues(
    defineLimits(config),
    ({ max, windowMs }, name) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: max,
        duration: windowMs / 1000,
      }),
  );

  async function consumeQuota(keys: LimitKeys): Promise<void> {
    const consumed: LimitKeys = {};
    for (const [name, key] of listEntries(keys)) {
      try {
        await counters[name].consume(hashSecret(config, key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        await refundQuota(consumed);
        throw new RateLimitError(name, Math.ceil(error.msBeforeNext / 1000));
      }
      consumed[name] = key;
    }
  }

  async function refundQuota(keys: LimitKeys): Promise<void> {
    for (const [name, key] of listEntries(keys))
      await counters[name].reward(hashSecret(config, key));
  }

  return { consumeQuota, refundQuota };
}

/** An IPv6 subscriber holds a whole /64 network, which therefore counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function listEntries(keys: LimitKeys) {
  return Object.entries(keys) as [LimitName, string][];
}
