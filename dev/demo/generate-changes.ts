import {
  addDays,
  DEFAULT_UTC_OFFSET_MINUTES,
  getDayStart,
  getShopDate,
  HOUR_MS,
  listDates,
} from '@books/ledger';
import type { Change } from '@books/ledger';
import type { DemoRole } from './members.ts';
import { ONE_OFF_EVENTS } from './one-off-events.ts';
import { payExpenses, paySuppliers, restockProducts } from './purchasing.ts';
import { Scenario } from './scenario.ts';
import { serveCustomers } from './selling.ts';
import { setUpShop } from './setup.ts';

const CLOSING_TIME_MS = 18 * HOUR_MS;
const OPENING_DURATION_MS = 11 * HOUR_MS;

export interface DemoChange {
  role: DemoRole;
  change: Change;
}

export interface DemoOptions {
  ownerId: string;
  dayCount: number;
  /** When the shop was created. The period of `dayCount` days ends on that day. */
  createdAt: number;
  /** Ordinary trade continues up to this time. A later `now` only appends changes. */
  now: number;
}

/** Returns the demo shop's history in time order. The same options give the same changes. */
export function generateDemoChanges({ ownerId, dayCount, createdAt, now }: DemoOptions) {
  const lastDate = getShopDate(createdAt, DEFAULT_UTC_OFFSET_MINUTES);
  const scenario = new Scenario(addDays(lastDate, -dayCount));
  setUpShop(scenario, ownerId, lastDate);
  const setup = takeChanges(scenario, now);

  const dates = listDates({
    start: addDays(scenario.date, 1),
    end: getShopDate(now, DEFAULT_UTC_OFFSET_MINUTES),
  });
  const trade = dates.flatMap((date, dayIndex) => {
    scenario.date = date;
    restockProducts(scenario);
    serveCustomers(scenario);
    for (const [percent, addEvent] of ONE_OFF_EVENTS) {
      if (dayIndex === Math.floor(((dayCount - 1) * percent) / 100)) addEvent(scenario);
    }
    paySuppliers(scenario);
    payExpenses(scenario);
    return takeChanges(scenario, now);
  });
  return { setup, trade };
}

/** Spreads the pending inputs over the day's opening hours, which end by `now` at the latest. */
function takeChanges(scenario: Scenario, now: number): DemoChange[] {
  const dayStart = getDayStart(scenario.date, DEFAULT_UTC_OFFSET_MINUTES);
  const endTime = Math.min(now, dayStart + CLOSING_TIME_MS);
  const startTime = Math.max(dayStart, endTime - OPENING_DURATION_MS);
  const inputs = scenario.pendingInputs.splice(0);
  const intervalMs = Math.max(1, Math.floor((endTime - startTime) / inputs.length));
  return inputs.map(({ id, role, input }, index) => ({
    role,
    change: { ...input, id, createdAt: startTime + index * intervalMs },
  }));
}
