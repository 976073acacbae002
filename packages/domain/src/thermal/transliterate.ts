import anyAscii from 'any-ascii';

// any-ascii maps one character at a time, so it drops the inherent vowel of a
// consonant: சர்க்கரை would become "crkkrai". These match where that vowel is spoken.
const TAMIL_BARE_CONSONANT = /[\u0B95-\u0BB9](?![\u0BBE-\u0BCD])/g;
// Hindi does not speak it at the end of a word.
const DEVANAGARI_BARE_CONSONANT = /[\u0915-\u0939]\u093C?(?=[\u0901-\u0939])/g;
// Shop signs write these as "ch", "chh" and "sh", and ச as "s"; any-ascii does not.
const CONSONANT_WITH_H = /[चछशष]/g;

/** Spells text in ASCII, for a printer that can show nothing else. */
export function transliterateText(text: string): string {
  return anyAscii(
    text
      .normalize('NFC')
      .replace(TAMIL_BARE_CONSONANT, '$&a')
      .replace(DEVANAGARI_BARE_CONSONANT, '$&a')
      .replace(CONSONANT_WITH_H, '$&h')
      .replaceAll('ச', 's'),
  );
}
