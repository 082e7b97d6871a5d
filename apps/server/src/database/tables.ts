import type { Permissions } from '@books/ledger';
import type { Kysely } from 'kysely';

/** The tables outside any shop's books. The ledger's collections declare the others. */
export interface Tables {
  users: { id: string; phone: string | null; email: string | null; createdAt: number };
  signInCodes: { contact: string; codeHash: string; attemptCount: number; expiresAt: number };
  devices: { id: string; userId: string; name: string; createdAt: number; lastSeenAt: number };
  tokenPairs: {
    sessionHash: string;
    refreshHash: string;
    userId: string;
    deviceId: string;
    sessionExpiresAt: number;
    refreshExpiresAt: number;
    isUsed: boolean;
  };
  invites: {
    codeHash: string;
    shopId: string;
    perms: Permissions;
    createdBy: string;
    expiresAt: number;
    usedBy: string | null;
  };
  rateLimits: { key: string; points: number; expire: number | null };
  tillCounters: { shopId: string; lastNumber: number };
  events: { name: string; at: number; receivedAt: number };
}

export type Database = Kysely<Tables>;
