import { ApiError } from '@books/replica';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { useShopsStore } from '@/account/account-store';
import { refreshShops, selectShop, signOut } from '@/account/actions';
import { Badge, Card, ListRow, Monogram, RowCard, Section, SegmentedChoice } from '@/ui';
import { WelcomeScreen } from '../sign-in/WelcomeScreen';
import { CreateShopForm } from './CreateShopForm';
import { JoinShopForm } from './JoinShopForm';
import { SignedInAccount } from './SignedInAccount';

/** After any other error, such as being offline, the cached list of shops stays. */
function signOutIfRevoked(error: unknown): void {
  if (error instanceof ApiError && error.status === 401) signOut();
}

export function ChooseShopScreen() {
  const { t } = useLingui();
  const { shops, previousShopId } = useShopsStore();
  useEffect(() => void refreshShops().catch(signOutIfRevoked), []);
  const hasShops = shops.length > 0;
  const previousShop = shops.find(({ id }) => id === previousShopId);
  return (
    <WelcomeScreen
      title={hasShops ? t`Your shops` : t`Open your shop’s books`}
      message={
        hasShops
          ? t`Each shop has its own books.`
          : t`Owners create a shop, and staff join it by invite.`
      }
      isCompact={hasShops}
      onBack={previousShop && (() => selectShop(previousShop))}
    >
      {hasShops && (
        <>
          <RowCard>
            {shops.map((shop) => (
              <ListRow
                key={shop.id}
                title={shop.name}
                subtitle={shop.role === 'owner' ? t`Owner` : t`Staff member`}
                leading={<Monogram name={shop.name} />}
                badges={shop === previousShop && <Badge label={t`In use`} />}
                onPress={() => selectShop(shop)}
              />
            ))}
          </RowCard>
          <Section title={t`Add another shop`} />
        </>
      )}
      <NewShopCard />
      <SignedInAccount hasShops={hasShops} />
    </WelcomeScreen>
  );
}

function NewShopCard() {
  const { t } = useLingui();
  const [mode, setMode] = useState('create');
  const modes = [
    { value: 'create', label: t`I own a shop` },
    { value: 'join', label: t`I have an invite` },
  ];
  return (
    <Card>
      <SegmentedChoice label={t`Create or join`} options={modes} value={mode} onChange={setMode} />
      {mode === 'create' ? <CreateShopForm /> : <JoinShopForm />}
    </Card>
  );
}
