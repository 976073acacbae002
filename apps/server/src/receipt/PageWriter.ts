import {drawText, wrapPdfText, type TextPosition, type TextStyle} from '../pdf';

// Lengths are in points.
export const PAGE_MARGIN = 36;
export const CONTENT_WIDTH = 523;
export const CONTENT_BOTTOM = 790;

const LINE_SPACING = 1.5;
const RULE_COLOR = '#CBD5E1';
const RULE_WIDTH = 0.5;

export interface Paragraph extends TextStyle {
  text: string;
}

/** x counts from the left margin. */
export interface Cell extends Pick<TextPosition, 'x' | 'align'> {
  width: number;
  paragraphs: Paragraph[];
}

interface CellLine extends Paragraph {
  cell: Cell;
  /** From the top of the row. */
  offset: number;
  height: number;
}

/** Writes rows of cells down A4 pages, adding pages as they fill. */
export class PageWriter {
  readonly pdf: PDFKit.PDFDocument;
  /** Draws the column headers of the table in progress. */
  onPageAdded: (() => void) | null = null;
  private y = PAGE_MARGIN;

  constructor(pdf: PDFKit.PDFDocument) {
    this.pdf = pdf;
  }

  addSpace(height: number): void {
    this.y += height;
  }

  /** Starts a new page unless height fits on this one. Content taller than half a page may break instead. */
  reserveHeight(height: number): void {
    if (this.y + height > CONTENT_BOTTOM && height < CONTENT_BOTTOM / 2) {
      this.addPage();
    }
  }

  drawRule(x = 0): void {
    this.pdf
      .moveTo(PAGE_MARGIN + x, this.y)
      .lineTo(PAGE_MARGIN + CONTENT_WIDTH, this.y)
      .lineWidth(RULE_WIDTH)
      .stroke(RULE_COLOR);
  }

  drawRow(cells: Cell[], padding = 0, backgroundColor?: string): void {
    const lines = cells
      .flatMap(cell => this.wrapCell(cell))
      .sort((first, second) => first.offset - second.offset);
    if (lines.length === 0) {
      return;
    }
    const height = Math.max(...lines.map(line => line.offset + line.height));
    this.reserveHeight(height + 2 * padding);
    if (backgroundColor) {
      this.pdf
        .rect(PAGE_MARGIN, this.y, CONTENT_WIDTH, height + 2 * padding)
        .fill(backgroundColor);
    }
    let top = this.y + padding;
    for (const line of lines) {
      if (top + line.offset + line.height > CONTENT_BOTTOM) {
        this.addPage();
        top = this.y + padding - line.offset;
      }
      const x = PAGE_MARGIN + line.cell.x;
      drawText(
        this.pdf,
        line.text,
        {...line.cell, x, y: top + line.offset},
        line,
      );
    }
    this.y = top + height + padding;
  }

  private wrapCell(cell: Cell): CellLine[] {
    const lines: CellLine[] = [];
    let offset = 0;
    for (const {text: paragraph, ...style} of cell.paragraphs) {
      const height = style.fontSize * LINE_SPACING;
      for (const text of wrapPdfText(this.pdf, paragraph, cell.width, style)) {
        lines.push({...style, text, cell, offset, height});
        offset += height;
      }
    }
    return lines;
  }

  private addPage(): void {
    this.pdf.addPage();
    this.y = PAGE_MARGIN;
    this.onPageAdded?.();
  }
}
