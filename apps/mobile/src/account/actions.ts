import type { Session, ShopSummary } from '@books/ledger';
import { uniqBy } from 'es-toolkit';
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
  replaceSession(undefined);
  useShopsStore.setState({ shops: [], currentShopId: undefined });
}

export async function createShop(name: string): Promise<void> {
  selectShop(await getApiClient().request<ShopSummary>({ path: '/shops', body: { name } }));
}

export function selectShop(shop: ShopSummary): void {
  useShopsStore.setState(({ shops }) => ({
    shops: uniqBy([...shops, shop], ({ id }) => id),
    currentShopId: shop.id,
  }));
}
