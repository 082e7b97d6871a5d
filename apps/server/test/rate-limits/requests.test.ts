import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createServerStarter } from './limited-server.ts';

const startServer = createServerStarter();

test("RATE_LIMIT_PER_MINUTE caps one user's requests and no one else's", async () => {
  const server = await startServer({ RATE_LIMIT_PER_MINUTE: '3' });
  const user = await server.signIn();
  await Promise.all(range(3).map(() => user.request('/shops')));

  await expect(user.request('/shops')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  expect(await (await server.signIn()).request('/shops')).toEqual({ shops: [] });
});
