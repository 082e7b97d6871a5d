import { noop } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useShop } from './shop-context';

/**
 * State that survives a restart, stored under the setting `key`. `draft` is undefined while loading.
 * Pass `{ [key]: undefined }` to `saveChanges` to remove it in the transaction that saves it.
 */
export function useDraft<Draft>(key: string, createDraft: () => Draft) {
  const { database } = useShop().replica;
  const [emptyDraft] = useState(createDraft);
  const [draft, setDraft] = useState<Draft>();
  const [readError, setReadError] = useState<unknown>();
  const latestDraft = useRef(emptyDraft);

  useEffect(() => {
    database.getLatestSetting<Draft>(key).then((stored = emptyDraft) => {
      latestDraft.current = stored;
      setDraft(stored);
    }, setReadError);
  }, [database, key, emptyDraft]);

  function updateDraft(update: (current: Draft) => Draft): void {
    latestDraft.current = update(latestDraft.current);
    setDraft(latestDraft.current);
    // If storage fails, the draft stays on screen, and saving it reports the failure.
    database.putSetting(key, latestDraft.current).catch(noop);
  }

  // As with a failed query, the route's error boundary shows the failure and offers a retry.
  if (readError) throw readError;
  return { draft, updateDraft };
}
