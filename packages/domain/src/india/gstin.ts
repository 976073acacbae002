const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;
const RADIX = 36;

/** Returns the check character for the first 14 characters of a GSTIN. */
export function calculateGstinCheckCharacter(body: string): string {
  const sum = [...body].reduce((total, character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / RADIX) + (product % RADIX);
  }, 0);
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase();
}

export function isValidGstin(gstin: string): boolean {
  return (
    GSTIN_PATTERN.test(gstin) &&
    gstin.endsWith(calculateGstinCheckCharacter(gstin.slice(0, 14)))
  );
}

export function getGstinStateCode(gstin: string): string {
  return gstin.slice(0, 2);
}
