const NUMBER = /\d+(?:\.\d+)?/g;
/** Captures the first number of an age or an age range, and its unit. */
const AGE =
  /^(\d+(?:\.\d+)?)[\d\s./–-]*(?:to[\d\s.]+)?(m(?:o|onths?|ths?)?|y(?:ears?|rs?)?|t)\b/;
const NEWBORN = /^(nb|new ?born)\b/;
/** Captures the digit of "3XL" or the repeats of "XXL", and the base size. */
const LETTER_SIZE =
  /^(?:(\d+)x|((?:x[ -]?)*))[ -]?(s|m|l|small|medium|large)\b/;
const MONTHS_PER_YEAR = 12;
/** Keeps the rank of the smallest size positive. */
const MEDIUM_RANK = 100;

/** A catalog repeats a few sizes over all of its variants. */
const sortKeysBySize = new Map<string, string>();

/** The fixed width makes text order equal numeric order. */
function padNumber(value: number | string): string {
  return String(Math.round(Number(value) * 100)).padStart(8, '0');
}

/** A newborn has rank 0, before the age of 0 months. */
function parseAgeRank(text: string): number | null {
  const [, count, unit] = AGE.exec(text) ?? [];
  if (unit) {
    return 1 + Number(count) * (unit.startsWith('m') ? 1 : MONTHS_PER_YEAR);
  }
  return NEWBORN.test(text) ? 0 : null;
}

function parseLetterRank(text: string): number | null {
  const [, digits, repeats = '', base] =
    LETTER_SIZE.exec(text.replaceAll('extra', 'x')) ?? [];
  if (!base) {
    return null;
  }
  const distance = Number(digits ?? repeats.replace(/[ -]/g, '').length) + 1;
  return MEDIUM_RANK + ('sml'.indexOf(base.charAt(0)) - 1) * distance;
}

function createSortKey(size: string): string {
  const text = size.toLowerCase();
  const paddedText = text.replace(NUMBER, padNumber);
  const ageRank = parseAgeRank(text);
  if (ageRank !== null) {
    return `a${padNumber(ageRank)} ${paddedText}`;
  }
  const rank = parseLetterRank(text);
  return rank === null ? `c${paddedText}` : `b${padNumber(rank)} ${paddedText}`;
}

/** Returns text that sorts ages first, then letter sizes from the smallest up, then the rest with numbers by value. */
export function getSizeSortKey(size: string): string {
  let sortKey = sortKeysBySize.get(size);
  if (sortKey === undefined) {
    sortKey = createSortKey(size);
    sortKeysBySize.set(size, sortKey);
  }
  return sortKey;
}

export function sortSizes(sizes: readonly string[]): string[] {
  return [...sizes].sort((left, right) =>
    getSizeSortKey(left) < getSizeSortKey(right) ? -1 : 1,
  );
}
