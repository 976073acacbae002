import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useEffectEvent, useLayoutEffect} from 'react';
import {captureFieldState} from './captureFieldState';
import {KeystrokeBuffer} from './KeystrokeBuffer';

type ScanListener = (code: ScannedCode) => void;

const TERMINATOR_KEYS = ['Enter', 'Tab'];
const GS1_GROUP_SEPARATOR = '\x1d';

const listeners: ScanListener[] = [];
const buffer = new KeystrokeBuffer();
let restoreField: (() => void) | null = null;

function getTypedCharacter({
  key,
  ctrlKey,
  metaKey,
}: KeyboardEvent): string | null {
  if (ctrlKey || metaKey) {
    return key === ']' ? GS1_GROUP_SEPARATOR : null;
  }
  // Chrome's autofill sends a keydown event without a key.
  return key?.length === 1 ? key : null;
}

function consumeEvent(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}

function handleCharacter(event: KeyboardEvent, character: string): void {
  if (!buffer.isContinuedAt(event.timeStamp)) {
    restoreField = captureFieldState(event.target);
  } else if (!restoreField) {
    // Outside a field, a code's "-" or space would run a shortcut or press a button.
    consumeEvent(event);
  }
  buffer.appendCharacter(character, event.timeStamp);
}

function handleTerminator(event: KeyboardEvent): void {
  const text = buffer.consumeScannedText(event.timeStamp);
  if (text !== null) {
    consumeEvent(event);
    restoreField?.();
    listeners.at(-1)?.({value: text, symbology: 'unknown'});
  }
}

function handleKeyDown(event: KeyboardEvent): void {
  const character = getTypedCharacter(event);
  if (character !== null && !event.repeat) {
    handleCharacter(event, character);
  } else if (TERMINATOR_KEYS.includes(event.key)) {
    handleTerminator(event);
  }
}

/**
 * Reports each code from a USB or Bluetooth keyboard scanner, wherever the focus is.
 * The code is removed from the focused field, and its Enter reaches nothing else.
 * Only the listener that was enabled last is called, so a dialog overrides its page.
 */
export function useKeyboardScanner(
  onScan: ScanListener,
  isEnabled = true,
): void {
  const reportScan = useEffectEvent(onScan);
  // useEffect runs after the paint, and would miss a scan that starts as the page appears.
  useLayoutEffect(() => {
    if (!isEnabled) {
      return;
    }
    const listener: ScanListener = code => reportScan(code);
    listeners.push(listener);
    window.addEventListener('keydown', handleKeyDown, {capture: true});
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      if (listeners.length === 0) {
        window.removeEventListener('keydown', handleKeyDown, {capture: true});
      }
    };
  }, [isEnabled]);
}
