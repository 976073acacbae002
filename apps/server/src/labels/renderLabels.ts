import type {LabelFormat} from '@counterfoil/domain/labels';
import {
  collectPdf,
  createPdf,
  drawText,
  wrapPdfText,
  type TextStyle,
} from '../pdf';
import {iterateWithoutBlocking} from '../scheduling/iterateWithoutBlocking';
import {drawBarcode, type Box} from './drawBarcode';

export interface Label {
  name: string;
  code: string;
  priceText: string;
}

const POINTS_PER_MM = 72 / 25.4;
const PADDING = 1.2 * POINTS_PER_MM;
const LINE_HEIGHT = 1.3;
/** The font size as a fraction of the label's height. */
const FONT_SCALE = 0.1;

function getLabelBox(format: LabelFormat, indexOnPage: number): Box {
  const {columnCount, rowCount, columnGapMm} = format;
  const [pageWidthMm, pageHeightMm] = format.pageSizeMm;
  const [widthMm, heightMm] = format.labelSizeMm;
  const pitchMm = widthMm + columnGapMm;
  const leftMm = (pageWidthMm - columnCount * pitchMm + columnGapMm) / 2;
  const topMm = (pageHeightMm - rowCount * heightMm) / 2;
  return {
    x: (leftMm + (indexOnPage % columnCount) * pitchMm) * POINTS_PER_MM,
    y:
      (topMm + Math.floor(indexOnPage / columnCount) * heightMm) *
      POINTS_PER_MM,
    width: widthMm * POINTS_PER_MM,
    height: heightMm * POINTS_PER_MM,
  };
}

function drawLabel(pdf: PDFKit.PDFDocument, label: Label, box: Box): void {
  const fontSize = box.height * FONT_SCALE;
  const lineHeight = fontSize * LINE_HEIGHT;
  const width = box.width - 2 * PADDING;
  const top = box.y + PADDING;
  const footerTop = box.y + box.height - PADDING - 2 * lineHeight;

  function drawLine(text: string, y: number, style: TextStyle): void {
    const [firstLine = ''] = wrapPdfText(pdf, text, width, style);
    drawText(
      pdf,
      firstLine,
      {x: box.x + PADDING, y, width, align: 'center'},
      style,
    );
  }

  const barcodeTop = top + lineHeight + 1;
  drawLine(label.name, top, {fontSize});
  drawBarcode(pdf, label.code, {
    ...box,
    y: barcodeTop,
    height: footerTop - barcodeTop,
  });
  drawLine(label.code, footerTop, {fontSize: fontSize * 0.9});
  drawLine(label.priceText, footerTop + lineHeight, {
    fontSize: fontSize * 1.15,
    isBold: true,
  });
}

export async function renderLabels(
  labels: readonly Label[],
  format: LabelFormat,
): Promise<Buffer> {
  const labelsPerPage = format.columnCount * format.rowCount;
  const pdf = createPdf({
    size: format.pageSizeMm.map(lengthMm => lengthMm * POINTS_PER_MM),
    autoFirstPage: false,
  });
  for await (const [index, label] of iterateWithoutBlocking(labels.entries())) {
    if (index % labelsPerPage === 0) {
      pdf.addPage();
    }
    drawLabel(pdf, label, getLabelBox(format, index % labelsPerPage));
  }
  return collectPdf(pdf);
}
