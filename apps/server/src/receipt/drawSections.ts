import {
  getFullPageNotes,
  getTableCells,
  isTotalsSection,
  type DocumentSection,
} from '@counterfoil/domain/receipt';
import {measureText, type TextStyle} from '../pdf';
import {iterateWithoutBlocking} from '../scheduling/iterateWithoutBlocking';
import {CONTENT_WIDTH, type Cell, type PageWriter} from './PageWriter';
import {createParagraphs, TEXT_STYLES, TINT_COLOR} from './styles';

// Lengths are in points.
const SECTION_GAP = 10;
const CELL_PADDING = 5;
const TABLE_ROW_PADDING = 3;
const LIST_ROW_PADDING = 1.5;
const LIST_ROW_HEIGHT = 18;
const TOTALS_WIDTH = 260;
const MIN_LABEL_WIDTH = 130;
const MIN_TABLE_HEIGHT = 80;
const MIN_FONT_SCALE = 0.6;

interface GridRow {
  texts: string[];
  style: TextStyle;
  notes?: string[];
}

interface Grid {
  x: number;
  widths: number[];
  fontScale: number;
}

/** Gives each column after the first the width of its widest text, and shrinks the font if they leave too little for labels. */
async function measureGrid(
  writer: PageWriter,
  rows: GridRow[],
  totalWidth: number,
): Promise<Grid> {
  const figureWidths: number[] = [];
  for await (const {texts, style} of iterateWithoutBlocking(rows)) {
    texts.slice(1).forEach((text, index) => {
      const width = measureText(writer.pdf, text, style) + 2 * CELL_PADDING;
      figureWidths[index] = Math.max(figureWidths[index] ?? 0, width + 1);
    });
  }
  const figureWidth = figureWidths.reduce((sum, width) => sum + width, 0);
  const scale = Math.min(1, (totalWidth - MIN_LABEL_WIDTH) / figureWidth);
  return {
    x: CONTENT_WIDTH - totalWidth,
    widths: [
      totalWidth - figureWidth * scale,
      ...figureWidths.map(width => width * scale),
    ],
    fontScale: Math.max(scale, MIN_FONT_SCALE),
  };
}

function createCells(
  {x, widths, fontScale}: Grid,
  {texts, style, notes = []}: GridRow,
): Cell[] {
  const scaledStyle = {...style, fontSize: style.fontSize * fontScale};
  const padding = CELL_PADDING * fontScale;
  return widths.map((width, index) => ({
    x: widths.slice(0, index).reduce((sum, next) => sum + next, x + padding),
    width: width - 2 * padding,
    align: index === 0 ? 'left' : 'right',
    paragraphs: [
      ...createParagraphs(scaledStyle, texts[index]),
      ...(index === 0 ? createParagraphs(TEXT_STYLES.note, ...notes) : []),
    ],
  }));
}

function createGridRows(
  section: DocumentSection,
  emphasizedStyle: TextStyle,
): GridRow[] {
  return section.rows.map(row => ({
    texts: getTableCells(row, section),
    style: row.isEmphasized ? emphasizedStyle : TEXT_STYLES.body,
    notes: getFullPageNotes(row, section),
  }));
}

async function drawTable(
  writer: PageWriter,
  section: DocumentSection,
  columns: string[],
): Promise<void> {
  const header = {texts: columns, style: TEXT_STYLES.strong};
  const rows = createGridRows(section, TEXT_STYLES.strong);
  const grid = await measureGrid(writer, [header, ...rows], CONTENT_WIDTH);
  const drawHeader = (): void =>
    writer.drawRow(createCells(grid, header), TABLE_ROW_PADDING, TINT_COLOR);
  drawHeader();
  writer.onPageAdded = drawHeader;
  for await (const row of iterateWithoutBlocking(rows)) {
    writer.drawRow(createCells(grid, row), TABLE_ROW_PADDING);
    writer.drawRule();
  }
  writer.onPageAdded = null;
}

async function drawList(
  writer: PageWriter,
  section: DocumentSection,
  width: number,
): Promise<void> {
  const rows = createGridRows(section, TEXT_STYLES.total);
  const grid = await measureGrid(writer, rows, width);
  for await (const row of iterateWithoutBlocking(rows)) {
    if (row.style === TEXT_STYLES.total && row !== rows[0]) {
      writer.addSpace(LIST_ROW_PADDING);
      writer.drawRule(grid.x);
    }
    writer.drawRow(createCells(grid, row), LIST_ROW_PADDING);
  }
}

export async function drawSections(
  writer: PageWriter,
  sections: DocumentSection[],
): Promise<void> {
  for (const section of sections) {
    const {heading, columns, rows} = section;
    writer.addSpace(SECTION_GAP);
    writer.reserveHeight(
      columns ? MIN_TABLE_HEIGHT : (rows.length + 1) * LIST_ROW_HEIGHT,
    );
    writer.drawRow([
      {
        x: CELL_PADDING,
        width: CONTENT_WIDTH - 2 * CELL_PADDING,
        paragraphs: createParagraphs(TEXT_STYLES.total, heading),
      },
    ]);
    if (columns) {
      await drawTable(writer, section, columns);
    } else {
      await drawList(
        writer,
        section,
        isTotalsSection(section, sections) ? TOTALS_WIDTH : CONTENT_WIDTH,
      );
    }
  }
}
