import { getShopDate } from '@books/ledger';
import type { Visible } from '@books/ledger';
import type { ProductsById } from '@books/replica/queries/documents';
import { listCustomerSales } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShop, useShopQuery } from '@/shop';
import { EmptyState, ListRow, RecordList, usePageLimit } from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { VoidBadge } from '../documents/VoidBadge';
import { SaleTotal } from '../sales/SaleTotal';
import { summarizeGoods } from '../sales/summarize-goods';

/** Everything that a customer bought. The ledger has only what they did not pay for at once. */
export function CustomerSales({
  customerId,
  header,
}: {
  customerId: string;
  header: ReactElement;
}) {
  const { t } = useLingui();
  const { limit, onEndReached } = usePageLimit();
  return (
    <RecordList
      items={useShopQuery(listCustomerSales, customerId, limit)}
      getKey={({ sale }) => sale.id}
      renderItem={(item) => <CustomerSaleRow {...item} />}
      header={header}
      empty={
        <EmptyState
          icon="basket-outline"
          title={t`Nothing bought yet`}
          message={t`Choose this customer on a bill, and it appears here.`}
        />
      }
      onEndReached={onEndReached}
    />
  );
}

function CustomerSaleRow({ sale, products }: { sale: Visible<'sales'>; products: ProductsById }) {
  return (
    <ListRow
      title={getShopDate(sale.at, useShop().shop.utcOffsetMinutes)}
      subtitle={sale.receiptNumber}
      description={summarizeGoods(sale.lines, products)}
      badges={<VoidBadge document={sale} />}
      onPress={() => router.push(getDocumentHref('sales', sale.id))}
    >
      <SaleTotal sale={sale} />
    </ListRow>
  );
}
