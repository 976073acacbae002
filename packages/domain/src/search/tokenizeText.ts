const NON_ASCII_CHARACTER = /[^ -~]/;
const RESPELLED_SYMBOL = /['&]/;
// Latin accents, the Devanagari nukta and joiners. Indic vowel signs are letters, so they stay.
const IGNORED_MARK = /[\u0300-\u036f]|\u093c|\u200c|\u200d|’/g;
// Hindi spells many words with either sign.
const CANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';
// It also writes a nasal consonant with a virama as the anusvara: हिन्दी and हिंदी.
const VIRAMA = '\u094d';
const HALF_NASAL = /([ङञणनम])\u094d/g;
// The same holds for the vowel of English loanwords, as in चॉकलेट and चाकलेट.
const CANDRA_O = '\u0949';
const VOWEL_SIGN_AA = '\u093e';
// In the Devanagari and Tamil blocks, the digit 0 has a code point that ends in hexadecimal 6.
const INDIC_DIGIT = /[\u0966-\u096f\u0be6-\u0bef]/g;
// Letters end at a digit, a space, a danda or punctuation.
const TOKEN = /\d+|[^\d\s!-@[-`{-¿×\u0964\u0965\u2000-\u206f]+/g;

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .replace(IGNORED_MARK, '')
    .replaceAll(CANDRABINDU, ANUSVARA)
    .replace(HALF_NASAL, ANUSVARA)
    .replaceAll(CANDRA_O, VOWEL_SIGN_AA)
    .replace(INDIC_DIGIT, digit => String((digit.charCodeAt(0) % 16) - 6));
}

/** Splits text into lower-case words and numbers without accents: "Café 500g" gives cafe, 500 and g. "&" gives "and". */
export function tokenizeText(text: string): string[] {
  const foldedText = NON_ASCII_CHARACTER.test(text) ? foldUnicode(text) : text;
  // Testing first is much faster than a replacement that finds nothing.
  const plainText = RESPELLED_SYMBOL.test(foldedText)
    ? foldedText.replaceAll("'", '').replaceAll('&', ' and ')
    : foldedText;
  return plainText.toLowerCase().match(TOKEN) ?? [];
}

/** Returns extra tokens for text with a half nasal, so that हिन matches हिन्दी before its virama is typed. */
export function tokenizeFullNasals(text: string): string[] {
  return text.includes(VIRAMA)
    ? tokenizeText(text.replace(HALF_NASAL, '$1'))
    : [];
}
