import {useLayoutEffect} from 'react';
import {useStableCallback} from './useStableCallback';

/** Keys are `KeyboardEvent.key` values with optional modifiers: "F2", "Ctrl+Enter", "Alt+H". */
type Shortcuts = Record<string, (() => unknown) | undefined>;

function getShortcutName({
  key,
  code,
  ctrlKey,
  metaKey,
  altKey,
  shiftKey,
}: KeyboardEvent): string {
  const hasCommandModifier = ctrlKey || metaKey || altKey;
  // Option on macOS and Indic layouts change `key`, so a combination uses the physical key.
  const physicalKey = hasCommandModifier
    ? /^(?:Key|Digit)(.)$/.exec(code)?.[1]
    : undefined;
  return [
    (ctrlKey || metaKey) && 'Ctrl',
    altKey && 'Alt',
    shiftKey && key.length > 1 && 'Shift',
    physicalKey ?? key,
  ]
    .filter(Boolean)
    .join('+');
}

/** Binds keys wherever the focus is. "page" keys pause while a dialog is open, "dialog" keys while a second one covers it. */
export function useShortcuts(
  shortcuts: Shortcuts,
  scope: 'page' | 'dialog' = 'page',
): void {
  const findAction = useStableCallback(
    (event: KeyboardEvent) => shortcuts[getShortcutName(event)],
  );

  // useEffect runs after the paint, and would miss a key pressed as the page appears.
  useLayoutEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const action = findAction(event);
      if (!action || event.defaultPrevented || event.isComposing) {
        return;
      }
      const dialogCount = document.querySelectorAll(
        '[data-modal-backdrop]',
      ).length;
      if (dialogCount === (scope === 'page' ? 0 : 1)) {
        event.preventDefault();
        action();
      }
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [findAction, scope]);
}
