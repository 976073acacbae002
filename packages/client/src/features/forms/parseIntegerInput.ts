/** Returns a number for digits. Other text is returned as typed, so that the form's schema rejects it. */
export function parseIntegerInput(text: string): number | string {
  return /^\d+$/.test(text) ? Number(text) : text;
}
