import { getRestrictedKey } from '@books/replica';
import { expect } from 'vitest';
import { TestDevice } from '../../../test/support/test-device.ts';
import { buildGrant, test } from './fixtures.ts';

const DRAFT_KEY = getRestrictedKey('cost', 'purchaseDraft');
const DRAFT = { packCost: '60' };

/** Stores DRAFT under `key` as a member with viewCost, grants them `perms`, and reads it again. */
async function getDraftAfterGrant({ server, owner }, key, perms) {
  const staff = await server.createStaff(owner, { viewProfit: true, viewCost: true });
  const device = await TestDevice.openSynced(staff);
  await device.database.putSetting(key, DRAFT);
  await owner.saveInputs(buildGrant(staff, perms));
  await device.pullAll();
  return device.database.getSetting(key);
}

test('a draft with costs is deleted when viewCost is revoked', async ({ server, owner }) => {
  const draft = await getDraftAfterGrant({ server, owner }, DRAFT_KEY, { viewCost: false });

  expect(draft).toBeUndefined();
});

test('a draft with costs is kept when another permission changes', async ({ server, owner }) => {
  const draft = await getDraftAfterGrant({ server, owner }, DRAFT_KEY, { purchase: true });

  expect(draft).toEqual(DRAFT);
});

test('an unrestricted draft is kept when viewCost is revoked', async ({ server, owner }) => {
  const draft = await getDraftAfterGrant({ server, owner }, 'stockTake', { viewCost: false });

  expect(draft).toEqual(DRAFT);
});
