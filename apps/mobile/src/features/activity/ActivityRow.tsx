import { getShopDate, getShopTimeOfDay } from '@books/ledger';
import type { Activity } from '@books/replica/queries/activities';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Badge, ListRow, Money, Text } from '@/ui';
import { getDocumentHref, getDocumentName } from '../documents/document-links';
import { describeContents } from '../reports/document-text';
import { ACTIVITY_KINDS } from './activity-kinds';

interface ActivityRowProps {
  activity: Activity;
  memberName: string;
  /** The activity's amount, if the screen may show it. */
  amount: number | undefined;
}

export function ActivityRow({ activity, memberName, amount }: ActivityRowProps) {
  const { t } = useLingui();
  const { utcOffsetMinutes } = useShop().shop;
  const { kind, collection, documentId, createdAt, summary } = activity;
  const { label, tone } = ACTIVITY_KINDS[kind];
  const date = summary && getShopDate(summary.at, utcOffsetMinutes);
  return (
    <ListRow
      title={memberName}
      badges={<Badge tone={tone} label={t(label)} />}
      subtitle={joinDetails(getDocumentName(collection), summary?.partyName)}
      description={kind === 'backdating' && date ? t`Dated ${date}` : describeContents(summary)}
      onPress={() => router.push(getDocumentHref(collection, documentId))}
    >
      {amount !== undefined && <Money fen={amount} />}
      <Text variant="detail" tone="muted">
        {getShopTimeOfDay(createdAt, utcOffsetMinutes)}
      </Text>
    </ListRow>
  );
}
