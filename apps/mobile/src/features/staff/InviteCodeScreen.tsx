import { getShopDate, getShopTimeOfDay } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import type { createInvite } from '@/account/actions';
import { formatDayHeading } from '@/i18n/formats';
import { useShop, useToday } from '@/shop';
import { Button, Card, Screen, showToast, Stat, StepList, Text } from '@/ui';

export type Invite = Awaited<ReturnType<typeof createInvite>>;

export function InviteCodeScreen({ code, expiresAt }: Invite) {
  const { t } = useLingui();
  const { utcOffsetMinutes } = useShop().shop;
  const date = formatDayHeading(getShopDate(expiresAt, utcOffsetMinutes), useToday());
  const time = getShopTimeOfDay(expiresAt, utcOffsetMinutes);

  async function copyCode() {
    if (await setStringAsync(code)) showToast(t`Invite code copied`);
  }

  return (
    <Screen
      title={t`Invite staff`}
      footer={<Button icon="content-copy" label={t`Copy invite code`} onPress={copyCode} />}
    >
      <Card color="hero" gap="sm">
        <Stat label={t`Invite code`} tone="onHeroMuted">
          <Text selectable variant="display" tone="onHero" style={styles.code}>
            {code}
          </Text>
        </Stat>
        <Text tone="onHeroMuted">{t`Valid until ${date} at ${time}`}</Text>
      </Card>
      <StepList
        steps={[
          { title: t`Give them this code`, subtitle: t`It works once, for one person.` },
          { title: t`They sign in`, subtitle: t`On their own phone, with their own number.` },
          { title: t`They enter the code`, subtitle: t`Under “I have an invite”.` },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
