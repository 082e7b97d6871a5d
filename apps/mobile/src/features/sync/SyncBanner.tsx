import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useSyncStore } from '@/shop';
import { createStylesHook, Icon, RADIUS, Row, SPACE, Text } from '@/ui';

export function SyncBanner() {
  const { t } = useLingui();
  const styles = useStyles();
  const { connection, waitingCount } = useSyncStore();
  if (connection === 'online' || connection === 'connecting') return null;
  return (
    <Row role="status" gap="sm" style={styles.banner}>
      <Icon name="cloud-off-outline" tone="debt" size={20} />
      <Text variant="detail" tone="debt">
        {t`Offline – ${plural(waitingCount, { one: '# change', other: '# changes' })} waiting`}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.debtSoft,
  },
}));
