import { getDocumentPermissions } from '@books/ledger';
import type { DocumentCollection, DocumentHeader, Visible } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDateTime } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Button, Card, DetailRow, ListRow, Notice, RowCard, Screen } from '@/ui';
import type { ScreenProps } from '@/ui';
import { getDocumentHref, getDocumentName } from './document-links';
import { useMemberName } from './use-member-name';
import { useVoiding } from './use-voiding';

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
  const { replaces } = document;
  const { hasReturns, error, correctDocument, voidDocument } = useVoiding(collection, document);
  const { canVoid, canCorrect } = getDocumentPermissions(useShop().member, collection, document);
  const isEditable = !isLocked && document.status === 'posted';

  return (
    <Screen
      title={getDocumentName(collection)}
      {...props}
      footer={
        error ? (
          <>
            <Notice message={error}>
              {collection === 'purchases' && !hasReturns && (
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
