// A stamp is final if the wall clock has been watched ever since the server last told the time.
// After a restart, a sleep or a jump it is provisional, and is not sent until the server tells the
// time again.

import { MAX_CLOCK_SKEW_MS } from '@books/ledger';
import { zip } from 'es-toolkit';
import { listOutbox, listOverlaidEntries } from '../outbox.ts';
import { rebuildOverlay } from '../overlay.ts';
import type { ReplicaWrite } from '../replica-write.ts';
import type { OutboxEntry } from '../storage/schema.ts';
import { getSyncState, putSyncState } from '../sync-state.ts';
import type { ProvisionalStamps, SyncState } from '../sync-state.ts';
import { CLOCK_TOLERANCE_MS, isContinuous, measureInterval } from './readings.ts';
import type { ClockReading, TimeReference } from './readings.ts';
import { reconstructTimes } from './reconstruct-times.ts';

/** A smaller change of the measured offset is network jitter, and not worth a commit. */
const OFFSET_JITTER_MS = 1000;

/** Returns the next `createdAt`, and advances `state`. */
export function takeStamp(state: SyncState, reading: ClockReading): number {
  let time = reading.deviceTime + state.clockOffset;
  if (state.verifiedTime && !isClockVerified(state, reading)) {
    const provisional = state.provisionalStamps ?? {
      afterSequence: state.sequence,
      afterStamp: state.latestStamp,
      start: state.verifiedTime,
      latest: state.verifiedTime,
    };
    const { latest } = provisional;
    time = Math.max(time, latest.time + measureInterval(latest.reading, reading).observedMs);
    state.provisionalStamps = { ...provisional, latest: { reading, time } };
  }
  advanceVerifiedTime(state, reading);
  state.latestStamp = Math.max(time, state.latestStamp + 1);
  return state.latestStamp;
}

/** The later `verifiedTime` is, the less there is to reconstruct after a jump. */
export function advanceVerifiedTime(state: SyncState, reading: ClockReading): void {
  if (isClockVerified(state, reading)) {
    state.verifiedTime = { reading, time: reading.deviceTime + state.clockOffset };
  }
}

function isClockVerified(
  { verifiedTime, provisionalStamps }: SyncState,
  reading: ClockReading,
): boolean {
  return !provisionalStamps && !!verifiedTime && isContinuous(verifiedTime.reading, reading);
}

/** Stores a newly measured `clockOffset`, and makes the provisional stamps final. */
export async function correctClock(write: ReplicaWrite, clockOffset: number): Promise<void> {
  const { database, batch, clockReading } = write;
  const state = await getSyncState(database);
  const isUnchanged = Math.abs(clockOffset - state.clockOffset) < OFFSET_JITTER_MS;
  if (isUnchanged && isClockVerified(state, clockReading)) return;

  const now = { reading: clockReading, time: clockReading.deviceTime + clockOffset };
  const restamped = state.provisionalStamps
    ? await restampEntries(write, state.provisionalStamps, now)
    : [];
  if (restamped.length > 0) {
    for (const entry of restamped) batch.putRecord('outbox', entry);
    await rebuildOverlay(write, [], await listOverlaidEntries(database, restamped));
  }
  const latestStamp = restamped.at(-1)?.createdAt ?? state.latestStamp;
  putSyncState(batch, {
    ...state,
    clockOffset,
    verifiedTime: now,
    provisionalStamps: undefined,
    // The server's own clock can have been set back.
    latestStamp: latestStamp > now.time + MAX_CLOCK_SKEW_MS ? now.time : latestStamp,
  });
}

/** Returns the provisional entries with corrected stamps, or none if all of them were right. */
async function restampEntries(
  { database }: ReplicaWrite,
  { afterSequence, afterStamp, start }: ProvisionalStamps,
  now: TimeReference,
): Promise<OutboxEntry[]> {
  const waiting = await listOutbox(database, 'waiting');
  const entries = waiting.filter((entry) => entry.sequence > afterSequence);
  const times = reconstructTimes(
    start,
    entries.map((entry) => entry.clockReading),
    now,
  );

  let createdAt = afterStamp;
  let hasWrongStamp = false;
  const restamped: OutboxEntry[] = [];
  for (const [entry, time] of zip(entries, times)) {
    createdAt = Math.max(time, createdAt + 1);
    hasWrongStamp ||= Math.abs(createdAt - entry.createdAt) > CLOCK_TOLERANCE_MS;
    restamped.push({ ...entry, createdAt });
  }
  return hasWrongStamp ? restamped : [];
}
