import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Icon, RADIUS, Row, SPACE, Text, TOUCH_SIZE, Touchable, useTheme } from '@/ui';
import { useSyncSummary } from './use-sync-summary';

export function SyncBanner() {
  const { colors } = useTheme();
  const summary = useSyncSummary();
  if (!summary) return null;

  const { message, icon, tone } = summary;
  // Being offline needs no action, so that banner stays slim and leaves the screen to the bill.
  const needsAction = tone === 'danger';
  const banner = (
    <Row
      role="status"
      gap="sm"
      style={[
        styles.banner,
        needsAction && styles.target,
        { backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      <Icon name={icon} tone={tone} size={20} />
      <Text variant="detail" tone={tone} fill>
        {message}
      </Text>
      {needsAction && <Icon name="chevron-right" tone={tone} />}
    </Row>
  );
  return needsAction ? (
    <Touchable label={message} onPress={() => router.navigate('/settings/sync')}>
      {banner}
    </Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
  },
  target: { minHeight: TOUCH_SIZE },
});
