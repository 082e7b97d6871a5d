import { ADJUSTMENT_KINDS } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getAdjustment } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { FormDateField, FormScreen, FormTextField, useChangeForm } from '@/forms';
import { useRecord, useShop, useShopQueryResult } from '@/shop';
import { Card, goBack, SegmentedChoice } from '@/ui';
import { getCorrectionTitle } from '../../documents/document-links';
import { showSavedDocument } from '../../documents/show-saved-document';
import { useDocumentDate } from '../../documents/use-document-date';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { PresetChips } from '../../products/form/PresetChips';
import { getMovementName } from '../stock-formats';
import { adjustmentSchema, buildAdjustmentLines, getLineInputs } from './adjustment-form';
import type { Adjustment, AdjustmentControl, AdjustmentInputs } from './adjustment-form';
import { AdjustmentLines } from './AdjustmentLines';
import { BatchChoice } from './BatchChoice';

export function NewAdjustmentScreen() {
  const { productId, replaces } = useLocalSearchParams<{ productId?: string; replaces?: string }>();
  const productResult = useRecord('products', productId);
  const replacedResult = useShopQueryResult(getAdjustment, replaces);
  if (!productResult || !replacedResult) return null;

  if (replacedResult.value) {
    const { adjustment, products } = replacedResult.value;
    return (
      <AdjustmentForm
        replaced={adjustment}
        products={products}
        lines={adjustment.lines.map(getLineInputs)}
      />
    );
  }
  const product = productResult.value;
  if (!product) return <NotFoundScreen />;
  const line = getLineInputs({ productId: product.id, perPack: product.perPack });
  return <AdjustmentForm products={{ [product.id]: product }} lines={[line]} />;
}

interface AdjustmentFormProps {
  replaced?: Adjustment;
  products: Record<string, Product>;
  lines: AdjustmentInputs['lines'];
}

function AdjustmentForm({ replaced, products, lines }: AdjustmentFormProps) {
  const { t } = useLingui();
  const { canBackdate } = useShop();
  const { defaultDate, dateInput, dateFieldProps, getDocumentTime } = useDocumentDate(replaced);
  const defaultValues: AdjustmentInputs = {
    kind: replaced?.kind ?? 'loss',
    replaces: replaced?.id,
    reason: replaced?.reason ?? '',
    date: defaultDate,
    lines,
  };
  const form = useChangeForm({
    schema: adjustmentSchema.shape({ date: dateInput }),
    defaultValues,
    buildChanges: ({ date, ...values }, id) => [
      {
        type: 'adjustment.post',
        data: {
          ...values,
          id,
          at: getDocumentTime(date),
          note: replaced?.note,
          lines: buildAdjustmentLines(values.lines),
        },
      },
    ],
    onSaved: (id) => (replaced ? showSavedDocument('adjustments', id, true) : goBack()),
  });
  const { control } = form;
  const [kind, date] = form.watch(['kind', 'date']);
  const onlyProduct = lines.length === 1 ? Object.values(products)[0] : undefined;
  const kindLabels = {
    loss: t({ message: 'Loss', context: 'stock adjustment' }),
    count: t({ message: 'Count', context: 'stock adjustment' }),
    opening: t`Opening stock`,
  };

  return (
    <FormScreen
      title={replaced ? getCorrectionTitle(getMovementName(kind)) : t`Stock adjustment`}
      form={form}
    >
      {!replaced && (
        <SegmentedChoice
          label={t`Stock adjustment`}
          options={ADJUSTMENT_KINDS.map((value) => ({ value, label: kindLabels[value] }))}
          value={kind}
          // A quantity lost is not a quantity counted, so none carries over.
          onChange={(pickedKind) =>
            pickedKind !== kind && form.reset({ ...defaultValues, kind: pickedKind })
          }
        />
      )}
      <AdjustmentLines
        control={control}
        lines={lines}
        products={products}
        replaced={replaced}
        isDateChanged={date !== defaultDate}
      />
      {kind !== 'opening' && <ReasonCard control={control} kind={kind} onlyProduct={onlyProduct} />}
      {canBackdate('adjustments') && (
        <Card>
          <FormDateField control={control} name="date" {...dateFieldProps} />
        </Card>
      )}
    </FormScreen>
  );
}

interface ReasonCardProps {
  control: AdjustmentControl;
  kind: 'loss' | 'count';
  onlyProduct: Product | undefined;
}

function ReasonCard({ control, kind, onlyProduct }: ReasonCardProps) {
  const { t } = useLingui();
  const presets = {
    loss: [t`Damaged`, t`Damp or caked`, t`Past its expiry`, t`Lost`, t`Own use`],
    count: [t`Routine count`, t`Missed entry`, t`Weighing difference`],
  };
  return (
    <Card gap="xs">
      <FormTextField control={control} name="reason" label={t`Reason`} />
      <PresetChips control={control} name="reason" presets={presets[kind]} />
      {kind === 'loss' && onlyProduct && <BatchChoice control={control} product={onlyProduct} />}
    </Card>
  );
}
