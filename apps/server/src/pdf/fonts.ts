import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {transliterateText} from '@counterfoil/domain/thermal';
import {create as parseFont} from 'fontkit';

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
const TEXT_WITHOUT_FONT =
  /[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}\p{Script=Inherited}]+|[^\P{So}©®™°]/gu;

const require = createRequire(import.meta.url);
// Parsing a font takes far longer than drawing a bill, so documents share the parsed fonts.
const fontsByPath = new Map<string, object>();

/** PDFKit has no font fallback, so text is drawn in runs of one script. A script without a font is transliterated. */
export function splitIntoRuns(text: string): TextRun[] {
  return Array.from(text.matchAll(SCRIPT_RUN), ({0: run, groups}): TextRun => {
    if (groups?.devanagari) {
      return {text: run, script: 'devanagari'};
    }
    return groups?.tamil
      ? {text: run, script: 'tamil'}
      : {
          text: run.replace(TEXT_WITHOUT_FONT, transliterateText),
          script: 'latin',
        };
  });
}

export function selectFont(
  pdf: PDFKit.PDFDocument,
  script: Script,
  isBold: boolean,
): void {
  const {packageName, filePrefix} = FONT_FAMILIES[script];
  const weight = isBold ? '700Bold' : '400Regular';
  const path = `@expo-google-fonts/${packageName}/${weight}/${filePrefix}_${weight}.ttf`;
  const font =
    fontsByPath.get(path) ?? parseFont(readFileSync(require.resolve(path)));
  fontsByPath.set(path, font);
  // PDFKit accepts a fontkit font, which @types/pdfkit does not declare yet.
  pdf.font(font as PDFKit.Mixins.PDFFontSource);
}
