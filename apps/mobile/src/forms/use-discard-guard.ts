import { t } from '@lingui/core/macro';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirmAction } from '@/ui';

/** Resolves to whether the user agrees to lose their unsaved input. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t`Leave without saving?`,
    message: t`What you entered will be lost.`,
    confirmLabel: t`Leave`,
    isDestructive: true,
  });
}

/** Asks before a screen with unsaved input is left. Returns a function that lifts the guard. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  confirmLeave = confirmDiscard,
): () => void {
  const [isLifted, setIsLifted] = useState(false);
  const disablePrevention = usePreventRemove(hasUnsavedInput && !isLifted, async ({ repeat }) => {
    if (!(await confirmLeave())) return;
    setIsLifted(true);
    repeat();
  });
  return () => {
    setIsLifted(true);
    disablePrevention();
  };
}
