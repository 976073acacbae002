// Control characters separate words, so that none reaches a printer as a command.
const WORD = /[^\s\p{Cc}]+/gu;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;

/**
 * Breaks text into lines of at most maxWidth, in the units of measureWidth. A
 * word that is too wide is broken between characters, never before a vowel sign.
 */
export function wrapText(
  text: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const lines: string[] = [];
  let line = '';

  function appendPart(part: string, separator: string): void {
    const extendedLine = line ? line + separator + part : part;
    if (line && measureWidth(extendedLine) > maxWidth) {
      lines.push(line);
      line = part;
    } else {
      line = extendedLine;
    }
  }

  for (const word of text.match(WORD) ?? []) {
    const parts =
      measureWidth(word) > maxWidth
        ? (word.match(CHARACTER_WITH_MARKS) ?? [])
        : [word];
    parts.forEach((part, index) => appendPart(part, index === 0 ? ' ' : ''));
  }
  return line ? [...lines, line] : lines;
}
