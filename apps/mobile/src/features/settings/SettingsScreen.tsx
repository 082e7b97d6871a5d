import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { deselectShop } from '@/account/actions';
import { LANGUAGE_NAMES, usePreferences } from '@/preferences';
import { useShop } from '@/shop';
import { Card, Field, ListRow, RowCard, Screen, Section, SegmentedChoice, SwitchRow } from '@/ui';
import { useSyncStatus } from '../sync/use-sync-status';
import { confirmSignOut } from './confirm-sign-out';

const LANGUAGE_OPTIONS = (['zh', 'en'] as const).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function SettingsScreen() {
  const { t } = useLingui();
  const { shop, canMakeChange } = useShop();
  const syncStatus = useSyncStatus();
  return (
    <Screen title={t`Settings`}>
      <RowCard>
        <ListRow {...syncStatus} onPress={() => router.push('/settings/sync')} />
        {canMakeChange('shop.save') && (
          <ListRow
            icon="storefront-outline"
            title={t`Shop details`}
            subtitle={shop.name}
            onPress={() => router.push('/settings/shop')}
          />
        )}
      </RowCard>
      <Section title={t`Display`}>
        <DisplayCard />
      </Section>
      <Section title={t`My account`}>
        <RowCard>
          <ListRow
            icon="cellphone-key"
            title={t`Sign-in and devices`}
            onPress={() => router.push('/settings/account')}
          />
          <ListRow icon="swap-horizontal" title={t`Switch or add a shop`} onPress={deselectShop} />
          <ListRow icon="logout" tone="danger" title={t`Sign out`} onPress={confirmSignOut} />
        </RowCard>
      </Section>
    </Screen>
  );
}

function DisplayCard() {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  const { language, isLargeType, isProfitHidden } = usePreferences();
  return (
    <Card>
      <SwitchRow
        label={t`Large type`}
        value={isLargeType}
        onChange={(value) => usePreferences.setState({ isLargeType: value })}
      />
      {hasPermission('viewProfit') && (
        <SwitchRow
          label={t`Hide profit`}
          hint={t`The eye at the top of a page does this too`}
          value={isProfitHidden}
          onChange={(value) => usePreferences.setState({ isProfitHidden: value })}
        />
      )}
      <Field label={t`Language`}>
        <SegmentedChoice
          label={t`Language`}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => usePreferences.setState({ language: value })}
        />
      </Field>
    </Card>
  );
}
