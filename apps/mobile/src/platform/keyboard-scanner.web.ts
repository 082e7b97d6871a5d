// A keyboard-type scanner types its code into whatever has the focus, and then presses Enter.

import type { SubscribeToKeyboardScanner } from './keyboard-scanner-types';

const MIN_CODE_LENGTH = 6;
/** A longer pause between two keys starts a new sequence. */
const SEQUENCE_TIMEOUT_MS = 250;
/** A person cannot keep up this average, and a scanner does. */
const MAX_KEY_INTERVAL_MS = 50;

interface KeySequence {
  text: string;
  startedAt: number;
  lastKeyAt: number;
  /** The field that received the keys, and its value before them. */
  field?: HTMLInputElement | HTMLTextAreaElement;
  initialValue: string;
}

export const subscribeToKeyboardScanner: SubscribeToKeyboardScanner = ({
  isInSheet,
  isFocused,
  onScan,
}) => {
  let sequence: KeySequence | undefined;

  function handleKeyDown(event: KeyboardEvent): void {
    const isSheetOpen = document.querySelector('[aria-modal=true]') !== null;
    if (!isFocused() || isSheetOpen !== isInSheet || event.repeat) return;
    if (sequence && event.timeStamp - sequence.lastKeyAt > SEQUENCE_TIMEOUT_MS)
      sequence = undefined;

    if (event.key.length === 1) {
      sequence ??= startSequence(event);
      sequence.text += event.key;
      sequence.lastKeyAt = event.timeStamp;
    } else if (event.key === 'Enter') {
      if (sequence && isScannerSequence(sequence)) {
        // The scanner's Enter must not press the focused button.
        event.preventDefault();
        event.stopImmediatePropagation();
        restoreField(sequence);
        onScan(sequence.text);
      }
      sequence = undefined;
    }
  }

  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
};

function startSequence({ target, timeStamp }: KeyboardEvent): KeySequence {
  const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  const field = isField ? target : undefined;
  return {
    text: '',
    startedAt: timeStamp,
    lastKeyAt: timeStamp,
    field,
    initialValue: field?.value ?? '',
  };
}

function isScannerSequence({ text, startedAt, lastKeyAt }: KeySequence): boolean {
  return (
    text.length >= MIN_CODE_LENGTH && lastKeyAt - startedAt <= text.length * MAX_KEY_INTERVAL_MS
  );
}

/** Takes the code out of the field, so that it does not become a quantity or an amount. */
function restoreField({ field, initialValue }: KeySequence): void {
  field?.setRangeText(initialValue, 0, field.value.length, 'end');
  field?.dispatchEvent(new Event('input', { bubbles: true }));
}
