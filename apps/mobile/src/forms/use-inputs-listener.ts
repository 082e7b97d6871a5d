import { useEffect, useEffectEvent } from 'react';

/** Calls `listener` with a copy of a form's watched `inputs` whenever their content changes. */
export function useInputsListener<Inputs>(
  inputs: Inputs,
  listener: (inputs: Inputs) => void,
): void {
  // react-hook-form mutates nested values in place, so their identity does not show a change.
  const json = JSON.stringify(inputs);
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    notifyListener(JSON.parse(json) as Inputs);
  }, [json]);
}
