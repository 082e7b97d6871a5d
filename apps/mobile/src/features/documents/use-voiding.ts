import { getVoidChangeType } from '@books/ledger';
import type { DocumentCollection, DocumentHeader } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { describeRefusal } from '@/i18n/refusal-messages';
import { useSaveChanges } from '@/shop';
import { confirmAction } from '@/ui';
import { getCorrectionHref } from './document-links';

/** Voids `document` after asking, or opens the form that corrects it. */
export function useVoiding(collection: DocumentCollection, document: DocumentHeader) {
  const { t } = useLingui();
  const { saveChanges, error, setError } = useSaveChanges();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => setError(undefined)),
    [navigation, setError],
  );
  const voidType = getVoidChangeType(collection);

  // The ledger would refuse only at the end, after a whole correction had been typed.
  const returnsRefusal = document.returnIds?.length
    ? describeRefusal({ code: 'document_has_returns' })
    : undefined;

  function correctDocument() {
    setError(returnsRefusal);
    if (!returnsRefusal) router.push(getCorrectionHref(collection, document.id));
  }

  async function voidDocument() {
    setError(returnsRefusal);
    if (returnsRefusal) return;
    const isConfirmed = await confirmAction({
      title: t`Void this document?`,
      message: t`Stock, balances and profit go back to how they would be without it. This cannot be undone.`,
      confirmLabel: t`Void it`,
      isDestructive: true,
    });
    if (isConfirmed) await saveChanges([{ type: voidType, data: { id: document.id } }]);
  }

  return { hasReturns: Boolean(returnsRefusal), error, correctDocument, voidDocument };
}
