import type { DownloadProgress } from '@books/ledger';
import type { CommitId } from './shop-store.ts';

/** The unfinished download of the rows with version <= `total`. */
export interface Download {
  phase: DownloadProgress['phase'];
  /** Essentials continue above this version, and history at and below it. */
  boundary: number;
  total: number;
}

export interface Cursor {
  /** The shop's head when the cursor was issued. */
  commit: CommitId;
  /** The access level at which the device's copy was redacted. */
  accessLevel: string;
  /** Updates have been delivered up to this version. */
  position: number;
  /** The user's changes have been named in `applied` up to this version. */
  appliedPosition: number;
  download?: Download;
}

const CURSOR_PATTERN =
  /^(\d{1,15})\.([\w-]+)\.([a-z]+)\.(\d{1,15})\.(\d{1,15})(?:\.(essentials|history)\.(\d{1,15})\.(\d{1,15}))?$/;

export function encodeCursor({
  commit,
  accessLevel,
  position,
  appliedPosition,
  download,
}: Cursor): string {
  const downloadParts = download ? [download.phase, download.boundary, download.total] : [];
  return [
    commit.version,
    commit.token,
    accessLevel,
    position,
    appliedPosition,
    ...downloadParts,
  ].join('.');
}

export function decodeCursor(text: string): Cursor | undefined {
  const [, version, token, accessLevel, position, appliedPosition, phase, boundary, total] =
    CURSOR_PATTERN.exec(text) ?? [];
  if (token === undefined || accessLevel === undefined) return undefined;
  const isDownloading = phase === 'essentials' || phase === 'history';
  return {
    commit: { version: Number(version), token },
    accessLevel,
    position: Number(position),
    appliedPosition: Number(appliedPosition),
    download: isDownloading
      ? { phase, boundary: Number(boundary), total: Number(total) }
      : undefined,
  };
}
