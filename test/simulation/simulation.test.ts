import { chunk, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { Simulation } from './simulation.ts';

const SEED_COUNT = 200;
const SEEDS_PER_TEST = 10;

async function runSeeds(seeds, injectFault) {
  for (const seed of seeds) {
    const simulation = new Simulation(seed);
    injectFault?.(simulation);
    await simulation.runToEnd().catch((cause) => {
      throw new Error(`seed=${seed} failed: ${cause.message}`, { cause });
    });
  }
}

/** Replaces a method with `wrapper(original, ...arguments)`. */
function wrapMethod(target, name, wrapper) {
  const original = target[name].bind(target);
  target[name] = (...parameters) => wrapper(original, ...parameters);
}

const runWithFault = (injectFault) => runSeeds(range(SEEDS_PER_TEST), injectFault);

for (const seeds of chunk(range(SEED_COUNT), SEEDS_PER_TEST)) {
  test(`seeds ${seeds[0]} to ${seeds.at(-1)} meet the end conditions`, async () => {
    await expect(runSeeds(seeds)).resolves.toBeUndefined();
  });
}

test('a seed always gives the same books', async () => {
  const [first, second] = [new Simulation(1), new Simulation(1)];
  await first.runToEnd();
  await second.runToEnd();

  expect(second.server.getShop().rows).toEqual(first.server.getShop().rows);
});

test('a pull that leaves out tombstones is caught', async () => {
  const injectFault = ({ server }) =>
    wrapMethod(server, 'handleRequest', async (handleRequest, request) => {
      const response = await handleRequest(request);
      const { records } = response;
      if (records?.batches) records.batches = records.batches.filter((batch) => !batch.deleted);
      return response;
    });

  await expect(runWithFault(injectFault)).rejects.toThrow("differ from the server's");
});

test('a server that does not re-cost after a late change is caught', async () => {
  const omitHistory = (request) => ({
    ...request,
    stock: request.stock.map(({ productId }) => ({ productId, since: Infinity })),
  });
  const injectFault = ({ server }) =>
    wrapMethod(server.shopStore, 'runTransaction', (runTransaction, shopId, action) =>
      runTransaction(shopId, (transaction) => {
        wrapMethod(transaction, 'readRecords', (read, request) => read(omitHistory(request)));
        return action(transaction);
      }),
    );

  await expect(runWithFault(injectFault)).rejects.toThrow('the server differs from the model');
});

test('a repayment that is posted twice is caught', async () => {
  const swapIds = (change) => ({
    ...change,
    id: change.data.id,
    data: { ...change.data, id: change.id },
  });
  const injectFault = ({ server }) =>
    wrapMethod(server, 'handleRequest', async (handleRequest, request) => {
      const repayments = request.body?.changes?.filter(({ type }) => type === 'repayment.post');
      if (repayments)
        await handleRequest({ ...request, body: { changes: repayments.map(swapIds) } });
      return handleRequest(request);
    });

  await expect(runWithFault(injectFault)).rejects.toThrow('was never confirmed');
});

test('a phone that keeps no applied changes to refill a restore is caught', async () => {
  function injectFault({ phones }) {
    for (const { storage } of phones) {
      wrapMethod(storage, 'executeScript', (executeScript, sql) =>
        executeScript(
          sql === 'commit' ? `delete from outbox where status = 'applied'; commit` : sql,
        ),
      );
    }
  }

  await expect(runWithFault(injectFault)).rejects.toThrow('is lost');
});
