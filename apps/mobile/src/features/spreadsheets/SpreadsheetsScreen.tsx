import { IMPORT_KINDS, IMPORT_REQUIREMENTS } from '@books/ledger';
import type { ImportKind } from '@books/ledger';
import { listCatalog } from '@books/replica/queries/pages';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop } from '@/shop';
import {
  Button,
  Card,
  Icon,
  ListRow,
  Monogram,
  Notice,
  RowCard,
  Screen,
  Section,
  Text,
} from '@/ui';
import { DownloadNotice, useIsHistoryComplete } from '../sync/DownloadNotice';
import { exportWorkbook } from './export-workbook';
import { createCatalogSheet } from './export/catalog-sheets';
import { listShopSheets } from './export/shop-workbook';
import { useSheetOptions } from './export/use-sheet-options';
import { KIND_LABELS } from './import-kinds';
import { useExport } from './use-export';

export function SpreadsheetsScreen() {
  const { t } = useLingui();
  const { shop, replica, hasPermission, getToday } = useShop();
  const { database } = replica;
  const options = useSheetOptions();
  const isHistoryComplete = useIsHistoryComplete();
  const { runExport, isBusy, error } = useExport();
  const importKinds = IMPORT_KINDS.filter((kind) => hasPermission(IMPORT_REQUIREMENTS[kind]));
  const exportKinds = IMPORT_KINDS.filter(
    (kind) => kind !== 'suppliers' || hasPermission('purchase'),
  );

  async function exportShop() {
    const sheets = await listShopSheets({ shop, database, hasPermission }, options);
    await exportWorkbook(`${shop.name} ${getToday()}`, sheets);
  }

  async function exportCatalog(kind: ImportKind) {
    const sheet = createCatalogSheet(kind, await listCatalog(database, kind), options);
    await exportWorkbook(`${sheet.name} ${getToday()}`, [sheet]);
  }

  return (
    <Screen title={t`Import and export`} footer={error && <Notice message={error} />}>
      {importKinds.length > 0 && (
        <Section title={t`From a spreadsheet`}>
          <RowCard>
            {importKinds.map((kind) => (
              <ListRow
                key={kind}
                leading={<Monogram icon={KIND_LABELS[kind].icon} />}
                title={t(KIND_LABELS[kind].importTitle)}
                subtitle={t(KIND_LABELS[kind].contents)}
                onPress={() => router.push(`/spreadsheets/${kind}`)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      <Section title={t`To a spreadsheet`}>
        <DownloadNotice />
        <Card>
          <Text tone="muted">{t`All the books you can see, in one Excel file. It works offline, and takes a few minutes in a large shop.`}</Text>
          <Button
            icon="file-excel-outline"
            label={t`Export the whole shop`}
            isBusy={isBusy}
            isDisabled={!isHistoryComplete}
            onPress={() => runExport(exportShop)}
          />
        </Card>
        <RowCard>
          {exportKinds.map((kind) => (
            <ListRow
              key={kind}
              icon={KIND_LABELS[kind].icon}
              title={t(KIND_LABELS[kind].exportTitle)}
              onPress={() => runExport(() => exportCatalog(kind))}
            >
              <Icon name="tray-arrow-down" tone="muted" />
            </ListRow>
          ))}
        </RowCard>
      </Section>
    </Screen>
  );
}
