import { MINUTE_MS } from '@books/ledger';

/** Two times that differ by less than this are taken to agree. It exceeds a slow round trip. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** Both of a device's clocks at one moment. */
export interface ClockReading {
  /** The wall clock, which users and flat batteries can set to anything. */
  deviceTime: number;
  /** Identifies one opening of the replica. */
  runId: string;
  /** Monotonic milliseconds since that opening. They never jump, but pause while the device sleeps. */
  runTime: number;
}

/** A reading, and the server's `time` at that moment. */
export interface TimeReference {
  reading: ClockReading;
  time: number;
}

export interface Interval {
  /** The time that certainly passed. */
  observedMs: number;
  /** What the wall clock shows beyond `observedMs`: sleep, time with the app closed, or a jump. */
  unobservedMs: number;
}

export function measureInterval(from: ClockReading, to: ClockReading): Interval {
  const observedMs = from.runId === to.runId ? to.runTime - from.runTime : to.runTime;
  return { observedMs, unobservedMs: to.deviceTime - from.deviceTime - observedMs };
}

/** True when the wall clock cannot have jumped between the two readings. */
export function isContinuous(from: ClockReading, to: ClockReading): boolean {
  const { unobservedMs } = measureInterval(from, to);
  return from.runId === to.runId && Math.abs(unobservedMs) < CLOCK_TOLERANCE_MS;
}
