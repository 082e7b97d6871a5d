import { ApiClient, createNetworkError, Replica, ShopDatabase, Synchronizer } from '@books/replica';
import { noOpEvents } from '../stand-ins/no-op-events.ts';
import { SimulatedStorage } from './simulated-storage.ts';
import { SyncTask } from './sync-task.ts';

/** A sync that needs more steps than this is taken to be in an endless loop. */
const MAX_SYNC_STEPS = 5000;

/** The real replica and synchronizer, on simulated storage, clocks and network. */
export class SimulatedPhone {
  storage = new SimulatedStorage();
  isOnline = true;
  clockError = 0;
  hasClockJumped = false;
  monotonicTime = 0;
  /** The changes whose saving a screen confirmed, in order, each with the true `savedAt`. */
  confirmedChanges = [];
  /** The changes whose dismissal by the owner the server has reported. */
  dismissedIds = new Set();

  constructor({ random, server }, name, userId) {
    Object.assign(this, { random, server, name, userId });
    this.maxBufferedRecords = random.pickItem([20, undefined]);
  }

  getTime = () => this.server.getTime() + this.clockError;

  createId = () => this.random.nextUuid();

  getMember = () => this.server.findRecord('members', this.userId);

  async signIn() {
    this.session = this.server.createSession(this.userId);
    await this.restartApp();
  }

  /** Drops everything in memory, the running sync steps included. */
  async restartApp() {
    this.tasks = {};
    this.storage.recoverFromCrash();
    this.database = await ShopDatabase.open(this.storage);
    this.replica = new Replica({
      database: this.database,
      author: { shopId: this.server.shopId, userId: this.userId },
      device: this,
      events: noOpEvents,
      getMonotonicTime: () => this.monotonicTime,
    });
    const api = new ApiClient({
      transport: (request) => this.sendRequest(request),
      session: this.session,
      saveSession: async (session) => (this.session = session),
      getTime: this.getTime,
    });
    this.synchronizer = new Synchronizer(this.replica, api, {
      maxBufferedRecords: this.maxBufferedRecords,
    });
  }

  async sendRequest(request) {
    if (request.path !== '/auth/refresh') return this.runningTask.sendRequest(request);
    // Both tasks can await one renewal, so it cannot pause either of them.
    const response = this.isOnline
      ? await this.server.handleRequest(request)
      : createNetworkError('lost');
    if (response instanceof Error) throw response;
    return response;
  }

  /** Moves the task of `method` ('pushBatch' or 'pullPage') on by one message, and returns it. */
  async advanceTask(method, isMessageLost = false) {
    const task = (this.runningTask = this.tasks[method] ??= new SyncTask());
    const { exchange } = task;
    if (!exchange) await task.startStep(() => this.synchronizer[method]());
    else if (isMessageLost || !this.isOnline)
      await task.deliverResponse(createNetworkError('lost'));
    else if (!exchange.response)
      exchange.response = await this.server.handleRequest(exchange.request);
    else {
      for (const id of exchange.response.dismissed ?? []) this.dismissedIds.add(id);
      await task.deliverResponse(exchange.response);
    }
    if (task.isDone) this.tasks[method] = undefined;
    return task;
  }

  /** Repeats `method` until it has no more work or fails. */
  async finishTasks(method) {
    for (let stepCount = 0; stepCount < MAX_SYNC_STEPS; stepCount++) {
      const { isDone, hasMoreWork } = await this.advanceTask(method);
      if (isDone && !hasMoreWork) return;
    }
    throw new Error(`${method} of phone=${this.name} never runs out of work`);
  }

  async syncAll() {
    await this.finishTasks('pushBatch');
    await this.finishTasks('pullPage');
  }
}
