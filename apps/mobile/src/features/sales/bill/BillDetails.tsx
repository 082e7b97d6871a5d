import { negateInteger } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useShop } from '@/shop';
import { Chip, Column, DetailRow, EmptyState, Money, Row, RowCard, SPACE, Text } from '@/ui';
import { formatUnitPrice } from '../line-inputs';
import { OfferBadge } from '../OfferBadge';
import type { Bill } from './bill';
import { useBillEditor } from './bill-editor';
import type { PricedLine } from './bill-pricing';
import { LineStepper } from './LineStepper';
import { LooseButton } from './LooseButton';
import { AmountPaidCard, ChangeCard, SecondPaymentCard } from './PaymentCards';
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
      <AmountPaidCard />
      <BillOptions />
      {bill.secondPayment && <SecondPaymentCard secondPayment={bill.secondPayment} />}
      {bill.cashText !== undefined && <ChangeCard cashText={bill.cashText} />}
    </>
  );
}

function BillLineRow({ line }: { line: PricedLine }) {
  const { bill } = useBillEditor();
  const { product } = line;
  const productLines = bill.lines.filter(({ productId }) => productId === product.id);
  const isLastOfProduct = productLines.at(-1)?.key === line.key;
  const hasLooseLine = productLines.some(({ unit }) => unit === 'loose');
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
        {isLastOfProduct && !hasLooseLine && <LooseButton product={product} />}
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
        <DetailRow label={t`Discount`}>
          <Money fen={negateInteger(pricing.discount)} />
        </DetailRow>
      )}
      {bill.collectedBy ? <DetailRow label={t`Collected by`}>{bill.collectedBy}</DetailRow> : null}
      {bill.note ? <DetailRow label={t`Note`}>{bill.note}</DetailRow> : null}
    </Column>
  );
}

function BillOptions() {
  const { t } = useLingui();
  const { shop, hasPermission } = useShop();
  const { bill, setBillFields, openSheet } = useBillEditor();
  const canEditPrice = hasPermission('editPrice');
  const isSplit = bill.secondPayment !== undefined;
  const isChangeShown = bill.cashText !== undefined;
  const emptySecondPayment: Bill['secondPayment'] = {
    tender: bill.tender === 'cash' ? 'wechat' : 'cash',
    amountText: '',
  };
  return (
    <Row gap="none" wrap style={{ columnGap: SPACE.sm }}>
      {(canEditPrice || shop.roundOffLimit > 0) && (
        <Chip label={t`Discount`} onPress={() => openSheet({ name: 'discount' })} />
      )}
      {canEditPrice && <Chip label={t`Add a gift`} onPress={() => openSheet({ name: 'gift' })} />}
      <Chip
        label={t`Give change`}
        isSelected={isChangeShown}
        onPress={() => setBillFields({ cashText: isChangeShown ? undefined : '' })}
      />
      <Chip
        label={t`Split payment`}
        isSelected={isSplit}
        onPress={() => setBillFields({ secondPayment: isSplit ? undefined : emptySecondPayment })}
      />
      <Chip label={t`Note and more`} onPress={() => openSheet({ name: 'notes' })} />
    </Row>
  );
}
