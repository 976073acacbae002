import {useEffectEvent, useLayoutEffect, type RefObject} from 'react';

/** Holding one of these would remove every line, or run on into the payment step. */
const NON_REPEATING_KEYS = ['Enter', 'Delete'];

/** Binds unmodified keys while nothing else needs them: the focus is in the empty search box, or nowhere. */
export function useLineKeys(
  searchRef: RefObject<HTMLInputElement | null>,
  actionsByKey: Record<string, () => void>,
): void {
  const runAction = useEffectEvent((event: KeyboardEvent) => {
    const {key, target, repeat} = event;
    const action = actionsByKey[key];
    const isKeyUnused =
      target === document.body ||
      (target === searchRef.current && searchRef.current?.value === '');
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (!action || !isKeyUnused || hasModifier || event.defaultPrevented) {
      return;
    }
    event.preventDefault();
    if (!(repeat && NON_REPEATING_KEYS.includes(key))) {
      action();
    }
  });

  useLayoutEffect(() => {
    const controller = new AbortController();
    window.addEventListener('keydown', event => runAction(event), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);
}
