import assert from 'node:assert/strict';
import {
  COLLECTION_NAMES,
  getAccessLevel,
  isHeldOnRefusal,
  MAX_CLOCK_SKEW_MS,
  redactRecord,
} from '@books/ledger';
import { compact, keyBy, sortBy } from 'es-toolkit';
import { runNaiveModel, summarizeRecords } from '../support/naive-model/index.ts';
import { listPhoneRecords } from './user-inputs.ts';

export function assertEndConditions(simulation) {
  const { server, phones } = simulation;
  assertServerEqualsModel(server);
  assertNothingInvented(server, phones);
  for (const phone of phones) {
    assertNothingLost(server, phone);
    assertPhoneEqualsServer(server, phone);
    assertRefusedChangesAreHeld(server, phone);
    assertStampsAreRight(simulation, phone);
  }
}

/** Node shows either a custom message or the difference, and a failing seed needs both. */
function assertEqual(actual, expected, description) {
  try {
    assert.deepEqual(actual, expected);
  } catch (error) {
    throw new Error(`${description}\n${error.message}`, { cause: error });
  }
}

function assertServerEqualsModel(server) {
  // The model keeps deleted products and people, with figures of 0.
  const listRecords = (collection) =>
    server.listRecords(collection).filter((record) => collection !== 'entries' || !record.deleted);
  const changes = [...server.getShop().changes.values()];
  assertEqual(
    summarizeRecords(listRecords),
    runNaiveModel(changes),
    'the server differs from the model',
  );
}

function assertNothingInvented(server, phones) {
  const confirmedIds = new Set(
    phones.flatMap((phone) => phone.confirmedChanges.map(({ id }) => id)),
  );
  for (const { id, type } of server.getShop().changes.values()) {
    assert(confirmedIds.has(id), `${type} id=${id} is in the books but was never confirmed`);
  }
}

function assertNothingLost(server, phone) {
  const entries = keyBy(listPhoneRecords(phone, 'outbox'), (entry) => entry.id);
  const dismissed = phone.confirmedChanges.filter(({ id }) => phone.dismissedIds.has(id));
  for (const { id, type, saleId } of phone.confirmedChanges) {
    const entry = entries[id];
    const label = `${type} id=${id} of phone=${phone.name}`;
    if (server.getShop().changes.has(id)) {
      const expectedStatus = phone.getMember().status === 'active' ? 'applied' : 'accepted';
      assert(
        !entry || entry.status === expectedStatus,
        `${label} is in the books but has status=${entry?.status}`,
      );
    } else {
      const isListed = entry?.status === 'failed' && entry.refusal.code !== undefined;
      const isDismissed = dismissed.some(
        (change) =>
          change.id === id || (type === 'buyerRecord.post' && change.documentId === saleId),
      );
      assert(isListed || (!entry && isDismissed), `${label} is lost`);
    }
  }
}

function assertPhoneEqualsServer(server, phone) {
  const member = phone.getMember();
  for (const collection of COLLECTION_NAMES) {
    const visible = server
      .listRecords(collection)
      .filter((record) => !record.deleted && member.status === 'active')
      .map((record) => redactRecord(collection, record, getAccessLevel(member)));
    assertEqual(
      listPhoneRecords(phone, collection),
      sortBy(compact(visible), ['id']),
      `${collection} of phone=${phone.name} differ from the server's`,
    );
  }
}

function assertRefusedChangesAreHeld(server, phone) {
  for (const { id, type, status, refusal } of listPhoneRecords(phone, 'outbox')) {
    // A phone cannot notice a restore that comes between a refusal and its next pull.
    if (
      status !== 'failed' ||
      !isHeldOnRefusal(type, refusal.code) ||
      server.droppedHeldIds.has(id)
    )
      continue;
    assert(
      server.findRecord('heldChanges', id),
      `refused ${type} id=${id} is not held for the owner`,
    );
  }
}

function assertStampsAreRight({ server, startTime }, phone) {
  let previousStamp = startTime - 1;
  for (const { id, savedAt } of phone.confirmedChanges) {
    const change = server.getShop().changes.get(id);
    if (!change) continue;
    const label = `createdAt=${change.createdAt} of change id=${id} of phone=${phone.name}`;
    assert(change.createdAt > previousStamp, `${label} is out of order`);
    const isAccurate = Math.abs(change.createdAt - savedAt) <= MAX_CLOCK_SKEW_MS;
    assert(isAccurate || phone.hasClockJumped, `${label} differs from savedAt=${savedAt}`);
    previousStamp = change.createdAt;
  }
}
