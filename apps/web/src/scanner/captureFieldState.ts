/** Returns a function that restores the value and selection that a form control has now. */
export function captureFieldState(
  target: EventTarget | null,
): (() => void) | null {
  const isTextControl =
    target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  if (!isTextControl && !(target instanceof HTMLSelectElement)) {
    return null;
  }
  const {value} = target;
  const {selectionStart = null, selectionEnd = null} = isTextControl
    ? target
    : {};
  return () => {
    // React ignores a change made through the element's own setter, which it has wrapped.
    Reflect.set(Object.getPrototypeOf(target), 'value', value, target);
    target.dispatchEvent(new Event('change', {bubbles: true}));
    if (isTextControl && selectionStart !== null) {
      target.setSelectionRange(selectionStart, selectionEnd);
    }
  };
}
