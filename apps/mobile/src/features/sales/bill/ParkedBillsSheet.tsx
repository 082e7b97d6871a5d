import { getPriceList } from '@books/replica/queries/bills';
import { getCustomer } from '@books/replica/queries/customers';
import { t } from '@lingui/core/macro';
import { useShopQuery, useToday } from '@/shop';
import { Column, confirmAction, IconButton, ListRow, Money, Row, RowCard, Sheet } from '@/ui';
import { summarizeGoods } from '../summarize-goods';
import { getBillDate, listProductIds } from './bill';
import type { Bill } from './bill';
import { priceBill } from './bill-pricing';

interface ParkedBillActions {
  onResume: (bill: Bill) => void;
  onDelete: (bill: Bill) => void;
}

interface ParkedBillsSheetProps extends ParkedBillActions {
  bills: Bill[];
  onClose: () => void;
}

export function ParkedBillsSheet({ bills, onClose, ...actions }: ParkedBillsSheetProps) {
  return (
    <Sheet title={t`Parked bills`} onClose={onClose}>
      <RowCard>
        {bills.map((bill) => (
          <ParkedBillRow key={bill.id} bill={bill} {...actions} />
        ))}
      </RowCard>
    </Sheet>
  );
}

export function confirmBillDeletion(): Promise<boolean> {
  return confirmAction({
    title: t`Discard this bill?`,
    message: t`What you entered will be lost.`,
    confirmLabel: t`Discard it`,
    isDestructive: true,
  });
}

function ParkedBillRow({ bill, onResume, onDelete }: ParkedBillActions & { bill: Bill }) {
  const today = useToday();
  const customer = useShopQuery(getCustomer, bill.customerId);
  const priceList = useShopQuery(getPriceList, listProductIds(bill));
  if (!priceList) return null;
  return (
    <Row gap="none">
      <Column fill>
        <ListRow
          title={customer?.name ?? t`Walk-in`}
          subtitle={summarizeGoods(bill.lines, priceList.products)}
          onPress={() => onResume(bill)}
        >
          <Money
            variant="heading"
            fen={priceBill(bill, priceList, getBillDate(bill, today)).total}
          />
        </ListRow>
      </Column>
      <IconButton
        label={t`Discard the bill`}
        icon="trash-can-outline"
        tone="danger"
        onPress={async () => (await confirmBillDeletion()) && onDelete(bill)}
      />
    </Row>
  );
}
