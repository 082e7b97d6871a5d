import type { Tender } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import { getPurchaseView } from '@books/replica/queries/purchases';
import { findRecord } from '@books/replica/queries/records';
import { getSupplierDocument } from '@books/replica/queries/supplier-documents';
import { useLingui } from '@lingui/react/macro';
import { sumBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDiscardGuard, useValidatedForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { useSaveChanges, useShopQueryResult } from '@/shop';
import { ListRow, RowCard, Screen } from '@/ui';
import { DocumentFields } from '../documents/DocumentFields';
import { createSettlementInputs } from '../documents/settlement';
import { SettlementSheet } from '../documents/SettlementSheet';
import { showSavedDocument } from '../documents/show-saved-document';
import { useDocumentDate } from '../documents/use-document-date';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { TotalFooter } from '../purchases/TotalFooter';
import { SupplierField } from '../suppliers/SupplierField';
import {
  buildReturnLines,
  createReturnLines,
  createReturnSchema,
  previewLine,
} from './return-form';
import type { ReturnSources, ReturnValues } from './return-form';
import { ReturnLines } from './ReturnLines';

type Params = { purchaseId?: string; supplierId?: string; productId?: string; replaces?: string };

/** Returns undefined if a document that `params` refers to is not on the device. */
async function loadSources(
  database: ShopDatabase,
  params: Params,
): Promise<ReturnSources | undefined> {
  const replaced = await getSupplierDocument(database, 'purchaseReturns', params.replaces);
  const purchaseId = replaced?.document.purchaseId ?? params.purchaseId;
  const purchase = await getPurchaseView(database, purchaseId);
  if ((params.replaces && !replaced) || (purchaseId && !purchase)) return undefined;
  return { replaced, purchase, product: await findRecord(database, 'products', params.productId) };
}

export function NewPurchaseReturnScreen() {
  const params = useLocalSearchParams<Params>();
  const result = useShopQueryResult(loadSources, params);
  if (!result?.value) return result && <NotFoundScreen />;
  const { purchase, replaced } = result.value;
  const supplierId = (purchase ?? replaced)?.document.supplierId ?? params.supplierId ?? '';
  return <ReturnForm sources={result.value} supplierId={supplierId} />;
}

function ReturnForm({ sources, supplierId }: { sources: ReturnSources; supplierId: string }) {
  const { t } = useLingui();
  const { purchase } = sources;
  const replaced = sources.replaced?.document;
  const { saveChanges, error } = useSaveChanges();
  const { defaultDate, dateInput, getDocumentTime } = useDocumentDate(replaced);
  const [id] = useState(createId);
  const [validValues, setValidValues] = useState<ReturnValues>();
  const [settlement, setSettlement] = useState(() =>
    createSettlementInputs(replaced?.refund, replaced),
  );
  const { control, formState, handleSubmit, watch } = useValidatedForm(
    createReturnSchema(dateInput),
    {
      supplierId,
      lines: createReturnLines(sources),
      date: defaultDate,
      note: replaced?.note ?? '',
    },
  );
  const liftGuard = useDiscardGuard(formState.isDirty);

  async function saveReturn(values: ReturnValues, refund: number, tender: Tender) {
    const data = {
      ...tender,
      id,
      at: getDocumentTime(values.date),
      note: values.note || undefined,
      replaces: replaced?.id,
      purchaseId: purchase?.document.id,
      supplierId: values.supplierId,
      lines: buildReturnLines(values),
      refund,
    };
    if (!(await saveChanges([{ type: 'purchaseReturn.post', data }]))) return;
    setValidValues(undefined);
    liftGuard();
    showSavedDocument('purchaseReturns', id, replaced !== undefined);
  }

  const total = sumBy(watch('lines'), (line) => previewLine(line).amount);
  const linesError = formState.errors.lines?.root ?? formState.errors.lines;
  return (
    <Screen
      title={replaced ? t`Correct the return` : t`Return to supplier`}
      footer={
        <TotalFooter
          total={total}
          error={linesError?.message}
          onContinue={handleSubmit((values) => setValidValues(values))}
        />
      }
    >
      {purchase ? (
        <RowCard>
          <ListRow icon="factory" title={purchase.supplier?.name ?? ''} />
        </RowCard>
      ) : (
        <SupplierField control={control} name="supplierId" />
      )}
      <ReturnLines control={control} canChooseProducts={!purchase} />
      <DocumentFields control={control} collection="purchaseReturns" />
      {validValues && (
        <SettlementSheet
          total={total}
          labels={{
            title: t`Settle the return`,
            question: t`Did the supplier pay you back?`,
            full: t`Paid back in full`,
            part: t`Paid back in part`,
            none: t`Take it off the account`,
            partAmount: t`Paid back now`,
            remainder: t`Taken off the account`,
          }}
          defaultValues={settlement}
          error={error}
          onChange={setSettlement}
          onSave={(refund, tender) => saveReturn(validValues, refund, tender)}
          onClose={() => setValidValues(undefined)}
        />
      )}
    </Screen>
  );
}
