import { maxBy, minBy, sumBy } from 'es-toolkit';
import { CLOCK_TOLERANCE_MS, measureInterval } from './readings.ts';
import type { ClockReading, Interval, TimeReference } from './readings.ts';

/**
 * Returns the server's time at each of `readings`, which were taken in order between `start` and
 * `end`. The intervals between them must add up to the time that really passed, so any difference
 * is charged to the intervals in which the wall clock most likely jumped.
 */
export function reconstructTimes(
  start: TimeReference,
  readings: ClockReading[],
  end: TimeReference,
): number[] {
  const intervals = [...readings, end.reading].map((reading, index) =>
    measureInterval(readings[index - 1] ?? start.reading, reading),
  );
  const observedMs = sumBy(intervals, (interval) => interval.observedMs);
  removeJumps(intervals, Math.max(0, end.time - start.time - observedMs));

  let { time } = start;
  return intervals.slice(0, -1).map((interval) => {
    time += interval.observedMs + interval.unobservedMs;
    return Math.min(time, end.time);
  });
}

/** Adjusts `intervals` in place, so that their `unobservedMs` add up to `totalMs`. */
function removeJumps(intervals: Interval[], totalMs: number): void {
  const impossible = intervals.filter(
    ({ unobservedMs }) =>
      unobservedMs < -CLOCK_TOLERANCE_MS || unobservedMs > totalMs + CLOCK_TOLERANCE_MS,
  );
  for (const interval of impossible) interval.unobservedMs = 0;

  let excessMs = sumBy(intervals, getUnobservedMs) - totalMs;
  while (Math.abs(excessMs) > CLOCK_TOLERANCE_MS) {
    // Missing time goes to the first jump: clocks go wrong while off, and are corrected while in use.
    const suspect = excessMs < 0 ? impossible[0] : findShortestInterval(intervals, excessMs);
    const interval = suspect ?? maxBy(intervals, getUnobservedMs);
    if (!interval) return;
    const correctionMs = Math.min(excessMs, interval.unobservedMs);
    interval.unobservedMs -= correctionMs;
    excessMs -= correctionMs;
  }
}

function findShortestInterval(intervals: Interval[], minimumMs: number): Interval | undefined {
  return minBy(
    intervals.filter(({ unobservedMs }) => unobservedMs > minimumMs - CLOCK_TOLERANCE_MS),
    getUnobservedMs,
  );
}

function getUnobservedMs(interval: Interval): number {
  return interval.unobservedMs;
}
