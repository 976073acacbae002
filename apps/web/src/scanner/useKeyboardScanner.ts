import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useEffectEvent, useLayoutEffect} from 'react';
import {captureFieldState} from './fieldState';
import {KeystrokeBuffer, MAX_INTERVAL_MS} from './KeystrokeBuffer';
import {WithheldText} from './WithheldText';

type ScanListener = (code: ScannedCode) => void;

interface KeyboardScannerOptions {
  /** For a step where Enter cannot be undone: also drops an Enter that a slow scanner may have sent, and a scanner's second Enter. */
  isEnterGuarded?: boolean;
}

interface Subscription {
  onScan: ScanListener;
  isEnterGuarded(): boolean;
}

const TERMINATOR_KEYS = ['Enter', 'Tab'];
const MODIFIER_KEYS = ['Shift', 'Control'];
const GS1_GROUP_SEPARATOR = '\x1d';

const subscriptions: Subscription[] = [];
const buffer = new KeystrokeBuffer();
const withheldText = new WithheldText();
let restoreField: (() => void) | null = null;
let guardedTerminatorTimeMs = -Infinity;

function getTypedCharacter({
  key,
  ctrlKey,
  metaKey,
  altKey,
}: KeyboardEvent): string | null {
  if (ctrlKey || metaKey || altKey) {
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
    withheldText.releaseText();
    restoreField = captureFieldState(event.target);
  } else if (!restoreField) {
    // Outside a field, a code's "-" or space would run a shortcut or press a button.
    consumeEvent(event);
  }
  if (
    character !== GS1_GROUP_SEPARATOR &&
    withheldText.withholdCharacter(event.target, character)
  ) {
    consumeEvent(event);
  }
  buffer.appendCharacter(character, event.timeStamp);
}

function handleTerminator(event: KeyboardEvent): void {
  const subscription = subscriptions.at(-1);
  const {text, source} = buffer.consumeSequence(event.timeStamp);
  const isRepeated =
    event.timeStamp - guardedTerminatorTimeMs <= MAX_INTERVAL_MS;
  const isDropped =
    subscription?.isEnterGuarded() && (source !== 'typing' || isRepeated);
  guardedTerminatorTimeMs = isDropped ? event.timeStamp : -Infinity;
  if (isDropped || source === 'scanner') {
    consumeEvent(event);
  }
  if (source === 'scanner') {
    withheldText.discardText();
    restoreField?.();
    subscription?.onScan({value: text, symbology: 'unknown'});
  } else {
    withheldText.releaseText();
  }
}

function handleKeyDown(event: KeyboardEvent): void {
  const character = getTypedCharacter(event);
  if (character !== null && !event.repeat) {
    handleCharacter(event, character);
  } else if (TERMINATOR_KEYS.includes(event.key)) {
    handleTerminator(event);
  } else if (!MODIFIER_KEYS.includes(event.key)) {
    withheldText.releaseText();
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
  {isEnterGuarded = false}: KeyboardScannerOptions = {},
): void {
  const reportScan = useEffectEvent(onScan);
  const getIsEnterGuarded = useEffectEvent(() => isEnterGuarded);
  // useEffect runs after the paint, and would miss a scan that starts as the page appears.
  useLayoutEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription: Subscription = {
      onScan: code => reportScan(code),
      isEnterGuarded: () => getIsEnterGuarded(),
    };
    subscriptions.push(subscription);
    window.addEventListener('keydown', handleKeyDown, {capture: true});
    return () => {
      subscriptions.splice(subscriptions.indexOf(subscription), 1);
      if (subscriptions.length === 0) {
        window.removeEventListener('keydown', handleKeyDown, {capture: true});
      }
    };
  }, [isEnabled]);
}
