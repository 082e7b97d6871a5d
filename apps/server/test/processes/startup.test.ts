import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Deployment } from '../../../../test/support/server-process.ts';
import { holdLock } from './database-locks.ts';

let deployment;

beforeAll(async () => {
  deployment = await Deployment.create();
});
afterAll(() => deployment.dispose());

async function expectOneLineError(server, expectedText) {
  const { exitCode, output } = await server.exited;
  expect(output.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(1);
}

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL is not set. Set it to postgresql://'],
  [{ DATABASE_URL: 'postgresql://books@127.0.0.1:port/books' }, 'correct DATABASE_URL'],
  [{ SMTP_URL: '' }, 'Set SMTP_URL and MAIL_FROM, or SMS_PROVIDER'],
])('%j ends the start with one line', (env, expectedText) =>
  expectOneLineError(deployment.spawnServer(env), expectedText),
);

test('an unreachable database ends the start with one line', () => {
  // This directory holds no PostgreSQL socket.
  const DATABASE_URL = `postgresql:///books?host=${import.meta.dirname}`;

  return expectOneLineError(
    deployment.spawnServer({ DATABASE_URL }),
    'Start it, or correct DATABASE_URL',
  );
});

test('a port in use ends the start with one line', () => {
  const PORT = new URL(deployment.inbox.settings.SMTP_URL).port;

  return expectOneLineError(
    deployment.spawnServer({ PORT, LOG_LEVEL: 'error' }),
    'Set another HOST or PORT',
  );
});

test.each(['aliyun', 'tencent'])(
  'the built server loads the %s SDK and needs no SMTP',
  async (provider) => {
    const server = await deployment.startServer({
      SMTP_URL: '',
      SMS_PROVIDER: provider,
      SMS_ENDPOINT: `http://${new URL(deployment.inbox.settings.SMTP_URL).host}`,
      SMS_KEY_ID: 'id',
      SMS_KEY_SECRET: 'secret',
      SMS_SIGN_NAME: 'name',
      SMS_TEMPLATE_ID: '1',
      SMS_APP_ID: '1',
    });

    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  },
);

test('processes that reach the migrations at the same moment all start', async () => {
  const emptyDeployment = await Deployment.create();
  onTestFinished(() => emptyDeployment.dispose());
  // An uncommitted table of the same name stalls the first migration until all processes wait.
  const blocker = await holdLock(emptyDeployment.database, 'create table users ()');
  const starts = Promise.all(range(3).map(() => emptyDeployment.startServer()));
  await blocker.waitForBlocked(3);
  await blocker.release();

  const responses = await Promise.all((await starts).map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('a database of a newer release ends the start with one line', async () => {
  const emptyDeployment = await Deployment.create();
  onTestFinished(() => emptyDeployment.dispose());
  await emptyDeployment.startServer();
  await emptyDeployment.database.query(
    "insert into kysely_migration values ('999-future', '2100-01-01')",
  );

  await expectOneLineError(emptyDeployment.spawnServer(), 'a release no older than the data');
});
