import {isValidGtin} from '../barcodes';
import type {IsoDate} from '../dates';
import {toDecimal, type Decimal} from '../money';
import {dateSchema} from '../validation';

const GROUP_SEPARATOR = '\u001d';
const SYMBOLOGY_IDENTIFIER = /^\](Q3|d2|C1|e0)/;
const DIGITAL_LINK =
  /^https?:\/\/[^?#]+?\/(01\/\d{8,14}(?:\/[^?#]*)?)(?:\?([^#]*))?(?:#|$)/i;
/** The application identifiers whose values have a predefined length and need no separator. */
const FIXED_LENGTH_ELEMENT =
  /^(00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})/;
const TEXT_VALUE = /^[!-z]{1,20}$/;
const GTIN_LENGTH = 14;

interface Gs1Data {
  gtin: string;
  batchNo?: string;
  expiryDate?: IsoDate;
  serialNumber?: string;
  weightKg?: Decimal;
}

// In this module, an element is an application identifier followed by its value, such as "10LOT7".

function splitConcatenatedElements(text: string): string[] {
  const [element] = FIXED_LENGTH_ELEMENT.exec(text) ?? [];
  return element
    ? [element, ...splitConcatenatedElements(text.slice(element.length))]
    : [text];
}

function splitElementString(text: string): string[] {
  if (text.startsWith('(')) {
    return text
      .split(/\((?=\d{2,4}\))/)
      .map(element => element.replace(')', '').trim());
  }
  return text
    .replace(SYMBOLOGY_IDENTIFIER, '')
    .split(GROUP_SEPARATOR)
    .flatMap(splitConcatenatedElements);
}

/** GS1 values are ASCII. Unlike decodeURIComponent, this cannot throw on a malformed escape. */
function decodeAsciiEscapes(text: string): string {
  return text.replace(/%([\da-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

function splitDigitalLink(path: string, query: string): string[] {
  return [
    ...path.matchAll(/(\d{2,4})\/([^/]+)/g),
    ...query.matchAll(/(?:^|&)(\d{2,4})=([^&]+)/g),
  ].map(([, identifier, value]) => decodeAsciiEscapes(`${identifier}${value}`));
}

/** Reads YYMMDD. Day 00 means the last day of the month. */
function parseExpiryDate(digits: string): IsoDate | undefined {
  const month = `20${digits.slice(0, 2)}-${digits.slice(2, 4)}`;
  const day = digits.slice(4);
  return (day === '00' ? ['31', '30', '29', '28'] : [day])
    .map(candidateDay => `${month}-${candidateDay}`)
    .find(date => dateSchema.safeParse(date).success);
}

/** Reads a GS1 element string or Digital Link. Returns null unless it holds a valid GTIN. */
export function parseGs1(text: string): Gs1Data | null {
  const [, path, query = ''] = DIGITAL_LINK.exec(text) ?? [];
  const elements = path
    ? splitDigitalLink(path, query)
    : splitElementString(text);
  const findValue = (identifier: string, format: RegExp): string | undefined =>
    elements
      .filter(element => element.startsWith(identifier))
      .map(element => element.slice(identifier.length))
      .find(value => format.test(value));

  // Only a Digital Link may omit the GTIN's leading zeros.
  const gtin = findValue('01', path ? /^\d+$/ : /^\d{14}$/);
  if (!gtin || !isValidGtin(gtin)) {
    return null;
  }
  // Food often carries a best-before date (15) in place of an expiry date (17).
  const expiryDigits = findValue('17', /^\d{6}$/) ?? findValue('15', /^\d{6}$/);
  const weightDigits = findValue('310', /^[0-5]\d{6}$/);
  return {
    gtin: gtin.padStart(GTIN_LENGTH, '0'),
    batchNo: findValue('10', TEXT_VALUE),
    serialNumber: findValue('21', TEXT_VALUE),
    expiryDate: expiryDigits && parseExpiryDate(expiryDigits),
    weightKg:
      weightDigits &&
      toDecimal(`${weightDigits.slice(1)}e-${weightDigits.charAt(0)}`),
  };
}
