import { formatMoneyInput } from '@books/ledger';
import { getCustomer } from '@books/replica/queries/customers';
import { indexProducts, listActivePromotions } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { sumBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { object } from 'yup';
import {
  FormChipChoice,
  FormTextField,
  optionalMoneyInput,
  useSingleFlight,
  useValidatedForm,
} from '@/forms';
import { formatLineQuantity } from '@/i18n/formats';
import { useDraft, useSaveChanges, useShopQuery, useToday } from '@/shop';
import {
  Button,
  Card,
  DetailRow,
  IconButton,
  ListRow,
  Money,
  Notice,
  Row,
  RowCard,
  Screen,
} from '@/ui';
import { CustomerPicker } from '../customers/CustomerPicker';
import { createTender, listTenderOptions, tenderInput } from '../documents/tenders';
import { ProductPicker } from '../products/ProductPicker';
import { priceBillLines, putBillLine } from './bill';
import type { Bill, BillLine } from './bill';
import { QuantitySheet } from './QuantitySheet';

const DRAFT_KEY = 'bill';
const paymentSchema = object({ paid: optionalMoneyInput, tender: tenderInput });

export function NewSaleScreen() {
  const { t } = useLingui();
  const { draft: bill, updateDraft } = useDraft(DRAFT_KEY, (): Bill => ({
    id: randomUUID(),
    lines: [],
  }));
  const [sheet, setSheet] = useState<'customers' | 'products' | Product>();
  const { control, handleSubmit } = useValidatedForm(paymentSchema, { paid: '', tender: 'cash' });
  const { saveChanges, error } = useSaveChanges();
  const customer = useShopQuery(getCustomer, bill?.customerId);
  const products = useShopQuery(indexProducts, bill?.lines.map((line) => line.productId) ?? []);
  const lines = priceBillLines(
    bill?.lines ?? [],
    products ?? {},
    useShopQuery(listActivePromotions) ?? [],
    useToday(),
  );
  const total = sumBy(lines, (line) => line.amount);

  const closeSheet = () => setSheet(undefined);
  const putLine = (line: BillLine) => updateDraft((current) => putBillLine(current, line));
  const saveSale = useSingleFlight(
    handleSubmit(async ({ paid = total, tender }) => {
      if (!bill) return;
      const data = { ...bill, lines, paid, ...createTender(tender) };
      if (await saveChanges([{ type: 'sale.post', data }], { [DRAFT_KEY]: undefined }))
        router.replace(`/sales/${bill.id}`);
    }),
  );

  function pickCustomer(customerId: string) {
    updateDraft((current) => ({ ...current, customerId }));
    closeSheet();
  }

  const footer = (
    <>
      <Notice message={error} />
      <DetailRow label={t`Total`}>
        <Money fen={total} variant="figure" />
      </DetailRow>
      <Button
        label={t`Save`}
        isDisabled={lines.length === 0 || lines.length !== bill?.lines.length}
        onPress={saveSale}
      />
    </>
  );
  return (
    <Screen title={t`New sale`} footer={footer}>
      <RowCard>
        <ListRow
          icon="account-outline"
          title={customer?.name ?? t`Choose a customer`}
          onPress={() => setSheet('customers')}
        />
        {lines.map(({ product, amount, ...line }) => (
          <ListRow
            key={`${line.productId}/${line.unit}`}
            title={product.name}
            subtitle={formatLineQuantity(line, product)}
          >
            <Row>
              <Money fen={amount} />
              <IconButton
                icon="close"
                label={t`Remove`}
                onPress={() => putLine({ ...line, qty: 0 })}
              />
            </Row>
          </ListRow>
        ))}
      </RowCard>
      <Button
        variant="secondary"
        icon="plus"
        label={t`Choose a product`}
        onPress={() => setSheet('products')}
      />
      <Card>
        <FormTextField
          control={control}
          name="paid"
          kind="money"
          label={t`Amount paid`}
          placeholder={formatMoneyInput(total)}
        />
        <FormChipChoice
          control={control}
          name="tender"
          label={t`Payment method`}
          options={listTenderOptions()}
        />
      </Card>
      {sheet === 'customers' && <CustomerPicker onPick={pickCustomer} onClose={closeSheet} />}
      {sheet === 'products' && <ProductPicker onPick={setSheet} onClose={closeSheet} />}
      {typeof sheet === 'object' && (
        <QuantitySheet product={sheet} onSubmit={putLine} onClose={closeSheet} />
      )}
    </Screen>
  );
}
