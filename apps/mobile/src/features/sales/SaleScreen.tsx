import { formatMoney, negateInteger } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getSaleView } from '@books/replica/queries/sales';
import type { Sale, SaleView } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatDateTime } from '@/i18n/formats';
import { useShop, useShopQueryResult, useVisibility } from '@/shop';
import { Button, ListRow, Money, Row, RowCard, Section, Text } from '@/ui';
import { SaleBuyerCard } from '../buyer-records/SaleBuyerCard';
import { CustomerLink } from '../customers/CustomerLink';
import { getDocumentHref } from '../documents/document-links';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ReceiptButton } from '../receipts/ReceiptButton';
import { listReturnableLines } from '../sale-returns/return-form';
import { ProfitToggle } from '../settings/ProfitToggle';
import { formatLineTerms } from './line-inputs';
import { OfferBadge } from './OfferBadge';
import { SaleAmountCard, SaleDetailsCard } from './SaleFigures';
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
      <SaleAmountCard sale={sale} />
      <RowCard>
        <CustomerLink customer={customer} />
        {sale.lines.map((line, index) => (
          <SaleLineRow key={index} sale={sale} line={line} product={products[line.productId]} />
        ))}
      </RowCard>
      <SaleDetailsCard sale={sale} />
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
      <ReceiptButton collection="sales" id={id} />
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
