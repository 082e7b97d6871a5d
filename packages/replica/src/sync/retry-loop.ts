import { delay, noop } from 'es-toolkit';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

export interface RetryLoop {
  /** Ends the current delay, or skips the next one if a step is running. */
  skipDelay(): void;
  /** Also aborts the running step, whose connection may have died while the app was suspended. */
  restartStep(): void;
  stopLoop(): Promise<void>;
}

/** Repeats `runStep`: at once while it returns true, else after a delay that backs off on errors. */
export function startRetryLoop(
  runStep: (signal: AbortSignal) => Promise<boolean>,
  handleError: (error: unknown) => void,
): RetryLoop {
  let isStopped = false;
  let stepController = new AbortController();
  let delayController = new AbortController();

  async function runLoop(): Promise<void> {
    let failureCount = 0;
    while (!isStopped) {
      stepController = new AbortController();
      delayController = new AbortController();
      let delayMs = MAX_RETRY_DELAY_MS;
      try {
        const hasMoreWork = await runStep(stepController.signal);
        failureCount = 0;
        if (hasMoreWork) continue;
      } catch (error) {
        if (!stepController.signal.aborted) handleError(error);
        delayMs = getRetryDelay(failureCount++);
      }
      await delay(delayMs, { signal: delayController.signal }).catch(noop);
    }
  }

  function restartStep(): void {
    stepController.abort();
    delayController.abort();
  }

  const running = runLoop();
  return {
    skipDelay: () => delayController.abort(),
    restartStep,
    stopLoop() {
      isStopped = true;
      restartStep();
      return running;
    },
  };
}

/** The jitter keeps all devices from returning at once after an outage. */
function getRetryDelay(failureCount: number): number {
  return (
    Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 4)
  );
}
