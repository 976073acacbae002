import type {ItemInput} from '../schemas';
import {convertIsbn10, convertIsbn13, expandUpcE, isValidGtin} from './gtin';

const GTIN_KEY_LENGTH = 14;
/** A shorter code with a hyphen, such as 2027-0011, is more likely a SKU than an EAN-8. */
const MIN_GROUPED_CODE_LENGTH = 12;
/** A scanner can append the price or issue number that is printed beside an ISBN or ISSN. */
const PUBLICATION_ADD_ON = /^(97[789]\d{10})(?:\d{2}|\d{5})$/;

export type Symbology =
  'ean-13' | 'ean-8' | 'upc-a' | 'upc-e' | 'code-128' | 'qr' | 'unknown';

export interface ScannedCode {
  value: string;
  symbology: Symbology;
}

/**
 * Returns the form in which codes are compared and kept unique: a valid GTIN
 * padded to 14 digits, any other code unchanged. Eight digits that are valid as
 * both UPC-E and EAN-8 are read as UPC-E when they start with 0, because GS1
 * issues no EAN-8 with that digit for open trade.
 */
export function getCodeKey(code: string): string {
  const text = code.trim();
  const isGtin = isValidGtin(text);
  const upcA = isGtin && !text.startsWith('0') ? null : expandUpcE(text);
  return upcA || isGtin ? (upcA ?? text).padStart(GTIN_KEY_LENGTH, '0') : text;
}

function removeSeparators(code: string): string {
  return code.replace(/[\s-]/g, '');
}

/** Returns a GTIN or ISBN that was typed with spaces or hyphens as a scanner reads it, and any other code unchanged. */
export function compactCode(code: string): string {
  const digits = removeSeparators(code).toUpperCase();
  return (digits.length >= MIN_GROUPED_CODE_LENGTH && isValidGtin(digits)) ||
    convertIsbn10(digits)
    ? digits
    : code;
}

/** Returns the keys to look a scanned or typed code up by, most literal first. */
export function getLookupKeys({value, symbology}: ScannedCode): string[] {
  const compactValue = removeSeparators(value).replace(
    PUBLICATION_ADD_ON,
    '$1',
  );
  const gtin = isValidGtin(compactValue) ? compactValue : null;
  const forms = [
    symbology === 'upc-e' ? expandUpcE(value) : null,
    value,
    gtin,
    convertIsbn10(compactValue),
    gtin && convertIsbn13(gtin),
    // Spreadsheets drop the leading zeros of imported codes.
    gtin && gtin.replace(/^0+(?=\d{7})/, ''),
    value.toUpperCase(),
    value.toLowerCase(),
  ];
  return [...new Set(forms.filter(form => form !== null).map(getCodeKey))];
}

/** Returns every code that identifies the item: its own, its extra codes and its packs'. */
export function getItemCodes(
  item: Pick<ItemInput, 'code' | 'extraCodes' | 'packs'>,
): string[] {
  // Most items have one code, and each index calls this for the whole catalog.
  if (item.code && !item.extraCodes && !item.packs) {
    return [item.code];
  }
  const packCodes = item.packs?.map(pack => pack.code) ?? [];
  return [item.code, ...(item.extraCodes ?? []), ...packCodes].filter(
    code => code != null,
  );
}
