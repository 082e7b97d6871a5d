import type { Visible } from '@books/ledger';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen, useChangeForm } from '@/forms';
import { useRecord } from '@/shop';
import { Card } from '@/ui';
import { AmountField } from '../documents/AmountField';
import { getCorrectionTitle } from '../documents/document-links';
import { DocumentFields } from '../documents/DocumentFields';
import { getOpeningSide, openingSideInput, signOpeningAmount } from '../documents/opening-balance';
import { TenderField } from '../documents/TenderField';
import { useAmountDocument } from '../documents/use-amount-document';
import { describeAdjustmentKind } from './adjustment-kinds';
import type { AdjustmentKind } from './adjustment-kinds';
import { OpeningSideField } from './OpeningSideField';
import { SupplierField, supplierInput } from './SupplierField';

interface AdjustmentFormProps {
  kind: AdjustmentKind;
  supplierId: string;
  replaced?: Visible<'supplierAdjustments'>;
}

export function NewSupplierAdjustmentScreen() {
  const {
    kind,
    supplierId = '',
    replaces,
  } = useLocalSearchParams<{ kind?: string; supplierId?: string; replaces?: string }>();
  const result = useRecord('supplierAdjustments', replaces);
  if (!result) return null;
  const replaced = result.value;
  return (
    <AdjustmentForm
      kind={replaced?.kind ?? (kind === 'rebate' ? kind : 'refund')}
      supplierId={replaced?.supplierId ?? supplierId}
      replaced={replaced}
    />
  );
}

function AdjustmentForm({ kind, supplierId, replaced }: AdjustmentFormProps) {
  const { schema, defaultValues, buildData, onSaved } = useAmountDocument(
    'supplierAdjustments',
    replaced,
  );
  const side = getOpeningSide(replaced?.amount ?? 0);
  const form = useChangeForm({
    schema: schema.shape({ supplierId: supplierInput, side: openingSideInput }),
    defaultValues: { ...defaultValues, supplierId, side },
    buildChanges(values, id) {
      const amount = signOpeningAmount(values.amount, values.side);
      const data = { ...buildData(values, id), kind, supplierId: values.supplierId, amount };
      return [{ type: 'supplierAdjustment.post', data }];
    },
    onSaved,
  });
  const { control } = form;
  const { name, hint } = describeAdjustmentKind(kind);
  return (
    <FormScreen title={replaced ? getCorrectionTitle(name) : name} form={form}>
      <SupplierField control={control} name="supplierId" />
      <Card>
        <AmountField autoFocus={!replaced} control={control} name="amount" hint={hint} />
        {kind === 'opening' && <OpeningSideField control={control} name="side" />}
        {kind === 'refund' && <TenderField control={control} name="tender" />}
      </Card>
      <DocumentFields control={control} collection="supplierAdjustments" />
    </FormScreen>
  );
}
