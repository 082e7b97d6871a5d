import { getDocumentPermissions, getVoidChangeType } from '@books/ledger';
import type { DocumentCollection, DocumentHeader, Visible } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { formatDateTime } from '@/i18n/formats';
import { describeRefusal } from '@/i18n/refusal-messages';
import { useSaveChanges, useShop } from '@/shop';
import { Button, Card, confirmAction, DetailRow, ListRow, Notice, RowCard, Screen } from '@/ui';
import type { ScreenProps } from '@/ui';
import { getCorrectionHref, getDocumentHref, getDocumentName } from './document-links';
import { useMemberName } from './use-member-name';

interface DocumentProps {
  collection: DocumentCollection;
  document: Visible<DocumentCollection>;
}

interface DocumentScreenProps
  extends DocumentProps, Partial<Pick<ScreenProps, 'title' | 'footer' | 'headerActions'>> {
  /** ListRows shown before Correct and Void. */
  actions?: ReactNode;
  /** Hides Correct and Void. */
  isLocked?: boolean;
  children: ReactNode;
}

/** The frame of every document's detail: who recorded it and when, and Correct and Void. */
export function DocumentScreen({
  collection,
  document,
  actions,
  isLocked,
  children,
  ...props
}: DocumentScreenProps) {
  const { t } = useLingui();
  const { saveChanges, error, setError } = useSaveChanges();
  useFocusEffect(useCallback(() => setError(undefined), [setError]));
  const { replaces } = document;
  const voidType = getVoidChangeType(collection);
  const { canVoid, canCorrect } = getDocumentPermissions(useShop().member, collection, document);
  const isEditable = !isLocked && document.status === 'posted';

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

  return (
    <Screen
      title={getDocumentName(collection)}
      {...props}
      footer={
        error ? (
          <>
            <Notice message={error}>
              {collection === 'purchases' && !returnsRefusal && (
                <Button variant="plain" label={t`Correct it instead`} onPress={correctDocument} />
              )}
            </Notice>
            {props.footer}
          </>
        ) : (
          props.footer
        )
      }
    >
      <VoidNotice collection={collection} document={document} />
      {children}
      <DocumentFacts document={document} />
      <RowCard>
        {actions}
        {replaces !== undefined && (
          <ListRow
            icon="history"
            title={t`See it before the correction`}
            onPress={() => router.push(getDocumentHref(collection, replaces))}
          />
        )}
        {isEditable && canCorrect && (
          <ListRow icon="pencil-outline" title={t`Correct`} onPress={correctDocument} />
        )}
        {isEditable && canVoid && (
          <ListRow icon="cancel" tone="danger" title={t`Void`} onPress={voidDocument} />
        )}
      </RowCard>
    </Screen>
  );
}

function VoidNotice({ collection, document: { status, replacedBy } }: DocumentProps) {
  const { t } = useLingui();
  return (
    <Notice
      tone="debt"
      message={status === 'void' && t`This document is void and does not count in the books.`}
    >
      {replacedBy ? (
        <Button
          variant="plain"
          label={t`Open the corrected document`}
          onPress={() => router.replace(getDocumentHref(collection, replacedBy))}
        />
      ) : null}
    </Notice>
  );
}

function DocumentFacts({ document }: { document: DocumentHeader }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const getMemberName = useMemberName();
  const time = formatDateTime(document.at, shop);
  const recordedTime = formatDateTime(document.createdAt, shop);
  return (
    <Card>
      {document.receiptNumber ? (
        <DetailRow label={t`Receipt no.`}>{document.receiptNumber}</DetailRow>
      ) : null}
      <DetailRow label={t`Time`}>{time}</DetailRow>
      {recordedTime !== time && <DetailRow label={t`Recorded at`}>{recordedTime}</DetailRow>}
      <DetailRow label={t`Recorded by`}>{getMemberName(document.createdBy)}</DetailRow>
      {document.voidedBy ? (
        <DetailRow label={t`Voided by`}>{getMemberName(document.voidedBy)}</DetailRow>
      ) : null}
      {document.note ? <DetailRow label={t`Note`}>{document.note}</DetailRow> : null}
    </Card>
  );
}
