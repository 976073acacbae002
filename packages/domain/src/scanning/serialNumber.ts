import {labelSchema} from '../schemas';

const IMEI_PATTERN = /^\d{15}$/;

/** Accepts 15 digits that end with a correct Luhn check digit. */
export function isValidImei(text: string): boolean {
  if (!IMEI_PATTERN.test(text)) {
    return false;
  }
  const sum = [...text].reduce((total, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (product > 9 ? product - 9 : product);
  }, 0);
  return sum % 10 === 0;
}

/** A serial number is free text, except that 15 digits must be a valid IMEI. */
export function isValidSerialNumber(text: string): boolean {
  return IMEI_PATTERN.test(text)
    ? isValidImei(text)
    : labelSchema.safeParse(text).success;
}
