import { range } from 'es-toolkit';
import { createSeededRandom } from '../../dev/seeded-random.ts';
import { generateCatalog } from '../support/random-changes.ts';
import { generateClockError, saveInputs, WEIGHTED_ACTIONS } from './actions.ts';
import { assertEndConditions } from './end-conditions.ts';
import { SimulatedPhone } from './simulated-phone.ts';
import { SimulatedServer } from './simulated-server.ts';
import { ignoreSimulatedError } from './sync-task.ts';
import { generatePermissions } from './user-inputs.ts';

const STEP_COUNT = 100;
const STEP_DURATION_MS = 1000;
const MAX_SETTLING_ROUNDS = 30;

/** One shop's run, which depends on nothing but `seed`. */
export class Simulation {
  startTime = Date.UTC(2027, 2, 1);
  time = this.startTime;
  /** Pushes that the network may deliver again, at any later time. */
  duplicateRequests = [];

  constructor(seed) {
    const random = (this.random = createSeededRandom(seed));
    this.server = new SimulatedServer(random, () => this.time);
    this.ownerId = random.nextUuid();
    // The last phone is either the owner's second or another member's.
    const userIds = [
      this.ownerId,
      random.nextUuid(),
      random.pickItem([this.ownerId, random.nextUuid()]),
    ];
    this.phones = userIds.map((userId, index) => new SimulatedPhone(this, index, userId));
  }

  /** Rejects if production code throws or an end condition fails. `onStep` gets each step's label. */
  async runToEnd(onStep) {
    try {
      await this.openShop();
      for (const step of range(STEP_COUNT)) {
        const action = this.random.pickItem(WEIGHTED_ACTIONS);
        const phone = this.random.pickItem(this.phones);
        onStep?.(`step=${step} phone=${phone.name} ${action.name}`);
        await this.runAction(action, phone);
      }
      await this.settlePhones();
      assertEndConditions(this);
    } finally {
      for (const phone of this.phones) await phone.storage.close();
    }
  }

  async openShop() {
    const { random, server, phones } = this;
    await server.createShop(this.ownerId);
    if (random.nextBoolean(0.2)) server.takeBackup();
    for (const phone of phones) {
      if (!phone.getMember()) await server.addMember(phone.userId, generatePermissions(random));
      phone.clockError = generateClockError(random);
      await phone.signIn();
    }
    await phones[0].syncAll();
    await saveInputs(this, phones[0], generateCatalog(random));
    for (const phone of phones) await phone.syncAll();
    server.takeBackup();
  }

  async runAction(action, phone) {
    this.time += STEP_DURATION_MS;
    for (const each of this.phones) each.monotonicTime += STEP_DURATION_MS;
    await Promise.try(action, this, phone).catch(ignoreSimulatedError);
    for (const crashed of this.phones.filter(({ storage }) => storage.hasCrashed())) {
      await crashed.restartApp();
    }
  }

  /** Ends all faults, and syncs until two rounds in a row have changed nothing on the server. */
  async settlePhones() {
    const { server, phones } = this;
    for (const phone of phones) {
      phone.isOnline = true;
      // Joining is not a change, so a member whom a restore has dropped is invited again.
      if (!phone.getMember()) await server.addMember(phone.userId, {});
      await phone.signIn();
    }
    const versions = [];
    while (versions.length < MAX_SETTLING_ROUNDS) {
      versions.push(server.getShop().head.version);
      if (versions.at(-1) === versions.at(-3)) return;
      for (const phone of phones) {
        // A removed member may not pull, and learns of the owner's decisions once per launch.
        if (phone.getMember().status === 'removed') await phone.restartApp();
        await phone.syncAll();
        await phone.finishTasks('pushBatch');
      }
    }
    throw new Error(`the shop still changes after ${MAX_SETTLING_ROUNDS} rounds of syncing`);
  }
}
