import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** Draw text on it with drawText, which selects the fonts. */
export function createPdf(
  options: PDFKit.PDFDocumentOptions,
): PDFKit.PDFDocument {
  return new PDFDocument({size: 'A4', margin: 0, ...options});
}

export function collectPdf(pdf: PDFKit.PDFDocument): Promise<Buffer> {
  pdf.end();
  return buffer(pdf);
}
