import {
  RECIPIENT_LABEL,
  removeEmpty,
  type DocumentContent,
} from '@counterfoil/domain/receipt';
import {collectPdf, createPdf, drawText, wrapPdfText} from '../pdf';
import {drawSections} from './drawSections';
import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  PAGE_MARGIN,
  PageWriter,
  type Paragraph,
} from './PageWriter';
import {createParagraphs, TEXT_STYLES} from './styles';

// Lengths are in points.
const LEFT_WIDTH = 290;
const RIGHT_WIDTH = 220;
const BLOCK_GAP = 10;
const SIGNATURE_HEIGHT = 30;
const CLOSING_HEIGHT = 60;

const WATERMARK_ANGLE_DEGREES = -35;
const WATERMARK_OPACITY = 0.15;

function drawColumns(
  writer: PageWriter,
  left: Paragraph[],
  right: Paragraph[],
): void {
  writer.drawRow([
    {x: 0, width: LEFT_WIDTH, paragraphs: left},
    {
      x: CONTENT_WIDTH - RIGHT_WIDTH,
      width: RIGHT_WIDTH,
      align: 'right',
      paragraphs: right,
    },
  ]);
}

function drawHeader(writer: PageWriter, content: DocumentContent): void {
  const {issuer, recipient, fields} = content;
  drawColumns(
    writer,
    [
      ...createParagraphs(TEXT_STYLES.issuer, issuer?.name),
      ...createParagraphs(TEXT_STYLES.secondary, ...(issuer?.details ?? [])),
    ],
    [
      ...createParagraphs(TEXT_STYLES.title, content.title),
      ...createParagraphs(TEXT_STYLES.stamp, content.stamp),
      ...createParagraphs(TEXT_STYLES.body, content.declaration),
    ],
  );
  writer.addSpace(BLOCK_GAP);
  writer.drawRule();
  writer.addSpace(BLOCK_GAP);
  drawColumns(
    writer,
    [
      ...createParagraphs(TEXT_STYLES.secondary, recipient && RECIPIENT_LABEL),
      ...createParagraphs(TEXT_STYLES.strong, recipient?.name),
      ...createParagraphs(TEXT_STYLES.body, ...(recipient?.details ?? [])),
    ],
    createParagraphs(
      TEXT_STYLES.body,
      ...fields.map(({label, value}) => `${label}: ${value}`),
    ),
  );
}

function drawClosing(writer: PageWriter, content: DocumentContent): void {
  const {signatory, notes = []} = content;
  writer.addSpace(2 * BLOCK_GAP);
  if (signatory) {
    writer.reserveHeight(CLOSING_HEIGHT);
  }
  drawColumns(
    writer,
    createParagraphs(TEXT_STYLES.secondary, ...notes),
    createParagraphs(TEXT_STYLES.body, signatory?.[0]),
  );
  writer.addSpace(SIGNATURE_HEIGHT);
  drawColumns(
    writer,
    [],
    createParagraphs(TEXT_STYLES.secondary, signatory?.[1]),
  );
}

function drawWatermark(pdf: PDFKit.PDFDocument, stamp: string): void {
  const {width, height} = pdf.page;
  const y = height / 2 - TEXT_STYLES.watermark.fontSize;
  pdf.save();
  pdf.rotate(WATERMARK_ANGLE_DEGREES, {origin: [width / 2, height / 2]});
  pdf.fillOpacity(WATERMARK_OPACITY);
  drawText(
    pdf,
    stamp,
    {x: 0, y, width, align: 'center'},
    TEXT_STYLES.watermark,
  );
  pdf.restore();
}

/** Marks every page, so that a loose page still shows its document and status. */
function drawPageMarks(
  pdf: PDFKit.PDFDocument,
  content: DocumentContent,
): void {
  const {count: pageCount} = pdf.bufferedPageRange();
  const reference = removeEmpty([content.title, content.fields[0]?.value]).join(
    ' ',
  );
  const [footer = ''] = wrapPdfText(
    pdf,
    reference,
    LEFT_WIDTH,
    TEXT_STYLES.note,
  );
  const position = {
    x: PAGE_MARGIN,
    y: CONTENT_BOTTOM + BLOCK_GAP,
    width: CONTENT_WIDTH,
  };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    drawText(pdf, footer, position, TEXT_STYLES.note);
    drawText(
      pdf,
      `Page ${pageIndex + 1} of ${pageCount}`,
      {...position, align: 'right'},
      TEXT_STYLES.note,
    );
    if (content.stamp) {
      drawWatermark(pdf, content.stamp);
    }
  }
}

/** Lays a document out on A4 pages. */
export async function renderDocumentPdf(
  content: DocumentContent,
): Promise<Buffer> {
  const pdf = createPdf({bufferPages: true, info: {Title: content.title}});
  const writer = new PageWriter(pdf);
  drawHeader(writer, content);
  await drawSections(writer, content.sections);
  drawClosing(writer, content);
  drawPageMarks(pdf, content);
  return collectPdf(pdf);
}
