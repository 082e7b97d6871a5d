import type { Debtor } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { createStylesHook, IconButton, Row, SPACE } from '@/ui';
import { CallButton } from '../customers/CallButton';
import { CustomerLink } from '../customers/CustomerLink';
import { DebtBadges } from './DebtBadges';

export function DebtorRow({ debtor, onRemind }: { debtor: Debtor; onRemind: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { name, phone } = debtor.customer;
  return (
    <>
      <CustomerLink customer={debtor.customer} />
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
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  actions: {
    // Overlaps the bottom padding of the customer's row.
    marginTop: -SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    backgroundColor: colors.surface,
  },
  badges: { paddingVertical: SPACE.sm },
}));
