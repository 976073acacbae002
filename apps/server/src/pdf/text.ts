import {wrapText} from '@counterfoil/domain/receipt';
import {selectFont, splitIntoRuns, type TextRun} from './fonts';

export interface TextStyle {
  fontSize: number;
  isBold?: boolean;
  color?: string;
}

/** Lengths are in points; y is the top of the line. */
export interface TextPosition {
  x: number;
  y: number;
  width?: number;
  align?: 'left' | 'center' | 'right';
}

const ALIGN_FRACTIONS = {left: 0, center: 0.5, right: 1};

function measureRun(
  pdf: PDFKit.PDFDocument,
  run: TextRun,
  {fontSize, isBold = false}: TextStyle,
): number {
  selectFont(pdf, run.script, isBold);
  return pdf.fontSize(fontSize).widthOfString(run.text);
}

export function measureText(
  pdf: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
): number {
  return splitIntoRuns(text).reduce(
    (width, run) => width + measureRun(pdf, run, style),
    0,
  );
}

export function wrapPdfText(
  pdf: PDFKit.PDFDocument,
  text: string,
  width: number,
  style: TextStyle,
): string[] {
  return wrapText(text, width, part => measureText(pdf, part, style));
}

/** Draws one line of Latin, Devanagari and Tamil text on a common baseline. */
export function drawText(
  pdf: PDFKit.PDFDocument,
  text: string,
  {x, y, width = 0, align = 'left'}: TextPosition,
  style: TextStyle,
): void {
  const blankWidth = width - measureText(pdf, text, style);
  let runX = x + blankWidth * ALIGN_FRACTIONS[align];
  pdf.fillColor(style.color ?? 'black');
  for (const run of splitIntoRuns(text)) {
    const runWidth = measureRun(pdf, run, style);
    pdf.text(run.text, runX, y + style.fontSize, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
    runX += runWidth;
  }
}
