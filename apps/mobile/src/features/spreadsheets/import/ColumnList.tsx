import { IMPORT_FIELDS } from '@books/ledger';
import type { ImportColumn, ImportField, ImportKind, ImportPreview } from '@books/ledger';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { joinDetails } from '@/i18n/formats';
import { ChipChoice, Icon, ListRow, Row, RowCard, Section, Sheet, Text } from '@/ui';
import { getFieldHeading } from '../export/catalog-sheets';
import { useSheetOptions } from '../export/use-sheet-options';
import type { ImportSource } from './use-import-preview';

const MAX_LISTED_ROWS = 8;

interface ColumnListProps {
  kind: ImportKind;
  source: ImportSource;
  preview: ImportPreview;
}

/** Shows how the file was understood, and lets the user choose another sheet or meaning. */
export function ColumnList({ kind, source, preview }: ColumnListProps) {
  const { t } = useLingui();
  const { language } = useSheetOptions();
  const [editedIndex, setEditedIndex] = useState(-1);
  const { sheets, columns } = preview;
  const editedColumn = columns[editedIndex];
  return (
    <>
      <FileCard source={source} preview={preview} />
      {sheets.length > 1 && (
        <Section title={t`Sheet to import`}>
          <ChipChoice
            label={t`Sheet to import`}
            options={sheets.map((label, index) => ({ label, value: String(index) }))}
            value={String(preview.sheetIndex)}
            onChange={(index) => source.selectSheet(Number(index))}
          />
        </Section>
      )}
      <Section title={t`What each column means`}>
        <RowCard>
          {columns.map(({ heading, field, samples }, index) => (
            <ListRow
              key={index}
              title={heading || t`No heading`}
              subtitle={joinDetails(...samples)}
              onPress={source.isBusy ? undefined : () => setEditedIndex(index)}
            >
              <Row gap="none">
                <Text
                  variant={field ? 'strong' : 'body'}
                  tone={field ? 'accent' : 'muted'}
                  align="right"
                >
                  {field ? getFieldHeading(field, language) : t`Not used`}
                </Text>
                <Icon name="menu-down" tone="muted" />
              </Row>
            </ListRow>
          ))}
        </RowCard>
      </Section>
      {editedColumn && (
        <FieldSheet
          kind={kind}
          column={editedColumn}
          onSelect={(field) => source.assignColumn(editedIndex, field)}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </>
  );
}

function FileCard({ source, preview }: Omit<ColumnListProps, 'kind'>) {
  const { t } = useLingui();
  const { headingRow, ignoredRows } = preview;
  const ignoredCount = ignoredRows.length;
  const rowNumbers =
    ignoredRows.slice(0, MAX_LISTED_ROWS).join(', ') + (ignoredCount > MAX_LISTED_ROWS ? '…' : '');
  return (
    <RowCard>
      <ListRow
        icon="file-table-outline"
        title={source.fileName}
        description={joinDetails(
          t`Headings in row ${headingRow}`,
          ignoredCount > 0 &&
            t`Totals and notes skipped in ${plural(ignoredCount, { one: 'row', other: 'rows' })} ${rowNumbers}`,
        )}
        onPress={source.pickFile}
      >
        <Text tone="accent">{t`Change file`}</Text>
      </ListRow>
    </RowCard>
  );
}

interface FieldSheetProps {
  kind: ImportKind;
  column: ImportColumn;
  onSelect: (field: ImportField | null) => unknown;
  onClose: () => void;
}

function FieldSheet({ kind, column, onSelect, onClose }: FieldSheetProps) {
  const { t } = useLingui();
  const { language } = useSheetOptions();
  const heading = column.heading || t`No heading`;
  const title = t`Import “${heading}” as`;
  const fieldOptions = IMPORT_FIELDS[kind].map((value) => ({
    value,
    label: getFieldHeading(value, language),
  }));

  function selectOption(value: ImportField | 'unused') {
    onSelect(value === 'unused' ? null : value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipChoice
        label={title}
        options={[{ value: 'unused', label: t`Not used` }, ...fieldOptions]}
        value={column.field ?? 'unused'}
        onChange={selectOption}
      />
    </Sheet>
  );
}
