// The bodies of the HTTP interface that devices and the server share.

import { MINUTE_MS } from '../calendar.ts';
import type { RecordSet } from '../records/collections.ts';
import type { Refusal } from '../refusal.ts';

/** The server moves a `createdAt` that is further than this ahead of its own clock. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface Session {
  userId: string;
  sessionToken: string;
  refreshToken: string;
  expiresAt: number;
}

export interface AccountDevice {
  id: string;
  name: string;
  lastSeenAt: number;
  /** Whether this is the device that made the request. */
  isCurrent: boolean;
}

export interface Account {
  /** In E.164 format, such as +8613800138000. */
  phone?: string;
  email?: string;
  devices: AccountDevice[];
}

export interface ShopSummary {
  id: string;
  name: string;
  role: 'owner' | 'staff';
}

export type PushResult = { id: string } & (
  { status: 'accepted' } | ({ status: 'refused' } & Refusal)
);

export interface PushResponse {
  results: PushResult[];
  serverTime: number;
}

/** How far a first download has come. Selling is possible once `phase` is `history`. */
export interface DownloadProgress {
  phase: 'essentials' | 'history';
  percent: number;
}

export interface PullResponse {
  records: RecordSet;
  /** The ids of this user's changes whose effects have now been delivered. */
  applied: string[];
  /** The ids of this user's held changes that the owner has dismissed. */
  dismissed?: string[];
  cursor: string;
  more: boolean;
  reset: boolean;
  /** True when the reason for `reset` is that the database has lost the cursor's commit. */
  restored?: boolean;
  serverTime: number;
  /** Present until the first download, or the one after a reset, is complete. */
  download?: DownloadProgress;
}

export interface ErrorResponse {
  code: string;
  message: string;
}

export const EVENT_NAMES = [
  'sale_posted',
  'purchase_posted',
  'repayment_posted',
  'sync_failed',
] as const;

/** A product event. It has no user, shop or amount, so it holds no personal data. */
export interface ProductEvent {
  name: (typeof EVENT_NAMES)[number];
  at: number;
}
