import { useLingui } from '@lingui/react/macro';
import { joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Column, createStylesHook, Icon, RADIUS, Row, Text } from '@/ui';

/** Shows which shop is open, and who is signed in. */
export function ShopCard() {
  const { t } = useLingui();
  const styles = useStyles();
  const { shop, member } = useShop();
  const roleName = member.role === 'owner' ? t`Owner` : t`Staff member`;
  return (
    <Row padding="lg" style={styles.card}>
      <Icon name="storefront-outline" tone="onHeroMuted" size={40} />
      <Column gap="none" fill>
        <Text variant="heading" tone="onHero">
          {shop.name}
        </Text>
        <Text variant="detail" tone="onHeroMuted">
          {joinDetails(member.name !== roleName && member.name, roleName)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { backgroundColor: colors.hero, borderRadius: RADIUS.lg },
}));
