import type { Account, Permissions, Session, ShopSummary } from '@books/ledger';
import { noop, uniqBy } from 'es-toolkit';
import { modelName, osName } from 'expo-device';
import { joinDetails } from '@/i18n/formats';
import { useShopsStore } from './account-store';
import { getApiClient, replaceSession, transport } from './api';

export async function requestCode(contact: string): Promise<void> {
  await transport({ path: '/auth/request-code', body: { contact } });
}

export async function signIn(contact: string, code: string): Promise<void> {
  const deviceName = joinDetails(modelName ?? undefined, osName ?? undefined);
  const session = (await transport({
    path: '/auth/verify-code',
    body: { contact, code, deviceName },
  })) as Session;
  const { shops } = (await transport({ path: '/shops', token: session.sessionToken })) as {
    shops: ShopSummary[];
  };
  useShopsStore.setState({ shops, currentShopId: shops[0]?.id });
  replaceSession(session);
}

/** The user's databases stay on the device, so waiting changes sync at their next sign-in. */
export function signOut(): void {
  // Offline, the server keeps listing this device, but its tokens are erased here all the same.
  signOutDevice('current').catch(noop);
  replaceSession(undefined);
  useShopsStore.setState({ shops: [] }, true);
}

export async function createShop(name: string): Promise<void> {
  selectShop(await getApiClient().sendRequest<ShopSummary>({ path: '/shops', body: { name } }));
}

export function selectShop(shop: ShopSummary): void {
  useShopsStore.setState(({ shops }) => ({
    shops: uniqBy([...shops, shop], ({ id }) => id),
    currentShopId: shop.id,
  }));
}

export async function joinShop(code: string, name: string): Promise<void> {
  selectShop(
    await getApiClient().sendRequest<ShopSummary>({ path: '/shops/join', body: { code, name } }),
  );
}

export async function refreshShops(): Promise<void> {
  const { shops } = await getApiClient().sendRequest<{ shops: ShopSummary[] }>({ path: '/shops' });
  useShopsStore.setState({ shops });
}

/** Leads to the screen that lists the user's shops. */
export function deselectShop(): void {
  useShopsStore.setState(({ currentShopId }) => ({
    currentShopId: undefined,
    previousShopId: currentShopId,
  }));
}

export function fetchAccount(): Promise<Account> {
  return getApiClient().sendRequest({ path: '/me' });
}

export async function saveContact(contact: string, code: string): Promise<void> {
  await getApiClient().sendRequest({ path: '/me/contact', body: { contact, code } });
}

export async function signOutDevice(deviceId: string): Promise<void> {
  await getApiClient().sendRequest({ path: `/me/devices/${deviceId}`, method: 'DELETE' });
}

export function createInvite(
  shopId: string,
  perms: Permissions,
): Promise<{ code: string; expiresAt: number }> {
  return getApiClient().sendRequest({ path: `/shops/${shopId}/invites`, body: { perms } });
}
