import type { Debtor } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  IconButton,
  Money,
  Row,
  SPACE,
  Text,
  TOUCH_SIZE,
  Touchable,
} from '@/ui';
import { CallButton } from '../customers/CallButton';
import { describeCustomer } from '../customers/CustomerRow';
import { DebtBadges } from './DebtBadges';

export function DebtorRow({ debtor, onRemind }: { debtor: Debtor; onRemind: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { id, name, phone, balance } = debtor.customer;
  const details = describeCustomer(debtor.customer);
  return (
    <View style={styles.row}>
      <Touchable style={styles.summary} onPress={() => router.push(`/customers/${id}`)}>
        <Column gap="none" fill>
          <Text variant="strong">{name}</Text>
          {details ? (
            <Text variant="detail" tone="muted">
              {details}
            </Text>
          ) : null}
        </Column>
        <Money fen={balance} variant="heading" tone="debt" />
      </Touchable>
      <Row gap="none" style={styles.actions}>
        <Row gap="xs" wrap fill style={styles.badges}>
          <DebtBadges debtor={debtor} />
        </Row>
        <CallButton name={name} phone={phone} />
        <IconButton
          icon="message-text-outline"
          tone="accent"
          label={t`Remind ${name}`}
          onPress={onRemind}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  summary: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
  actions: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  badges: { paddingVertical: SPACE.sm },
}));
