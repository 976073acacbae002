import {
  layoutNarrow,
  replaceCurrencySymbols,
  wrapText,
  type DocumentContent,
  type NarrowLine,
} from '../receipt';

const PRINTABLE_ASCII = /^[ -~]*$/;
const NON_SPACING_MARK = /\p{Mn}/u;
const WIDE_TAMIL_CHARACTER = /ண|ஔ|ஹ|ஷ|ஸ|ன|[\u0BC8-\u0BCC]/;
const DEVANAGARI = /\p{Script=Devanagari}/u;

// Generous estimates of the width of rasterised characters, in printer columns.
const RASTER_ASCII_COLUMNS = 1.25;
const RASTER_DEVANAGARI_COLUMNS = 1.25;
const RASTER_WIDE_TAMIL_COLUMNS = 3;
const RASTER_OTHER_COLUMNS = 2;

export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII.test(text);
}

function estimateRasterColumns(character: string): number {
  if (isPrintableAscii(character)) {
    return RASTER_ASCII_COLUMNS;
  }
  if (NON_SPACING_MARK.test(character)) {
    return 0;
  }
  if (WIDE_TAMIL_CHARACTER.test(character)) {
    return RASTER_WIDE_TAMIL_COLUMNS;
  }
  return DEVANAGARI.test(character)
    ? RASTER_DEVANAGARI_COLUMNS
    : RASTER_OTHER_COLUMNS;
}

function measureColumns(text: string): number {
  return isPrintableAscii(text)
    ? text.length
    : [...text].reduce(
        (sum, character) => sum + estimateRasterColumns(character),
        0,
      );
}

/** The value shares the last line of its text when both fit, and otherwise follows it. */
function wrapLine(line: NarrowLine, columnCount: number): NarrowLine[] {
  const texts = wrapText(line.text, columnCount, measureColumns);
  const values = wrapText(line.value ?? '', columnCount, measureColumns);
  const value = values.join(' ');
  const lastText = texts.pop() ?? '';
  const lastLines =
    measureColumns(`${lastText} ${value}`) <= columnCount
      ? [{text: lastText, value}]
      : [{text: lastText}, ...values.map(part => ({text: '', value: part}))];
  return [...texts.map(text => ({text})), ...lastLines].map(part => ({
    ...line,
    value: undefined,
    ...part,
  }));
}

/** Returns the lines of a receipt, each of which fits columnCount. convertText runs before wrapping. */
export function layoutThermalLines(
  content: DocumentContent,
  columnCount: number,
  convertText: (text: string) => string = text => text,
): NarrowLine[] {
  const rule: NarrowLine = {text: '-'.repeat(columnCount)};
  const prepareText = (text = ''): string =>
    convertText(replaceCurrencySymbols(text));
  return layoutNarrow(content)
    .flatMap((block, index) => (index === 0 ? block : [rule, ...block]))
    .flatMap(line =>
      wrapLine(
        {...line, text: prepareText(line.text), value: prepareText(line.value)},
        columnCount,
      ),
    );
}
