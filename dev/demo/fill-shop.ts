import type { Change, PushResult } from '@books/ledger';
import { chunk } from 'es-toolkit';
import { generateDemoChanges } from './generate-changes.ts';
import type { DemoOptions } from './generate-changes.ts';
import type { DemoRole } from './members.ts';

const BATCH_SIZE = 250;
/** The owner is last, because the owner's returns and voids refer to sales by staff. */
const PUSH_ORDER: DemoRole[] = ['cashier', 'manager', 'owner'];

/** Pushes the demo history as its three members, and returns it. Throws on any refusal. */
export async function fillDemoShop(
  pushChanges: (role: DemoRole, changes: Change[]) => Promise<PushResult[]>,
  options: DemoOptions,
): Promise<Change[]> {
  const { setup, trade } = generateDemoChanges(options);
  for (const batch of [setup, ...chunk(trade, BATCH_SIZE)]) {
    for (const role of PUSH_ORDER) {
      const changes = batch.filter((item) => item.role === role).map(({ change }) => change);
      if (changes.length > 0) assertAccepted(changes, await pushChanges(role, changes));
    }
  }
  return [...setup, ...trade].map(({ change }) => change);
}

function assertAccepted(changes: Change[], results: PushResult[]): void {
  for (const [index, result] of results.entries()) {
    if (result.status === 'refused') {
      throw new Error(
        `demo change refused with code=${result.code} (${result.message}): ${JSON.stringify(changes[index])}`,
      );
    }
  }
}
