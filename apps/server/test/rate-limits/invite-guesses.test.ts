import { expect, test } from 'vitest';
import { countStatuses, createServerStarter } from './limited-server.ts';

const startServer = createServerStarter();

const guessInvite = (user) =>
  user.joinShop('000000').catch(({ status }) => ({ statusCode: status }));

test('a user gets 10 an hour, also at once', async () => {
  const server = await startServer();
  const user = await server.signIn();

  expect(await countStatuses(15, () => guessInvite(user))).toEqual({ 400: 10, 429: 5 });
});

test('past the limit even the right code is refused', async () => {
  const server = await startServer();
  const code = await (await server.createOwner()).createInvite();
  const user = await server.signIn();
  await countStatuses(10, () => guessInvite(user));

  await expect(user.joinShop(code)).rejects.toMatchObject({ status: 429 });
});

test('new accounts on one address share a limit', async () => {
  const server = await startServer({ INVITE_GUESSES_PER_ADDRESS_PER_HOUR: '3' });

  expect(await countStatuses(5, async () => guessInvite(await server.signIn()))).toEqual({
    400: 3,
    429: 2,
  });
});

test('a right code does not count', async () => {
  const server = await startServer({ INVITE_GUESSES_PER_ADDRESS_PER_HOUR: '1' });
  const owner = await server.createOwner();
  await server.createStaff(owner);

  expect((await server.createStaff(owner)).shopId).toBe(owner.shopId);
});
