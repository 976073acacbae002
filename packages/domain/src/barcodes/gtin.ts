/** Returns the modulo-10 check digit for a GTIN without its last digit. */
export function calculateGtinCheckDigit(body: string): string {
  let sum = 0;
  for (let index = 0; index < body.length; index += 1) {
    sum += Number(body[index]) * ((body.length - index) % 2 === 1 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

/** Accepts EAN-8, UPC-A, EAN-13 and GTIN-14 with a correct check digit. */
export function isValidGtin(code: string): boolean {
  return (
    /^(\d{8}|\d{12,14})$/.test(code) &&
    code.endsWith(calculateGtinCheckDigit(code.slice(0, -1)))
  );
}

function expandUpcEBody(body: string): string {
  const lastDigit = body.charAt(5);
  if (lastDigit <= '2') {
    return `${body.slice(0, 2)}${lastDigit}0000${body.slice(2, 5)}`;
  }
  if (lastDigit <= '4') {
    return `${body.slice(0, Number(lastDigit))}00000${body.slice(Number(lastDigit), 5)}`;
  }
  return `${body.slice(0, 5)}0000${lastDigit}`;
}

/** Returns the UPC-A form of an 8-digit UPC-E, or null when code is not a valid UPC-E. */
export function expandUpcE(code: string): string | null {
  if (!/^[01]\d{7}$/.test(code)) {
    return null;
  }
  const upcA = `${code.charAt(0)}${expandUpcEBody(code.slice(1, 7))}${code.charAt(7)}`;
  return isValidGtin(upcA) ? upcA : null;
}

/** Returns the ISBN-13 of an ISBN-10 without separators, or null when its check character is wrong. */
export function convertIsbn10(code: string): string | null {
  if (!/^\d{9}[\dXx]$/.test(code)) {
    return null;
  }
  const sum = [...code.toUpperCase()].reduce(
    (total, character, index) =>
      total + (character === 'X' ? 10 : Number(character)) * (10 - index),
    0,
  );
  const body = `978${code.slice(0, 9)}`;
  return sum % 11 === 0 ? body + calculateGtinCheckDigit(body) : null;
}

/** Returns the ISBN-10 of an ISBN-13, or null when it has none. */
export function convertIsbn13(code: string): string | null {
  const body = code.slice(3, -1);
  return code.startsWith('978')
    ? ([...'0123456789X']
        .map(checkCharacter => body + checkCharacter)
        .find(isbn10 => convertIsbn10(isbn10) === code) ?? null)
    : null;
}
