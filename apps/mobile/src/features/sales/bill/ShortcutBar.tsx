import { useLingui } from '@lingui/react/macro';
import { useShortcut } from '@/platform/shortcuts';
import { Badge, Row, SPACE, Text } from '@/ui';
import { listTenderOptions } from '../../documents/tenders';
import { selectTender } from './bill';
import type { Bill } from './bill';
import { useBillEditor } from './bill-editor';
import type { Settlement } from './bill-payment';

/** Binds the till's function keys and lists them. */
export function ShortcutBar({ onSave }: { onSave: (settlement: Settlement) => unknown }) {
  const { t } = useLingui();
  const { pricing, updateBill, openSheet } = useBillEditor();

  function editLastLine(): void {
    const line = pricing.lines.at(-1);
    if (line) openSheet({ name: 'line', product: line.product, line });
  }

  return (
    <Row gap="xs" padding="md" justify="center" wrap style={{ columnGap: SPACE.xl }}>
      <KeyHint keys="Enter" label={t`Add one pack`} />
      <KeyHint keys="12*fhf" label={t`Add 12 packs`} />
      <Shortcut
        keys="F2"
        label={t`Choose a customer`}
        onPress={() => openSheet({ name: 'customer' })}
      />
      <Shortcut keys="F3" label={t`Edit the last line`} onPress={editLastLine} />
      <Shortcut keys="F4" label={t`Payment method`} onPress={() => updateBill(selectNextTender)} />
      <Shortcut keys="F8" label={t`On credit`} onPress={() => onSave('credit')} />
      <Shortcut keys="F9" label={t`Charge`} onPress={() => onSave('payment')} />
    </Row>
  );
}

function selectNextTender(bill: Bill): Bill {
  const tenders = listTenderOptions().map((option) => option.value);
  return selectTender(bill, tenders[tenders.indexOf(bill.tender) + 1] ?? 'cash');
}

interface KeyHintProps {
  keys: string;
  label: string;
}

function Shortcut({ onPress, ...hint }: KeyHintProps & { onPress: () => unknown }) {
  useShortcut(hint.keys, onPress);
  return <KeyHint {...hint} />;
}

function KeyHint({ keys, label }: KeyHintProps) {
  return (
    <Row gap="xs">
      <Badge tone="muted" label={keys} />
      <Text variant="detail" tone="muted">
        {label}
      </Text>
    </Row>
  );
}
