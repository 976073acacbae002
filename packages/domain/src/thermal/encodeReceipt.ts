import type {DocumentContent, NarrowLine} from '../receipt';
import {isPrintableAscii, layoutThermalLines} from './layoutThermalLines';
import type {ThermalPaper} from './paper';
import {
  alignBitmap,
  doubleBitmapHeight,
  getRowByteCount,
  type LineBitmap,
  type TextRasterizer,
} from './raster';
import {transliterateText} from './transliterate';

// These few commands are written out because @point-of-sale/receipt-printer-encoder
// needs the globals ImageData and structuredClone, which React Native lacks.
const ESC = 0x1b;
const GS = 0x1d;
const LINE_FEED = 0x0a;
const INITIALIZE = [ESC, 0x40];
const SELECT_PRINT_MODE = [ESC, 0x21];
const PRINT_RASTER = [GS, 0x76, 0x30, 0];
const FEED_PAST_TEAR_BAR = [ESC, 0x64, 5];
const PARTIAL_CUT = [GS, 0x56, 1];

/** "large" is bold at double height, which keeps the column count. */
const PRINT_MODES = {normal: 0x00, bold: 0x08, large: 0x18};

type BitmapsByText = Map<string, LineBitmap | undefined>;

function needsRaster({text, value = ''}: NarrowLine): boolean {
  return !isPrintableAscii(text + value);
}

function encodeTextLine(line: NarrowLine, columnCount: number): number[] {
  const indent = line.isCentered ? (columnCount - line.text.length) / 2 : 0;
  const left = ' '.repeat(Math.floor(indent)) + line.text;
  const text = left + (line.value ?? '').padStart(columnCount - left.length);
  return [
    ...SELECT_PRINT_MODE,
    PRINT_MODES[line.emphasis ?? 'normal'],
    ...Array.from(text.trimEnd(), character => character.charCodeAt(0)),
    LINE_FEED,
  ];
}

function encodeRasterLine(line: NarrowLine, bitmaps: BitmapsByText): number[] {
  const textBitmap = bitmaps.get(line.text);
  const valueBitmap = bitmaps.get(line.value ?? '');
  const left = textBitmap && alignBitmap(textBitmap, line.isCentered ? 0.5 : 0);
  const right = valueBitmap && alignBitmap(valueBitmap, 1);
  const bitmap =
    left?.map((byte, index) => byte | (right?.[index] ?? 0)) ?? right;
  if (!bitmap) {
    return [];
  }
  const rowByteCount = getRowByteCount(bitmap);
  const dots = line.emphasis === 'large' ? doubleBitmapHeight(bitmap) : bitmap;
  const size = [rowByteCount, 0, dots.length / rowByteCount, 0];
  return [...PRINT_RASTER, ...size, ...dots];
}

function encodeLines(
  lines: NarrowLine[],
  paper: ThermalPaper,
  bitmaps: BitmapsByText = new Map(),
): Uint8Array {
  return Uint8Array.from(
    [
      INITIALIZE,
      ...lines.map(line =>
        needsRaster(line)
          ? encodeRasterLine(line, bitmaps)
          : encodeTextLine(line, paper.columnCount),
      ),
      FEED_PAST_TEAR_BAR,
      paper.hasCutter ? PARTIAL_CUT : [],
    ].flat(),
  );
}

/** Resolves to null when the rasterizer fails, or leaves a text blank. */
async function rasterizeLines(
  lines: NarrowLine[],
  paper: ThermalPaper,
  rasterize: TextRasterizer,
): Promise<BitmapsByText | null> {
  const parts = lines
    .filter(needsRaster)
    .flatMap(({text, value = ''}) => [text, value]);
  const texts = [...new Set(parts)].filter(Boolean);
  const bitmaps = texts.length
    ? await rasterize(texts, paper.widthDots).catch(() => [])
    : [];
  return texts.every((_text, index) => bitmaps[index]?.some(Boolean))
    ? new Map(texts.map((text, index) => [text, bitmaps[index]]))
    : null;
}

/**
 * Encodes a document as ESC/POS. Only ASCII is sent as text, since it is the same
 * in every code page. Other lines are sent as images or, failing that, transliterated.
 */
export async function encodeReceipt(
  content: DocumentContent,
  paper: ThermalPaper,
  rasterize: TextRasterizer,
): Promise<Uint8Array> {
  const lines = layoutThermalLines(content, paper.columnCount);
  const bitmaps = await rasterizeLines(lines, paper, rasterize);
  if (bitmaps) {
    return encodeLines(lines, paper, bitmaps);
  }
  return encodeLines(
    layoutThermalLines(content, paper.columnCount, transliterateText),
    paper,
  );
}
