import { getAccessLevel, isJsonEqual } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import { findLastPackCost, getPurchaseView } from '@books/replica/queries/purchases';
import { findRecord } from '@books/replica/queries/records';
import { differenceBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useDraft, useShop, useShopQuery, useVisibility } from '@/shop';
import { useDocumentDate } from '../documents/use-document-date';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { createLineInputs, createPurchaseInputs } from './purchase-form';
import type { PurchaseInputs } from './purchase-form';
import { PurchaseForm } from './PurchaseForm';

type Params = { supplierId?: string; productId?: string; replaces?: string };

/** `date` is stored only if the user changed it, so that an old draft is not back-dated. */
type Draft = Omit<PurchaseInputs, 'date'> & { date?: string };

async function loadSources(database: ShopDatabase, { productId, replaces }: Params) {
  return {
    replaced: await getPurchaseView(database, replaces),
    product: await findRecord(database, 'products', productId),
    lastPackCost: productId ? await findLastPackCost(database, productId) : undefined,
  };
}

export function NewPurchaseScreen() {
  const { supplierId, productId, replaces } = useLocalSearchParams<Params>();
  const { isCostVisible } = useVisibility();
  // A draft can hold stored costs, so it must not be shown after viewCost is revoked.
  const draftKey = `purchaseDraft:${getAccessLevel(useShop().member)}:${replaces ?? 'new'}`;
  const { draft, updateDraft } = useDraft<{ inputs?: Draft }>(draftKey, () => ({}));
  const sources = useShopQuery(loadSources, { productId, replaces });
  const { defaultDate } = useDocumentDate(sources?.replaced?.document);
  if (!draft || !sources) return null;
  const { replaced, product, lastPackCost } = sources;
  if (replaces && !replaced) return <NotFoundScreen />;

  const initialInputs = createPurchaseInputs(replaced, defaultDate);
  if (supplierId) initialInputs.supplierId = supplierId;
  if (product)
    initialInputs.lines.push(
      createLineInputs(product, {}, isCostVisible ? lastPackCost : undefined),
    );

  function storeDraft(inputs: PurchaseInputs) {
    const date = inputs.date === defaultDate ? undefined : inputs.date;
    updateDraft(() => (isJsonEqual(inputs, initialInputs) ? {} : { inputs: { ...inputs, date } }));
  }

  return (
    <PurchaseForm
      replaced={replaced?.document}
      initialInputs={initialInputs}
      restoredInputs={draft.inputs && restoreDraft(draft.inputs, initialInputs, Boolean(replaced))}
      draftKey={draftKey}
      onChange={storeDraft}
    />
  );
}

/** A draft with lines keeps its supplier, and gains the product that the route names. */
function restoreDraft(
  draft: Draft,
  initialInputs: PurchaseInputs,
  isCorrection: boolean,
): PurchaseInputs {
  const inputs = { ...draft, date: draft.date ?? initialInputs.date };
  if (isCorrection) return inputs;
  const keptSupplierId = draft.lines.length > 0 ? draft.supplierId : '';
  const addedLines = differenceBy(initialInputs.lines, draft.lines, ({ product }) => product.id);
  return {
    ...inputs,
    supplierId: keptSupplierId || initialInputs.supplierId || draft.supplierId,
    lines: [...draft.lines, ...addedLines],
  };
}
