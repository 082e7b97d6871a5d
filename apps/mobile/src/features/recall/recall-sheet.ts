import { getShopDate } from '@books/ledger';
import type { Visible } from '@books/ledger';
import type { Lot, Recall, RecallRow } from '@books/replica/queries/recall';
import { t } from '@lingui/core/macro';
import { joinDetails } from '@/i18n/formats';
import { listBuyerColumns, listQuantityColumns } from '../legal-ledgers/ledger-columns';
import { createColumn, createWorksheet } from '../spreadsheets/worksheet';
import type { Worksheet } from '../spreadsheets/worksheet';

export function describeLot({ product, batch }: Lot): string {
  return joinDetails(product.name, product.spec, batch.lot);
}

export function createRecallSheet(recall: Recall, shop: Visible<'shops'>): Worksheet {
  const title = t`Recall list`;
  return createWorksheet<RecallRow>({
    name: title,
    titleLines: [title, joinDetails(shop.name, describeLot(recall), recall.product.manufacturer)],
    rows: recall.rows,
    columns: [
      ...listBuyerColumns(),
      ...listQuantityColumns(),
      createColumn(t`Last bought on`, 'date', ({ latestSale }) =>
        getShopDate(latestSale.at, shop.utcOffsetMinutes),
      ),
    ],
  });
}
