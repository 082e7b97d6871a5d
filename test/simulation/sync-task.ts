import { ApiError } from '@books/replica';
import { SimulatedStorageError } from './simulated-storage.ts';

/** Rethrows any error but those that the simulation causes on purpose. */
export function ignoreSimulatedError(error) {
  if (!(error instanceof ApiError || error instanceof SimulatedStorageError)) throw error;
}

/**
 * One call of `pushBatch` or `pullPage`. It pauses at each request, so that anything can happen
 * before the server gets the request, and again before the phone gets the response.
 */
export class SyncTask {
  isDone = false;
  hasMoreWork = false;
  /** The `request` in flight, and its `response` once the server has handled it. */
  exchange;

  startStep(runStep) {
    return this.runUntilPause(() => {
      this.completion = runStep()
        .then((hasMoreWork) => (this.hasMoreWork = hasMoreWork), ignoreSimulatedError)
        .finally(() => (this.isDone = true));
    });
  }

  sendRequest({ path, body, token }) {
    const request = JSON.parse(JSON.stringify({ path, body, token }));
    this.exchange = { request, ...Promise.withResolvers() };
    this.pause.resolve();
    return this.exchange.promise;
  }

  deliverResponse(response) {
    const { resolve, reject } = this.exchange;
    return this.runUntilPause(() => (response instanceof ApiError ? reject : resolve)(response));
  }

  runUntilPause(resumeStep) {
    this.pause = Promise.withResolvers();
    resumeStep();
    return Promise.race([this.pause.promise, this.completion]);
  }
}
