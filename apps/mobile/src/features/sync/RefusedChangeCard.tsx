import { formatMoney } from '@books/ledger';
import type { RefusalCode } from '@books/ledger';
import { getChangeSummary } from '@books/replica/queries/changes';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { formatDateTime, formatLineQuantity, joinDetails } from '@/i18n/formats';
import { describeRefusal } from '@/i18n/refusal-messages';
import { useShop, useShopQuery } from '@/shop';
import { Card, Column, DetailRow, Money, Notice, Row, Text } from '@/ui';
import { getChangeName } from './change-names';

interface RefusedChangeCardProps {
  change: { type: string; data: object; createdAt: number };
  code: RefusalCode;
  authorName?: string;
  /** The buttons. */
  children: ReactNode;
}

/** Shows a change that is not in the books, with enough detail to enter it again. */
export function RefusedChangeCard({ change, code, authorName, children }: RefusedChangeCardProps) {
  const { t } = useLingui();
  const { shop } = useShop();
  const summary = useShopQuery(getChangeSummary, change);
  return (
    <Card>
      <Column gap="none">
        <Text variant="heading">{joinDetails(getChangeName(change.type), summary?.name)}</Text>
        <Text variant="detail" tone="muted">
          {joinDetails(formatDateTime(change.createdAt, shop), authorName, summary?.receiptNumber)}
        </Text>
      </Column>
      {summary?.lines.map(({ product, price, ...line }, index) => (
        <DetailRow key={index} label={product?.name ?? t`Unknown product`}>
          {formatLineQuantity(line, product) +
            (price === undefined ? '' : ` × ${formatMoney(price)}`)}
        </DetailRow>
      ))}
      {summary?.packPrice !== undefined && (
        <DetailRow label={t`Price`}>
          <Money fen={summary.packPrice} />
        </DetailRow>
      )}
      {summary?.money !== undefined && (
        <DetailRow label={t`Money paid`}>
          <Money fen={summary.money} />
        </DetailRow>
      )}
      <Notice tone="debt" message={describeRefusal({ code })} />
      <Row>{children}</Row>
    </Card>
  );
}
