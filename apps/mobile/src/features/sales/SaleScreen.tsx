import { formatMoney, listSalePayments, negateInteger } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getSaleView } from '@books/replica/queries/sales';
import type { Sale, SaleView } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatDateTime } from '@/i18n/formats';
import { useShop, useShopQueryResult, useVisibility } from '@/shop';
import { Button, Card, DetailRow, ListRow, Money, Row, RowCard, Section, Text } from '@/ui';
import { SaleBuyerCard } from '../buyer-records/SaleBuyerCard';
import { getDocumentHref } from '../documents/document-links';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getTenderName } from '../documents/tenders';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { listReturnableLines } from '../sale-returns/return-form';
import { ProfitToggle } from '../settings/ProfitToggle';
import { CustomerLink } from './CustomerLink';
import { formatLineTerms } from './line-inputs';
import { OfferBadge } from './OfferBadge';
import { SaleFigures } from './SaleFigures';
import { summarizeGoods } from './summarize-goods';

export function SaleScreen() {
  const result = useShopQueryResult(getSaleView, useLocalSearchParams<{ id: string }>().id);
  if (!result?.value) return result && <NotFoundScreen />;
  const view = result.value;
  const { sale, customer, products, returns } = view;
  return (
    <DocumentScreen
      collection="sales"
      document={sale}
      headerActions={<ProfitToggle />}
      isLocked={returns.length > 0}
      footer={<SaleActions view={view} />}
    >
      <SaleFigures sale={sale} />
      <RowCard>
        <CustomerLink customer={customer} />
        {sale.lines.map((line, index) => (
          <SaleLineRow key={index} sale={sale} line={line} product={products[line.productId]} />
        ))}
      </RowCard>
      <SalePayments sale={sale} />
      <SaleBuyerCard saleId={sale.id} />
      {returns.length > 0 && <SaleReturns view={view} />}
    </DocumentScreen>
  );
}

function SaleActions({ view }: { view: SaleView }) {
  const { t } = useLingui();
  const { id } = view.sale;
  const canReturn =
    useShop().canMakeChange('saleReturn.post') && listReturnableLines(view).length > 0;
  return (
    <Row>
      {canReturn && (
        <Button
          fill
          variant="secondary"
          label={t`Return`}
          onPress={() => router.push(`/sale-returns/new?saleId=${id}`)}
        />
      )}
      <Button
        fill
        icon="printer-outline"
        label={t`Receipt`}
        onPress={() => router.push(`/receipts/sales/${id}`)}
      />
    </Row>
  );
}

interface SaleLineRowProps {
  sale: Sale;
  line: Sale['lines'][number];
  product: Product | undefined;
}

function SaleLineRow({ sale, line, product }: SaleLineRowProps) {
  const { t } = useLingui();
  const isProfitShown =
    useVisibility().isProfitVisible && sale.status === 'posted' && sale.lines.length > 1;
  const profit = line.cost === undefined ? undefined : formatMoney(line.netAmount - line.cost);
  return (
    <ListRow
      title={product?.name ?? ''}
      subtitle={formatLineTerms(line, product)}
      badges={<OfferBadge offer={line} />}
      onPress={() => router.push(`/products/${line.productId}`)}
    >
      <Money fen={line.amount} />
      {isProfitShown && profit ? (
        <Text variant="detail" tone="muted">{t`Profit ${profit}`}</Text>
      ) : null}
    </ListRow>
  );
}

function SalePayments({ sale }: { sale: Sale }) {
  const { t } = useLingui();
  const { discount, total, paid, collectedBy } = sale;
  const payments = listSalePayments(sale);
  return (
    <Card>
      {discount > 0 && (
        <DetailRow label={t`Discount`}>
          <Money fen={negateInteger(discount)} />
        </DetailRow>
      )}
      {paid === 0 && (
        <DetailRow label={t`Amount paid`}>
          <Money fen={paid} />
        </DetailRow>
      )}
      {payments
        .filter(({ amount }) => amount > 0)
        .map((payment, index) => {
          const method = getTenderName(payment);
          return (
            <DetailRow key={index} label={t`Received by ${method}`}>
              <Money fen={payment.amount} />
            </DetailRow>
          );
        })}
      {paid < total && (
        <DetailRow label={t`On credit`}>
          <Money fen={total - paid} tone="debt" />
        </DetailRow>
      )}
      {collectedBy ? <DetailRow label={t`Collected by`}>{collectedBy}</DetailRow> : null}
    </Card>
  );
}

function SaleReturns({ view: { returns, products } }: { view: SaleView }) {
  const { t } = useLingui();
  const { shop, canMakeChange } = useShop();
  return (
    <Section title={t`Returns on this sale`}>
      <RowCard>
        {returns.map(({ id, at, lines, total }) => (
          <ListRow
            key={id}
            title={summarizeGoods(lines, products)}
            subtitle={formatDateTime(at, shop)}
            onPress={() => router.push(getDocumentHref('saleReturns', id))}
          >
            <Money fen={negateInteger(total)} />
          </ListRow>
        ))}
      </RowCard>
      {canMakeChange('sale.void') && (
        <Text
          variant="detail"
          tone="muted"
        >{t`To correct or void this sale, void its returns first.`}</Text>
      )}
    </Section>
  );
}
