import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { requestCode } from '@/account/actions';
import { useRequest } from '@/forms';
import { Button, Notice, Text } from '@/ui';

const SECOND_MS = 1000;
/** A number gets only a few codes an hour, and each one invalidates a code that is still on its way. */
const RESEND_DELAY_SECONDS = 60;

export function ResendButton({ contact, onSent }: { contact: string; onSent: () => void }) {
  const { t } = useLingui();
  const { runRequest, isBusy, error } = useRequest();
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode(): Promise<void> {
    await requestCode(contact);
    restartCountdown();
    onSent();
  }

  if (secondsLeft > 0)
    return <Text tone="muted" align="center">{t`Send again in ${secondsLeft} s`}</Text>;
  return (
    <>
      <Notice message={error} />
      <Button
        variant="plain"
        label={t`Get a new code`}
        isBusy={isBusy}
        onPress={() => runRequest(resendCode)}
      />
    </>
  );
}

/** Counts by the clock, because timers pause while the user reads the code in another app. */
function useCountdown(durationSeconds: number) {
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);
  const isRunning = secondsLeft > 0;
  useEffect(() => {
    if (!isRunning) return;
    const endTime = Date.now() + durationSeconds * SECOND_MS;
    const updateSecondsLeft = () => setSecondsLeft(Math.round((endTime - Date.now()) / SECOND_MS));
    const timer = setInterval(updateSecondsLeft, SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning, durationSeconds]);
  return { secondsLeft, restartCountdown: () => setSecondsLeft(durationSeconds) };
}
