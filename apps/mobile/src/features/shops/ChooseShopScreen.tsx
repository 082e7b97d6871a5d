import { ApiError } from '@books/replica';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { useShopsStore } from '@/account/account-store';
import { refreshShops, selectShop, signOut } from '@/account/actions';
import {
  Button,
  Card,
  CenteredScreen,
  EmptyState,
  ListRow,
  Monogram,
  RowCard,
  Section,
  SegmentedChoice,
} from '@/ui';
import { CreateShopForm } from './CreateShopForm';
import { JoinShopForm } from './JoinShopForm';

/** After any other error, such as being offline, the cached list of shops stays. */
function signOutIfRevoked(error: unknown): void {
  if (error instanceof ApiError && error.status === 401) signOut();
}

export function ChooseShopScreen() {
  const { t } = useLingui();
  const shops = useShopsStore((state) => state.shops);
  const [mode, setMode] = useState('create');
  useEffect(() => void refreshShops().catch(signOutIfRevoked), []);

  const modes = [
    { value: 'create', label: t`I own a shop` },
    { value: 'join', label: t`I have an invite` },
  ];
  return (
    <CenteredScreen>
      {shops.length === 0 ? (
        <EmptyState
          icon="storefront-outline"
          title={t`Open your shop’s books`}
          message={t`An owner creates the shop. Staff join with the owner’s invite code.`}
        />
      ) : (
        <Section title={t`Your shops`}>
          <RowCard>
            {shops.map((shop) => (
              <ListRow
                key={shop.id}
                title={shop.name}
                subtitle={shop.role === 'owner' ? t`Owner` : t`Staff member`}
                leading={<Monogram name={shop.name} />}
                onPress={() => selectShop(shop)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      <Card gap="lg">
        <SegmentedChoice
          label={t`Create or join`}
          options={modes}
          value={mode}
          onChange={setMode}
        />
        {mode === 'create' ? <CreateShopForm /> : <JoinShopForm />}
      </Card>
      <Button variant="plain" label={t`Sign out`} onPress={signOut} />
    </CenteredScreen>
  );
}
