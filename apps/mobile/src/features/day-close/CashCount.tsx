import type { DayCloseRow } from '@books/replica/queries/day-close';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { optionalMoneyInput, parseInput } from '@/forms';
import { useDraft } from '@/shop';
import { Button, Card, Notice, Row, Sheet, Text, TextField } from '@/ui';
import { MoneyRow } from '../documents/MoneyRow';
import { sumMoney } from './day-close';

/** Compares the cash in the drawer with the cash in `rows`. It posts nothing. */
export function CashCount({ rows }: { rows: DayCloseRow[] }) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const netCash = sumMoney(rows.filter(({ tender }) => tender === 'cash')).net;
  return (
    <>
      <Button
        variant="secondary"
        icon="cash"
        label={t`Count the cash`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CashCountSheet netCash={netCash} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CashCountSheet({ netCash, onClose }: { netCash: number; onClose: () => void }) {
  const { t } = useLingui();
  // Most shops leave the same change in the drawer every night, so the device remembers it.
  const { draft: openingText, updateDraft } = useDraft('openingCash', () => '');
  const [countedText, setCountedText] = useState('');
  if (openingText === undefined) return null;

  const opening = parseInput(optionalMoneyInput, openingText);
  const counted = parseInput(optionalMoneyInput, countedText);
  const expectedCash = (opening.value ?? 0) + netCash;
  return (
    <Sheet title={t`Count the cash`} onClose={onClose}>
      <Row align="flex-start">
        <TextField
          fill
          kind="money"
          label={t`Cash at opening`}
          value={openingText}
          error={opening.error}
          onChangeText={(text) => updateDraft(() => text)}
        />
        <TextField
          fill
          autoFocus
          kind="money"
          label={t`Cash now`}
          value={countedText}
          error={counted.error}
          onChangeText={setCountedText}
        />
      </Row>
      {!opening.error && (
        <Card>
          <MoneyRow label={t`Net cash received`} fen={netCash} isSigned />
          <MoneyRow label={t`Expected cash`} fen={expectedCash} />
          {counted.value !== undefined && <CashDifference fen={counted.value - expectedCash} />}
        </Card>
      )}
      <Text
        variant="detail"
        tone="muted"
      >{t`This only checks the drawer. The books do not change.`}</Text>
    </Sheet>
  );
}

function CashDifference({ fen }: { fen: number }) {
  const { t } = useLingui();
  if (fen === 0) return <Notice tone="accent" message={t`The cash agrees with the books.`} />;
  return (
    <MoneyRow
      label={fen > 0 ? t`Cash over` : t`Cash short`}
      fen={Math.abs(fen)}
      variant="title"
      tone="debt"
    />
  );
}
