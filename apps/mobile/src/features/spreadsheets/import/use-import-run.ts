import { t } from '@lingui/core/macro';
import { chunk, delay } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useSingleFlight } from '@/forms';
import { getCurrentTime, useSaveChanges, useShop, useSyncStore } from '@/shop';
import { buildRowChanges } from './import-changes';
import type { ImportScope, PlannedRow } from './plan-import';

const ROWS_PER_SAVE = 100;
/** Every pull posts the waiting changes again, so a long queue would slow its own upload. */
const MAX_WAITING_CHANGES = 500;
const POLL_INTERVAL_MS = 50;

export interface ImportProgress {
  savedCount: number;
  rowCount: number;
}

function isUploadBehind(): boolean {
  const { connection, waitingCount } = useSyncStore.getState();
  return connection === 'online' && waitingCount > MAX_WAITING_CHANGES;
}

/** Saves rows in small transactions. Leaving the screen stops it, and importing again resumes it. */
export function useImportRun(scope: ImportScope) {
  const { utcOffsetMinutes } = useShop().shop;
  const { saveChanges, error } = useSaveChanges();
  const [progress, setProgress] = useState<ImportProgress>();
  const isStopped = useRef(false);
  const stopImport = () => void (isStopped.current = true);
  useEffect(() => stopImport, []);

  const startImport = useSingleFlight(async (rows: PlannedRow[]) => {
    const context = {
      ...scope,
      utcOffsetMinutes,
      now: getCurrentTime(),
      defaultUnit: t`piece`,
      note: t`Imported from a spreadsheet`,
    };
    let savedCount = 0;
    isStopped.current = false;
    setProgress({ savedCount, rowCount: rows.length });
    for (const batch of chunk(rows, ROWS_PER_SAVE)) {
      while (isUploadBehind() && !isStopped.current) await delay(POLL_INTERVAL_MS);
      const changes = batch.flatMap((row) => buildRowChanges(row, context));
      if (isStopped.current || !(await saveChanges(changes))) return setProgress(undefined);
      savedCount += batch.length;
      setProgress({ savedCount, rowCount: rows.length });
    }
  });

  return { progress, error, startImport, stopImport };
}
