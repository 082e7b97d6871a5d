import { getShopDate } from '@books/ledger';
import { getReceipt } from '@books/replica/queries/receipts';
import type { Receipt } from '@books/replica/queries/receipts';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useShop, useShopQueryResult, useSyncStore } from '@/shop';
import { Button, Column, goBack, Row, Screen, useIsWide } from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { useMemberName } from '../documents/use-member-name';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { SlipActions } from '../printing/SlipActions';
import { SlipView } from '../printing/SlipView';
import type { SlipElement } from '../printing/SlipView';
import { AnotherSaleButton } from '../sales/AnotherSaleButton';
import { buildReceiptSlip } from './receipt-slip';
import { ReceiptSummary } from './ReceiptSummary';

export function ReceiptScreen() {
  const { collection, id } = useLocalSearchParams<{ collection: string; id: string }>();
  const { shop, getToday } = useShop();
  const isDownloading = useSyncStore((state) => state.download !== undefined);
  const result = useShopQueryResult(getReceipt, collection, id);
  const getMemberName = useMemberName();
  const receipt = result?.value;
  if (!receipt) return result && <NotFoundScreen />;

  // History downloads newest first, so entries that follow an older document can still be missing.
  const isToday = getShopDate(receipt.document.at, shop.utcOffsetMinutes) === getToday();
  const balanceAfter = isDownloading && !isToday ? undefined : receipt.balanceAfter;
  return (
    <ReceiptContent
      receipt={{ ...receipt, balanceAfter }}
      memberName={getMemberName(receipt.document.createdBy)}
    />
  );
}

interface ReceiptProps {
  receipt: Receipt;
  memberName: string;
}

function ReceiptContent({ receipt, memberName }: ReceiptProps) {
  const { t } = useLingui();
  const { collection, id } = receipt.document;
  const isSale = collection === 'sales';
  return (
    <Screen
      title={t`Receipt`}
      headerActions={
        <Button
          variant="plain"
          label={t({ message: 'Details', context: 'document' })}
          // The receipt closes, or it would remain under a correction of its document.
          onPress={() => router.dismissTo(getDocumentHref(collection, id))}
        />
      }
      footer={
        <Row>
          <Button
            fill
            variant={isSale ? 'secondary' : 'primary'}
            label={t`Done`}
            onPress={goBack}
          />
          {isSale && <AnotherSaleButton />}
        </Row>
      }
    >
      <ReceiptBody receipt={receipt} memberName={memberName} />
    </Screen>
  );
}

function ReceiptBody({ receipt, memberName }: ReceiptProps) {
  const isWide = useIsWide();
  const slipRef = useRef<SlipElement>(null);
  const { status, receiptNumber = '' } = receipt.document;
  const slip = buildReceiptSlip(receipt, useShop().shop, memberName);
  const controls = (
    <>
      {status === 'posted' && <ReceiptSummary receipt={receipt} />}
      <SlipActions
        slip={slip}
        slipRef={slipRef}
        fileName={`${slip.title} ${receiptNumber}`.trim()}
        paperPreference="receiptPaper"
      />
    </>
  );
  const preview = <SlipView ref={slipRef} slip={slip} />;
  return isWide ? (
    <Row gap="lg" align="flex-start">
      <Column fill>{controls}</Column>
      <Column fill>{preview}</Column>
    </Row>
  ) : (
    <>
      {controls}
      {preview}
    </>
  );
}
