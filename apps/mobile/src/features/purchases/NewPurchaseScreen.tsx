import { getAccessLevel, isJsonEqual } from '@books/ledger';
import { getRestrictedKey } from '@books/replica';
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

async function loadSources(
  database: ShopDatabase,
  { productId, replaces }: Params,
  isCostVisible: boolean,
) {
  return {
    replaced: await getPurchaseView(database, replaces),
    product: await findRecord(database, 'products', productId),
    lastPackCost:
      productId && isCostVisible ? await findLastPackCost(database, productId) : undefined,
  };
}

export function NewPurchaseScreen() {
  const params = useLocalSearchParams<Params>();
  const accessLevel = getAccessLevel(useShop().member);
  const draftKey = getRestrictedKey(accessLevel, `purchaseDraft:${params.replaces ?? 'new'}`);
  // A draft holds stored costs, so revoking viewCost deletes it and remounts an open form.
  return <PurchaseDraft key={draftKey} {...params} draftKey={draftKey} />;
}

function PurchaseDraft({
  supplierId,
  productId,
  replaces,
  draftKey,
}: Params & { draftKey: string }) {
  const { isCostVisible } = useVisibility();
  const { draft, updateDraft } = useDraft<{ inputs?: Draft }>(draftKey, () => ({}));
  const sources = useShopQuery(loadSources, { productId, replaces }, isCostVisible);
  const { defaultDate } = useDocumentDate(sources?.replaced?.document);
  if (!draft || !sources) return null;
  const { replaced, product, lastPackCost } = sources;
  if (replaces && !replaced) return <NotFoundScreen />;

  const initialInputs = createPurchaseInputs(replaced, defaultDate);
  if (supplierId) initialInputs.supplierId = supplierId;
  if (product) initialInputs.lines.push(createLineInputs(product, {}, lastPackCost));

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
