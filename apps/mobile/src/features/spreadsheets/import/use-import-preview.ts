import { IMPORT_LIMITS, MINUTE_MS } from '@books/ledger';
import type { ImportField, ImportKind, ImportPreview } from '@books/ledger';
import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { getApiClient } from '@/account/api';
import { useAsyncAction } from '@/forms';
import { readPickedFile } from '@/platform/files';
import { useShop } from '@/shop';
import { describeFileError, getFileTooLargeMessage } from './problem-messages';

/** Enough to upload the largest file over a weak mobile connection. */
const TIMEOUT_MS = 5 * MINUTE_MS;

interface PickedFile {
  name: string;
  bytes: ArrayBuffer;
}

export type ImportSource = ReturnType<typeof useImportPreview>;

/** Picks a file and has the server read it, again after each choice of sheet or column. */
export function useImportPreview(kind: ImportKind) {
  const { shop } = useShop();
  const [loaded, setLoaded] = useState<{ file: PickedFile; preview: ImportPreview }>();
  const { runAction, isBusy, error, setError } = useAsyncAction(describeFileError);

  const loadPreview = (file: PickedFile, query: string) =>
    runAction(async () => {
      const path = `/shops/${shop.id}/imports/${kind}${query}`;
      const request = { path, body: file.bytes, timeoutMs: TIMEOUT_MS };
      setLoaded({ file, preview: await getApiClient().sendRequest<ImportPreview>(request) });
    });

  async function loadAsset(asset: DocumentPickerAsset | undefined) {
    if (!asset) return;
    if ((asset.size ?? 0) > IMPORT_LIMITS.fileBytes) setError(getFileTooLargeMessage());
    else await loadPreview({ name: asset.name, bytes: await readPickedFile(asset) }, '');
  }

  /** Any type can be picked, because chat apps and old programs label spreadsheets wrongly. */
  function pickFile(): Promise<void> {
    return getDocumentAsync({ base64: false })
      .then(({ assets }) => loadAsset(assets?.[0]))
      .catch((cause: unknown) => setError(describeFileError(cause)));
  }

  async function selectSheet(sheetIndex: number) {
    if (loaded) await loadPreview(loaded.file, `?sheet=${sheetIndex}`);
  }

  /** Gives `field` to one column, and takes it from any other. */
  async function assignColumn(columnIndex: number, field: ImportField | null) {
    if (!loaded) return;
    const { columns, sheetIndex } = loaded.preview;
    const fields = columns.map((column) => (column.field === field ? null : column.field));
    fields[columnIndex] = field;
    await loadPreview(loaded.file, `?sheet=${sheetIndex}&columns=${fields.join(',')}`);
  }

  return {
    fileName: loaded?.file.name ?? '',
    preview: loaded?.preview,
    isBusy,
    error,
    pickFile,
    selectSheet,
    assignColumn,
  };
}
