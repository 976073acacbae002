import {convertIsbn10, getCodeKey, isValidGtin} from '../barcodes';
import {itemCodeSchema} from '../schemas';
import {isScientificNotation} from './parseNumber';
import type {RowReader} from './RowReader';

const ISBN_10_LENGTH = 10;

/** True when two codes differ only by leading zeros or by being the two forms of one ISBN. */
export function isEquivalentCode(left: string, right: string): boolean {
  const normalizeCode = (code: string): string => {
    const compactCode = code.replace(/[ -]/g, '');
    return getCodeKey(
      convertIsbn10(compactCode) ??
        (isValidGtin(compactCode) ? compactCode : code),
    ).replace(/^0+/, '');
  };
  return normalizeCode(left) === normalizeCode(right);
}

export function readItemCode(
  reader: RowReader,
  field: 'code' | 'sku',
): string | undefined {
  const otherCode = reader.getText(field === 'code' ? 'sku' : 'code');
  const code = reader.readDigits(
    field,
    otherCode !== undefined && !isScientificNotation(otherCode),
  );
  if (code === undefined) {
    return undefined;
  }
  const compactCode = code.replace(/[ -]/g, '');
  const isIsbnColumn = /isbn/i.test(reader.getHeader(field));
  const isbn = convertIsbn10(
    isIsbnColumn ? compactCode.padStart(ISBN_10_LENGTH, '0') : compactCode,
  );
  if (isbn) {
    reader.addIssue('isbnConverted', field, isbn);
    return isbn;
  }
  if (/^\d{11}$/.test(code) && isValidGtin(`0${code}`)) {
    reader.addIssue('leadingZeroLost', field, `0${code}`);
  }
  return reader.validate(
    field,
    /^97[89]/.test(code) && isValidGtin(compactCode) ? compactCode : code,
    itemCodeSchema,
  );
}
