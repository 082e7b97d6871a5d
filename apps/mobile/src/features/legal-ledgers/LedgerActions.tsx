import { readLedgerPages } from '@books/replica/queries/legal-ledgers';
import type { LedgerFilter } from '@books/replica/queries/legal-ledgers';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { useMemberName } from '../documents/use-member-name';
import { formatDateRange } from '../periods/format-period';
import { getKindName } from '../products/product-kinds';
import { createPagedWorksheet } from '../spreadsheets/worksheet';
import { listLedgerColumns } from './ledger-columns';
import type { LedgerSelection } from './LedgerSelector';
import { WorksheetActions } from './WorksheetActions';

export const LEDGER_DISCLAIMER = msg`The shop's own record. It does not replace any filing that your local authority requires.`;

interface LedgerActionsProps extends LedgerSelection {
  filter: LedgerFilter;
  rowCount: number;
}

/** Prints or exports every row of the selected ledger. */
export function LedgerActions({ side, kind, period, filter, rowCount }: LedgerActionsProps) {
  const { t } = useLingui();
  const { shop, replica, hasPermission } = useShop();
  const getMemberName = useMemberName();
  const kindName = getKindName(kind);
  const title = side === 'sales' ? t`${kindName} sales ledger` : t`${kindName} purchase ledger`;
  const dates = formatDateRange(period);

  const createSheet = () =>
    createPagedWorksheet({
      name: title,
      titleLines: [
        title,
        joinDetails(shop.name, shop.address, shop.phone, dates),
        t(LEDGER_DISCLAIMER),
      ],
      pages: readLedgerPages(replica.database, filter),
      columns: listLedgerColumns({
        side,
        kind,
        getMemberName,
        utcOffsetMinutes: shop.utcOffsetMinutes,
        isOwner: hasPermission('owner'),
      }),
    });

  return (
    <WorksheetActions
      fileName={`${title} ${dates}`}
      rowCount={rowCount}
      createSheet={createSheet}
    />
  );
}
