import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buildCustomer } from '../../../../test/support/change-builders.ts';
import { Deployment } from '../../../../test/support/server-process.ts';
import { holdLock } from './database-locks.ts';

let deployment, server, owner;

beforeAll(async () => {
  deployment = await Deployment.create();
});
afterAll(() => deployment.dispose());
beforeEach(async () => {
  server = await deployment.startServer();
  owner = await deployment.createOwner(server);
});

/** Sends SIGTERM while the request is running. Returns its response and the exit code. */
async function shutDownDuring(sendRequest) {
  const blocker = await holdLock(deployment.database, 'lock table shop_heads');
  const response = sendRequest();
  await blocker.waitForBlocked();
  const exited = server.stop();
  await server.waitForOutput(/shutting down/);
  await blocker.release();
  return { response: await response, exitCode: (await exited).exitCode };
}

test('a running push is committed and answered before the process exits', async () => {
  expect(await shutDownDuring(() => owner.pushInputs(buildCustomer()))).toMatchObject({
    response: [{ status: 'accepted' }],
    exitCode: 0,
  });
});

test('a held pull is answered before the process exits', async () => {
  const { cursor } = await owner.pullBooks();

  expect(await shutDownDuring(() => owner.pullPage({ since: cursor, wait: 55 }))).toMatchObject({
    response: { cursor },
    exitCode: 0,
  });
});
