import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { DialogHost } from './dialogs';
import { ToastHost } from './toasts';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Shows dialogs and toasts. On a phone a modal covers everything outside it, and iOS presents a
 * modal only from the topmost one. So each modal has a host, and the newest host is the active one.
 */
export function OverlayHost() {
  const hostId = useId();
  const isActive = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!isActive) return null;
  return (
    <>
      <DialogHost />
      <ToastHost />
    </>
  );
}
