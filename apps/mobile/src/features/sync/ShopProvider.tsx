import type { Author } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { QueryClientProvider } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { signOut } from '@/account/actions';
import { useSyncStore } from '@/shop';
import { openShop } from '@/shop/open-shop';
import type { OpenShop } from '@/shop/open-shop';
import { createShopContextValue, ShopContext } from '@/shop/shop-context';
import { CenteredScreen, showToast } from '@/ui';
import { DownloadScreen } from './DownloadScreen';
import { StorageErrorScreen } from './StorageErrorScreen';

/** A shop opens only after the previous one has closed, because both may use the same file. */
let previousClose: Promise<unknown> = Promise.resolve();

/** Renders `children` once the device's copy of the shop is open and holds the essentials. */
export function ShopProvider({ userId, shopId, children }: Author & { children: ReactNode }) {
  const [result, setResult] = useState<{ openedShop?: OpenShop; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(signOutWhenRevoked, []);
  useEffect(() => {
    const opening = previousClose.then(() => openShop({ userId, shopId }));
    opening.then(
      (openedShop) => setResult({ openedShop }),
      (error: unknown) => setResult({ error }),
    );
    return () => {
      previousClose = opening.then((openedShop) => openedShop.close()).catch(noop);
    };
  }, [userId, shopId, attemptCount]);

  if (result.error)
    return (
      <StorageErrorScreen error={result.error} onRetry={() => setAttemptCount(attemptCount + 1)} />
    );
  if (!result.openedShop) return <CenteredScreen />;
  return <OpenShopProvider openedShop={result.openedShop}>{children}</OpenShopProvider>;
}

/** A lost phone must stop showing the books once it is signed out. Its unsent changes are kept. */
function signOutWhenRevoked(): () => void {
  return useSyncStore.subscribe(({ connection }, previous) => {
    if (connection !== 'signedOut' || previous.connection === 'signedOut') return;
    signOut();
    showToast(t`Your sign-in has expired. Sign in again.`);
  });
}

function OpenShopProvider({ openedShop, children }: { openedShop: OpenShop; children: ReactNode }) {
  const { shop, member, members } = useStore(openedShop.identityStore);
  const value = useMemo(
    () =>
      shop && member && members && createShopContextValue(openedShop, { shop, member, members }),
    [openedShop, shop, member, members],
  );
  if (!value) return <DownloadScreen />;
  return (
    <QueryClientProvider client={openedShop.queryClient}>
      <ShopContext value={value}>{children}</ShopContext>
    </QueryClientProvider>
  );
}
