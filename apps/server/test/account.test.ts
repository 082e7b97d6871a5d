import { HOUR_MS } from '@books/ledger';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildCustomer } from '../../../test/support/change-builders.ts';
import { TestServer } from '../../../test/support/test-server.ts';

let server;

beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.dispose());

const signOut = (user, deviceId) => user.request(`/me/devices/${deviceId}`, undefined, 'DELETE');

async function getCurrentDevice(user) {
  return (await user.request('/me')).devices.find((device) => device.isCurrent);
}

async function setContact(user, contact) {
  await user.request('/auth/request-code', { contact });
  return user.request('/me/contact', { contact, code: server.codes.get(contact) });
}

describe('devices', () => {
  test('the account lists each device by name and marks the current one', async () => {
    const user = await server.signIn();
    const { contact } = user;
    await user.request('/auth/request-code', { contact });
    const code = server.codes.get(contact);
    await user.request('/auth/verify-code', { contact, code, deviceName: '柜台电脑' });

    expect(await user.request('/me')).toMatchObject({
      email: contact,
      devices: [
        { name: '', isCurrent: true },
        { name: '柜台电脑', isCurrent: false },
      ],
    });
  });

  test('a request updates when its device was last seen', async () => {
    const user = await server.signIn();
    const { lastSeenAt } = await getCurrentDevice(user);
    server.clockOffset += HOUR_MS;

    expect((await getCurrentDevice(user)).lastSeenAt).toBeGreaterThanOrEqual(lastSeenAt + HOUR_MS);
  });

  test('signing out a lost device revokes both of its tokens and no others', async () => {
    const user = await server.signIn();
    const lost = await server.signIn(user.contact);
    await signOut(user, (await getCurrentDevice(lost)).id);

    await expect(lost.request('/me')).rejects.toMatchObject({ status: 401 });
    await expect(lost.request('/auth/refresh', lost.session)).rejects.toMatchObject({
      status: 401,
    });
    expect((await user.request('/me')).devices).toHaveLength(1);
  });

  test('a device signs itself out as "current"', async () => {
    const user = await server.signIn();
    await signOut(user, 'current');

    await expect(user.request('/me')).rejects.toMatchObject({ status: 401 });
  });

  test("a user cannot sign out another user's device", async () => {
    const user = await server.signIn();
    await signOut(await server.signIn(), (await getCurrentDevice(user)).id);

    expect((await user.request('/me')).devices).toHaveLength(1);
  });

  test('a malformed device id gets a 400', async () => {
    await expect(signOut(await server.signIn(), 'abc')).rejects.toMatchObject({ status: 400 });
  });

  test('the held pull of a signed-out device delivers nothing', async () => {
    const owner = await server.createOwner();
    const lost = Object.assign(await server.signIn(owner.contact), { shopId: owner.shopId });
    const { id, lastSeenAt } = await getCurrentDevice(lost);
    const { cursor } = await lost.pullBooks();
    server.clockOffset += HOUR_MS;
    const heldPull = lost.pullPage({ since: cursor, wait: 30 }).catch((error) => error);
    // The device is seen again once the pull has passed authentication.
    await expect
      .poll(async () => (await owner.request('/me')).devices, { timeout: 20_000 })
      .not.toContainEqual(expect.objectContaining({ id, lastSeenAt }));

    await signOut(owner, id);
    await owner.saveInputs(buildCustomer());

    expect(await heldPull).toMatchObject({ status: 401, message: 'the device was signed out' });
  });
});

describe('contacts', () => {
  test('an added phone number signs in to the same account', async () => {
    const user = await server.signIn();
    const phone = '+8613800138001';

    expect(await setContact(user, phone)).toMatchObject({ email: user.contact, phone });
    expect((await server.signIn(phone)).userId).toBe(user.userId);
  });

  test('the next holder of a replaced phone number gets another account', async () => {
    const user = await server.signIn('+8613800138002');
    await setContact(user, '+8613800138003');

    expect((await server.signIn('+8613800138002')).userId).not.toBe(user.userId);
  });

  test("another account's contact is refused", async () => {
    const other = await server.signIn();

    await expect(setContact(await server.signIn(), other.contact)).rejects.toMatchObject({
      status: 409,
      code: 'contact_taken',
    });
  });

  test('a contact is not stored without its code', async () => {
    const user = await server.signIn();

    await expect(
      user.request('/me/contact', { contact: 'new@example.com', code: '000000' }),
    ).rejects.toMatchObject({ status: 400, code: 'code_invalid' });
    expect((await user.request('/me')).email).toBe(user.contact);
  });
});
