// Everything that can happen in one step. Each action takes the simulation and a random phone.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@books/ledger';
import { getSyncState, hasEssentials } from '@books/replica';
import { compact, range } from 'es-toolkit';
import { generateOwnerInput, generatePermissions, generateUserInput } from './user-inputs.ts';

const SYNC_METHODS = ['pushBatch', 'pullPage'];

export async function saveInputs({ server }, phone, inputs) {
  const state = await getSyncState(phone.database);
  if (!hasEssentials(state) || (await phone.replica.saveChanges(inputs))) return;
  const sql = `select id, type, data ->> 'id' as documentId, data ->> 'saleId' as saleId
    from outbox where sequence > ? order by sequence`;
  for (const change of phone.storage.prepareStatement(sql).all(state.sequence)) {
    phone.confirmedChanges.push({ ...change, savedAt: server.getTime() });
  }
}

export function generateClockError(random) {
  return random.nextInteger(-12, 12) * random.pickItem([0, HOUR_MS, 365 * DAY_MS]);
}

function recordTrade(simulation, phone) {
  const { random } = simulation;
  const inputs = range(random.pickItem([1, 1, 1, 2])).map(() => generateUserInput(random, phone));
  return saveInputs(simulation, phone, compact(inputs));
}

function recordOwnerDecision(simulation) {
  const { random, phones, ownerId } = simulation;
  const phone = random.pickItem(phones.filter(({ userId }) => userId === ownerId));
  return saveInputs(simulation, phone, compact([generateOwnerInput(random, phone)]));
}

async function exchangeMessages({ random, duplicateRequests }, phone) {
  const method = random.pickItem(SYNC_METHODS);
  for (let count = random.nextInteger(1, 4); count > 0; count--) {
    const { exchange } = await phone.advanceTask(method, random.nextBoolean(0.15));
    const isDuplicated =
      phone.isOnline && exchange?.request.body?.changes && random.nextBoolean(0.3);
    if (isDuplicated) duplicateRequests.push(exchange.request);
  }
}

function syncPhone(_simulation, phone) {
  return phone.syncAll();
}

async function deliverDuplicate({ random, server, duplicateRequests }) {
  const request = random.pickItem(duplicateRequests);
  if (request) await server.handleRequest(request);
}

function toggleNetwork({ random }, phone) {
  phone.isOnline = random.nextBoolean(0.6);
}

function advanceTime(simulation) {
  const { random, phones } = simulation;
  const duration =
    random.nextInteger(1, 3) * random.pickItem([10 * MINUTE_MS, HOUR_MS, HOUR_MS, DAY_MS]);
  simulation.time += duration;
  // The others are asleep.
  for (const phone of phones.filter(() => random.nextBoolean())) phone.monotonicTime += duration;
}

function shiftDeviceClock({ random }, phone) {
  phone.clockError = generateClockError(random);
  phone.hasClockJumped = true;
}

function killApp(_simulation, phone) {
  return phone.restartApp();
}

function breakStorage({ random }, phone) {
  phone.storage.scheduleFailure(random.nextInteger(0, 40), random.nextBoolean());
}

function expireSignIn({ server }, phone) {
  server.revokeSessions(phone.userId);
}

function signOutAndIn(_simulation, phone) {
  return phone.signIn();
}

async function rejoinShop({ random, server }, phone) {
  if (phone.getMember()?.status !== 'active')
    await server.addMember(phone.userId, generatePermissions(random));
}

function takeBackup({ server }) {
  server.takeBackup();
}

async function restoreBackup({ random, server, phones }) {
  server.restoreBackup(random.pickItem(server.backups));
  // The backup lacks the newer sessions. Most users sign in again at once.
  for (const phone of phones.filter(() => random.nextBoolean(0.8))) {
    if (!server.userIdsByToken.has(phone.session.sessionToken)) await phone.signIn();
  }
}

const ACTION_WEIGHTS = [
  [recordTrade, 36],
  [recordOwnerDecision, 4],
  [exchangeMessages, 24],
  [syncPhone, 10],
  [deliverDuplicate, 2],
  [toggleNetwork, 4],
  [advanceTime, 5],
  [shiftDeviceClock, 2],
  [killApp, 2],
  [breakStorage, 4],
  [expireSignIn, 1],
  [signOutAndIn, 3],
  [rejoinShop, 3],
  [takeBackup, 2],
  [restoreBackup, 2],
];

/** Each action appears as often as its weight. */
export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array(weight).fill(action),
);
