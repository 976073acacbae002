import {isValidGtin} from '@counterfoil/domain/barcodes';
import JsBarcode from 'jsbarcode';
import {encode as encodeQrCode} from 'uqr';

/** Lengths are in points. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One dot of a 203 dpi label printer. A module of whole dots prints with even bars. */
const DOT_SIZE = 72 / 203.2;
const MODULE_DOT_COUNTS = [3, 2];
const QUIET_ZONE_MODULE_COUNT = 20;
const GTIN_FORMATS_BY_LENGTH: Record<number, string> = {
  8: 'EAN8',
  12: 'UPC',
  13: 'EAN13',
};
const PRINTABLE_ASCII = /^[ -~]+$/;

/** Returns one character per module: "1" for a bar and "0" for a space. */
function encodeLinearCode(code: string): string {
  const gtinFormat = isValidGtin(code)
    ? GTIN_FORMATS_BY_LENGTH[code.length]
    : undefined;
  const target: {encodings: {data: string}[]} = {encodings: []};
  // flat omits the blank modules that JsBarcode reserves for a printed digit.
  JsBarcode(target, code, {format: gtinFormat ?? 'CODE128', flat: true});
  return target.encodings.map(encoding => encoding.data).join('');
}

/** Draws rows of modules over the height of box, centred in its width. */
function drawModules(
  pdf: PDFKit.PDFDocument,
  rows: readonly string[],
  box: Box,
  moduleWidth: number,
): void {
  const rowHeight = box.height / rows.length;
  rows.forEach((row, rowIndex) => {
    const left = box.x + (box.width - row.length * moduleWidth) / 2;
    for (const {index, 0: bar} of row.matchAll(/1+/g)) {
      pdf.rect(
        left + index * moduleWidth,
        box.y + rowIndex * rowHeight,
        bar.length * moduleWidth,
        rowHeight,
      );
    }
  });
  pdf.fill('black');
}

/** Draws EAN or UPC for a GTIN and Code 128 for other text. A code that fits neither becomes a QR code. */
export function drawBarcode(
  pdf: PDFKit.PDFDocument,
  code: string,
  box: Box,
): void {
  if (PRINTABLE_ASCII.test(code)) {
    const modules = encodeLinearCode(code);
    const dotCount = MODULE_DOT_COUNTS.find(
      count =>
        (modules.length + QUIET_ZONE_MODULE_COUNT) * count * DOT_SIZE <=
        box.width,
    );
    if (dotCount) {
      drawModules(pdf, [modules], box, dotCount * DOT_SIZE);
      return;
    }
  }
  const {data, size} = encodeQrCode(code, {border: 1});
  drawModules(
    pdf,
    data.map(row => row.map(Number).join('')),
    box,
    box.height / size,
  );
}
