const NON_ASCII_CHARACTER = /[^ -~]/;
// Latin accents, the Devanagari nukta and joiners. Indic vowel signs are letters, so they stay.
const IGNORED_MARK = /[\u0300-\u036f]|\u093c|\u200c|\u200d|’/g;
// Hindi spells many words with either sign.
const CANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';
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
    .replaceAll(CANDRA_O, VOWEL_SIGN_AA)
    .replace(INDIC_DIGIT, digit => String((digit.charCodeAt(0) % 16) - 6));
}

/** Splits text into lower-case words and numbers without accents: "Café 500g" gives cafe, 500 and g. */
export function tokenizeText(text: string): string[] {
  const foldedText = NON_ASCII_CHARACTER.test(text) ? foldUnicode(text) : text;
  return foldedText.toLowerCase().replaceAll("'", '').match(TOKEN) ?? [];
}
