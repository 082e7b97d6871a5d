import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { deselectShop } from '@/account/actions';
import { LANGUAGE_NAMES, usePreferences } from '@/preferences';
import { useShop } from '@/shop';
import { Card, Field, ListRow, RowCard, Screen, Section, SegmentedChoice, SwitchRow } from '@/ui';
import { SyncStatusRow } from '../sync/SyncStatusRow';
import { confirmSignOut } from './confirm-sign-out';

const LANGUAGE_OPTIONS = (['zh', 'en'] as const).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function SettingsScreen() {
  const { t } = useLingui();
  const { shop, canMakeChange } = useShop();
  const { language, isLargeType } = usePreferences();
  return (
    <Screen title={t`Settings`}>
      <RowCard>
        <SyncStatusRow onPress={() => router.push('/settings/sync')} />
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
        <Card>
          <SwitchRow
            label={t`Large type`}
            value={isLargeType}
            onChange={(value) => usePreferences.setState({ isLargeType: value })}
          />
          <Field label={t`Language`}>
            <SegmentedChoice
              label={t`Language`}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={(value) => usePreferences.setState({ language: value })}
            />
          </Field>
        </Card>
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
