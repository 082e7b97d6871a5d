import { getShopDate } from '@books/ledger';
import { getReceipt } from '@books/replica/queries/receipts';
import type { Receipt } from '@books/replica/queries/receipts';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useShop, useShopQueryResult, useSyncStore } from '@/shop';
import { Button, goBack, Row, Screen } from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { useMemberName } from '../documents/use-member-name';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { SlipPreview } from '../printing/SlipPreview';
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

function ReceiptContent({ receipt, memberName }: { receipt: Receipt; memberName: string }) {
  const { t } = useLingui();
  const { collection, id, status, receiptNumber = '' } = receipt.document;
  const slip = buildReceiptSlip(receipt, useShop().shop, memberName);
  const isSale = collection === 'sales';
  return (
    <Screen
      title={t`Receipt`}
      headerActions={
        <Button
          variant="plain"
          label={t`Document details`}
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
      {status === 'posted' && <ReceiptSummary receipt={receipt} />}
      <SlipPreview
        slip={slip}
        fileName={`${slip.title} ${receiptNumber}`.trim()}
        paperPreference="receiptPaper"
      />
    </Screen>
  );
}
