import type { Tender } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import { getPurchaseView } from '@books/replica/queries/purchases';
import type { PurchaseView } from '@books/replica/queries/purchases';
import { findRecord } from '@books/replica/queries/records';
import { getSupplierDocument } from '@books/replica/queries/supplier-documents';
import { useLingui } from '@lingui/react/macro';
import { sumBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDiscardGuard, useValidatedForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { useSaveChanges, useShopQueryResult } from '@/shop';
import { ListRow, Monogram, RowCard } from '@/ui';
import { DocumentFields } from '../documents/DocumentFields';
import { SettledFormScreen } from '../documents/SettledFormScreen';
import { createSettlementInputs } from '../documents/settlement';
import { showSavedDocument } from '../documents/show-saved-document';
import { useDocumentDate } from '../documents/use-document-date';
import { useShortDate } from '../documents/use-short-date';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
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
  const { defaultDate, dateInput, buildHeader } = useDocumentDate(replaced);
  const [id] = useState(createId);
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

  function saveReturn(values: ReturnValues, refund: number, tender: Tender) {
    const data = {
      ...buildHeader(id, values),
      ...tender,
      purchaseId: purchase?.document.id,
      supplierId: values.supplierId,
      lines: buildReturnLines(values),
      refund,
    };
    return saveChanges([{ type: 'purchaseReturn.post', data }]);
  }

  function showReturn() {
    liftGuard();
    showSavedDocument('purchaseReturns', id, replaced !== undefined);
  }

  return (
    <SettledFormScreen
      title={replaced ? t`Correct supplier return` : t`Return to supplier`}
      handleSubmit={handleSubmit}
      linesError={(formState.errors.lines?.root ?? formState.errors.lines)?.message}
      settlement={{
        collection: 'purchaseReturns',
        total: sumBy(watch('lines'), (line) => previewLine(line).amount),
        defaultValues: settlement,
        error,
        onChange: setSettlement,
      }}
      onSave={saveReturn}
      onSaved={showReturn}
    >
      {purchase ? (
        <SourceCard purchase={purchase} />
      ) : (
        <SupplierField control={control} name="supplierId" />
      )}
      <ReturnLines control={control} canChooseProducts={!purchase} />
      <DocumentFields control={control} collection="purchaseReturns" />
    </SettledFormScreen>
  );
}

function SourceCard({ purchase }: { purchase: PurchaseView }) {
  const { t } = useLingui();
  const formatDay = useShortDate();
  const name = purchase.supplier?.name ?? '';
  const date = formatDay(purchase.document.at);
  return (
    <RowCard>
      <ListRow
        leading={<Monogram name={name} isRound />}
        title={name}
        subtitle={t`Bought on ${date}`}
      />
    </RowCard>
  );
}
