import {calculateGtinCheckDigit} from '../barcodes';

// GS1 reserves 04 for use within one company. Scale labels use the other such range, 20 to 29.
const IN_STORE_PREFIX = '04';
const NUMBER_LENGTH = 10;
const SEED_HEX_LENGTH = 12;

/**
 * Returns an unused EAN-13 for an item. The number comes from the random end of
 * itemId, not from a sequence, so offline devices do not issue the same codes.
 */
export function createInStoreCode(
  itemId: string,
  isCodeInUse: (code: string) => boolean,
): string {
  for (let seed = parseInt(itemId.slice(-SEED_HEX_LENGTH), 16); ; seed += 1) {
    const body =
      IN_STORE_PREFIX +
      String(seed).padStart(NUMBER_LENGTH, '0').slice(-NUMBER_LENGTH);
    const code = body + calculateGtinCheckDigit(body);
    if (!isCodeInUse(code)) {
      return code;
    }
  }
}
