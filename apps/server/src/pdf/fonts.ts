import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {transliterateText} from '@counterfoil/domain/thermal';
import {create as parseFont, type Font} from 'fontkit';

const FONT_FAMILIES = {
  latin: {packageName: 'noto-sans', filePrefix: 'NotoSans'},
  devanagari: {
    packageName: 'noto-sans-devanagari',
    filePrefix: 'NotoSansDevanagari',
  },
  tamil: {packageName: 'noto-sans-tamil', filePrefix: 'NotoSansTamil'},
};
type Script = keyof typeof FONT_FAMILIES;

export interface TextRun {
  text: string;
  script: Script;
}

// Danda and the zero-width joiners belong to no one script, but are shaped with their word.
const SCRIPT_RUN =
  /(?<devanagari>(?:[\p{Script=Devanagari}।॥]\p{Join_Control}*)+)|(?<tamil>(?:\p{Script=Tamil}\p{Join_Control}*)+)|[^\p{Script=Devanagari}\p{Script=Tamil}।॥]+/gu;
const NON_ASCII_CHARACTER = /[^ -~]/gu;

const require = createRequire(import.meta.url);
// Parsing a font takes far longer than drawing a bill, so documents share the parsed fonts.
const fontsByPath = new Map<string, Font>();

function loadFont(script: Script, isBold = false): Font {
  const {packageName, filePrefix} = FONT_FAMILIES[script];
  const weight = isBold ? '700Bold' : '400Regular';
  const path = `@expo-google-fonts/${packageName}/${weight}/${filePrefix}_${weight}.ttf`;
  const font =
    fontsByPath.get(path) ??
    (parseFont(readFileSync(require.resolve(path))) as Font);
  fontsByPath.set(path, font);
  return font;
}

function transliterateMissingGlyphs(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, character =>
    loadFont('latin').hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
      ? character
      : transliterateText(character),
  );
}

/** PDFKit has no font fallback, so text is drawn in runs of one script. A character without a glyph is transliterated. */
export function splitIntoRuns(text: string): TextRun[] {
  return Array.from(text.matchAll(SCRIPT_RUN), ({0: run, groups}): TextRun => {
    if (groups?.devanagari) {
      return {text: run, script: 'devanagari'};
    }
    return groups?.tamil
      ? {text: run, script: 'tamil'}
      : {text: transliterateMissingGlyphs(run), script: 'latin'};
  });
}

export function selectFont(
  pdf: PDFKit.PDFDocument,
  script: Script,
  isBold: boolean,
): void {
  // PDFKit accepts a fontkit font, which @types/pdfkit does not declare yet.
  const font: object = loadFont(script, isBold);
  pdf.font(font as PDFKit.Mixins.PDFFontSource);
}
