const MAX_NUMBER_LENGTH = 16;
const MIN_SEQUENCE_DIGITS = 5;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface BillNumberParts {
  prefix: string;
  counterCode: string;
  sequence: number;
}

/**
 * Formats a bill or credit note number, such as INV-A-00042. Past GST's 16
 * characters it omits the prefix; counterCode and sequence are unique without it.
 */
export function formatBillNumber({
  prefix,
  counterCode,
  sequence,
}: BillNumberParts): string {
  const shortNumber = `${counterCode}-${String(sequence).padStart(MIN_SEQUENCE_DIGITS, '0')}`;
  const fullNumber = `${prefix}-${shortNumber}`;
  return fullNumber.length <= MAX_NUMBER_LENGTH ? fullNumber : shortNumber;
}

/** Reverses formatBillNumber. Returns null for a number in another format. */
export function parseBillNumber(billNo: string): BillNumberParts | null {
  const [, prefix = '', counterCode, digits] =
    /^(?:([A-Z0-9]{1,3})-)?([A-Z]+\d*)-(\d{1,9})$/.exec(billNo) ?? [];
  return counterCode ? {prefix, counterCode, sequence: Number(digits)} : null;
}

/** Returns A for counterIndex 0, Z for 25 and AA for 26. */
export function formatCounterLetters(counterIndex: number): string {
  const leadingIndex = Math.floor(counterIndex / ALPHABET.length) - 1;
  return (
    (leadingIndex < 0 ? '' : formatCounterLetters(leadingIndex)) +
    ALPHABET.charAt(counterIndex % ALPHABET.length)
  );
}

/** Returns A for the first series of counter A, and A2 for its second. */
export function formatCounterCode(
  counterLetters: string,
  seriesNumber: number,
): string {
  return seriesNumber === 1
    ? counterLetters
    : `${counterLetters}${seriesNumber}`;
}
