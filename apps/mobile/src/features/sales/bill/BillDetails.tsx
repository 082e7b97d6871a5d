import { negateInteger } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { Column, DetailRow, EmptyState, Money, Row, RowCard, SPACE, Text } from '@/ui';
import { MoneyRow } from '../../documents/MoneyRow';
import { formatUnitPrice } from '../line-inputs';
import { OfferBadge } from '../OfferBadge';
import { canAddLooseLine } from './bill';
import { useBillEditor } from './bill-editor';
import type { PricedLine } from './bill-pricing';
import { BillOptions } from './BillOptions';
import { LineStepper } from './LineStepper';
import { LooseButton } from './LooseButton';
import { PaymentCard } from './PaymentCard';
import { StockWarnings } from './StockWarnings';

/** The bill's lines, and everything that a quick sale does not need. */
export function BillDetails() {
  const { t } = useLingui();
  const { bill, pricing } = useBillEditor();
  if (bill.lines.length === 0) {
    return (
      <EmptyState
        icon="cart-outline"
        title={t`The bill is empty`}
        message={t`Tap a product to add one pack.`}
      />
    );
  }
  const hasFacts = pricing.discount > 0 || Boolean(bill.note ?? bill.collectedBy);
  return (
    <>
      <RowCard>
        {pricing.lines.map((line) => (
          <BillLineRow key={line.key} line={line} />
        ))}
        {hasFacts && <BillFacts />}
      </RowCard>
      <BillOptions />
      <PaymentCard />
    </>
  );
}

function BillLineRow({ line }: { line: PricedLine }) {
  const { bill } = useBillEditor();
  const { product } = line;
  const productLines = bill.lines.filter(({ productId }) => productId === product.id);
  const isLastOfProduct = productLines.at(-1)?.key === line.key;
  return (
    <Column gap="xs" style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }}>
      <Row gap="sm">
        <Text variant="strong">{product.name}</Text>
        <OfferBadge offer={line} />
        <Money fen={line.amount} variant="heading" style={{ marginLeft: 'auto' }} />
      </Row>
      <Row gap="none" justify="flex-end" wrap>
        <Text variant="detail" tone="muted" style={{ flexGrow: 1 }}>
          {formatUnitPrice(line, product)}
        </Text>
        {isLastOfProduct && canAddLooseLine(bill, product) && <LooseButton product={product} />}
        <LineStepper line={line} product={product} />
      </Row>
      {isLastOfProduct && <StockWarnings product={product} />}
    </Column>
  );
}

function BillFacts() {
  const { t } = useLingui();
  const { bill, pricing } = useBillEditor();
  return (
    <Column gap="sm" padding="lg">
      {pricing.discount > 0 && (
        <MoneyRow label={t`Discount`} fen={negateInteger(pricing.discount)} />
      )}
      {bill.collectedBy ? <DetailRow label={t`Collected by`}>{bill.collectedBy}</DetailRow> : null}
      {bill.note ? <DetailRow label={t`Note`}>{bill.note}</DetailRow> : null}
    </Column>
  );
}
