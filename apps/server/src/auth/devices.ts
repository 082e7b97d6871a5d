import { UUID_PATTERN } from '@books/ledger';
import type { AccountDevice } from '@books/ledger';
import { HttpError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import type { SignedInDevice } from './sessions.ts';

/** Lists the user's devices, the most recently seen first. */
export async function listDevices(
  { database }: Services,
  { userId, deviceId }: SignedInDevice,
): Promise<AccountDevice[]> {
  const devices = await database
    .selectFrom('devices')
    .select(['id', 'name', 'lastSeenAt'])
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc')
    .execute();
  return devices.map((device) => ({ ...device, isCurrent: device.id === deviceId }));
}

/** Deletes the device and its tokens. An id that is not one of the user's devices has no effect. */
export async function signOutDevice(
  { database }: Services,
  { userId, deviceId }: SignedInDevice,
): Promise<void> {
  if (!UUID_PATTERN.test(deviceId))
    throw new HttpError(400, 'invalid_request', 'deviceId must be a UUID or "current"');
  await database
    .deleteFrom('devices')
    .where('id', '=', deviceId)
    .where('userId', '=', userId)
    .execute();
}

/** For a long-running request, whose device can be signed out after its token was checked. */
export async function assertDeviceSignedIn({ pool }: Services, deviceId: string): Promise<void> {
  const text = 'select from devices where id = $1';
  const { rowCount } = await pool.query({ name: 'find_device', text, values: [deviceId] });
  if (rowCount === 0) throw new HttpError(401, 'unauthorized', 'the device was signed out');
}
