export function setFieldValue(
  field: HTMLInputElement | HTMLTextAreaElement | HTMLSelectElement,
  value: string,
): void {
  // React ignores a change made through the element's own setter, which it has wrapped.
  Reflect.set(Object.getPrototypeOf(field), 'value', value, field);
  field.dispatchEvent(new Event('change', {bubbles: true}));
}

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
    if (target.value === value) {
      return;
    }
    setFieldValue(target, value);
    if (isTextControl && selectionStart !== null) {
      target.setSelectionRange(selectionStart, selectionEnd);
    }
  };
}
