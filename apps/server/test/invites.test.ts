import { createPermissions, HOUR_MS } from '@books/ledger';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { TestServer } from '../../../test/support/test-server.ts';

const INVALID_INVITE = { code: 'invite_invalid', message: 'Invite code invalid or expired' };

let server, owner;

beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.dispose());
beforeEach(async () => {
  owner = await server.createOwner();
});

const joinAsNewUser = async (code) => (await server.signIn()).joinShop(code);
const removeMember = ({ userId }) => owner.saveInputs({ type: 'member.remove', data: { userId } });
const getMember = async (user) =>
  (await user.pullBooks()).members.find(({ id }) => id === user.userId);

test('a code has six characters that are hard to misread', async () => {
  expect(await owner.createInvite()).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
});

test("a new member has only the invite's permissions, whatever the request claims", async () => {
  const code = await owner.createInvite({ purchase: true });
  const user = await server.signIn();
  user.shopId = (
    await user.request('/shops/join', { code, role: 'owner', perms: { viewProfit: true } })
  ).id;

  expect(await getMember(user)).toMatchObject({
    role: 'staff',
    status: 'active',
    perms: createPermissions({ purchase: true }),
  });
});

test('a code may be typed in lower case and with spaces', async () => {
  const code = (await owner.createInvite()).toLowerCase();

  expect((await joinAsNewUser(` ${code.slice(0, 3)} ${code.slice(3)}`)).shopId).toBe(owner.shopId);
});

test('a code works after 71 hours', async () => {
  const code = await owner.createInvite();
  server.clockOffset += 71 * HOUR_MS;

  expect((await joinAsNewUser(code)).shopId).toBe(owner.shopId);
});

test('a code is refused after 72 hours', async () => {
  const code = await owner.createInvite();
  server.clockOffset += 72 * HOUR_MS;

  await expect(joinAsNewUser(code)).rejects.toMatchObject(INVALID_INVITE);
});

test('a used code is refused', async () => {
  const code = await owner.createInvite();
  await joinAsNewUser(code);

  await expect(joinAsNewUser(code)).rejects.toMatchObject(INVALID_INVITE);
});

test('of eight users who submit one code at once, one joins', async () => {
  const code = await owner.createInvite();
  const users = await Promise.all(range(8).map(() => server.signIn()));
  const results = await Promise.allSettled(users.map((user) => user.joinShop(code)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect((await owner.pullBooks()).members).toHaveLength(2);
});

test('the owner who tries the code stays the owner', async () => {
  const code = await owner.createInvite();

  await expect(owner.joinShop(code)).rejects.toMatchObject({ status: 409, code: 'already_member' });
  expect((await getMember(owner)).role).toBe('owner');
});

test('the owner who tries the code does not use it up', async () => {
  const code = await owner.createInvite();
  await expect(owner.joinShop(code)).rejects.toMatchObject({ code: 'already_member' });

  expect((await joinAsNewUser(code)).shopId).toBe(owner.shopId);
});

test('staff cannot invite', async () => {
  const staff = await server.createStaff(owner);

  await expect(staff.createInvite()).rejects.toMatchObject({
    status: 403,
    code: 'permission_denied',
  });
});

test("another shop's owner cannot invite", async () => {
  const outsider = Object.assign(await server.createOwner(), { shopId: owner.shopId });

  await expect(outsider.createInvite()).rejects.toMatchObject({
    status: 403,
    code: 'not_a_member',
  });
});

test('a removed member cannot rejoin with the old code', async () => {
  const code = await owner.createInvite();
  const staff = await joinAsNewUser(code);
  await removeMember(staff);

  await expect(staff.joinShop(code)).rejects.toMatchObject(INVALID_INVITE);
  expect(await staff.request('/shops')).toEqual({ shops: [] });
});

test("a removed member rejoins with only the new invite's permissions", async () => {
  const staff = await server.createStaff(owner, { viewProfit: true });
  await removeMember(staff);
  await staff.joinShop(await owner.createInvite({ voidSale: true }));

  expect(await getMember(staff)).toMatchObject({
    status: 'active',
    perms: createPermissions({ voidSale: true }),
  });
});
