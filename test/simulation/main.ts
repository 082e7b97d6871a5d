// npm run simulate -- --count 10000 [--start 0] [--workers 2]   runs a range of seeds
// npm run simulate -- --seed 42                                 replays one, and prints its steps

import { availableParallelism } from 'node:os';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { mapValues, range } from 'es-toolkit';
import { Simulation } from './simulation.ts';

const PROGRESS_INTERVAL = 100;

function readOptions() {
  const option = { type: 'string' };
  const { values } = parseArgs({
    options: { seed: option, count: option, start: option, workers: option },
  });
  return mapValues(values, (text, name) => {
    if (!/^\d+$/.test(text)) throw new Error(`--${name}=${text} is not a whole number`);
    return Number(text);
  });
}

async function runSeeds({ count = 200, start = 0, workers = availableParallelism() }) {
  let runCount = 0;
  let failureCount = 0;
  function reportResult({ seed, failure }) {
    runCount++;
    if (failure) {
      failureCount++;
      console.error(`seed=${seed} failed: ${failure}`);
    }
    if (runCount % PROGRESS_INTERVAL === 0 || runCount === count) {
      console.log(`${runCount} of ${count} seeds run, ${failureCount} failed`);
    }
  }
  await Promise.all(
    range(workers).map((index) => {
      const seeds = range(start + index, start + count, workers);
      const worker = new Worker(import.meta.filename, { workerData: seeds });
      return once(worker.on('message', reportResult), 'exit');
    }),
  );
  if (failureCount > 0 || runCount < count) process.exitCode = 1;
}

async function runWorker(seeds) {
  for (const seed of seeds) {
    const failure = await new Simulation(seed)
      .runToEnd()
      .catch((error) => String(error).split('\n')[0]);
    parentPort.postMessage({ seed, failure });
  }
}

if (isMainThread) {
  const { seed, ...options } = readOptions();
  await (seed === undefined ? runSeeds(options) : new Simulation(seed).runToEnd(console.log));
} else {
  await runWorker(workerData);
}
