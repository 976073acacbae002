export const RASTER_LINE_HEIGHT_DOTS = 32;

const RGBA_BYTE_COUNT = 4;
const DOTS_PER_BYTE = 8;
/** Above the midpoint, so that thin antialiased strokes survive. */
const BLACK_THRESHOLD = 160;

/** One line of text across the paper: RASTER_LINE_HEIGHT_DOTS rows of 1 bit per dot, leftmost dot first. */
export type LineBitmap = Uint8Array;

/** Draws each text at the left edge of its own bitmap. */
export type TextRasterizer = (
  texts: string[],
  widthDots: number,
) => Promise<LineBitmap[]>;

/** Splits an opaque greyscale image of stacked lines into their bitmaps. */
export function splitLineBitmaps(
  rgbaPixels: Uint8Array,
  widthDots: number,
): LineBitmap[] {
  const bytes = new Uint8Array(
    rgbaPixels.length / RGBA_BYTE_COUNT / DOTS_PER_BYTE,
  ).map((_byte, byteIndex) => {
    let byte = 0;
    for (let bit = 0; bit < DOTS_PER_BYTE; bit += 1) {
      const offset = (byteIndex * DOTS_PER_BYTE + bit) * RGBA_BYTE_COUNT;
      byte = (byte << 1) | Number((rgbaPixels[offset] ?? 0) < BLACK_THRESHOLD);
    }
    return byte;
  });
  const byteCount = (widthDots / DOTS_PER_BYTE) * RASTER_LINE_HEIGHT_DOTS;
  return Array.from({length: bytes.length / byteCount}, (_bitmap, index) =>
    bytes.subarray(index * byteCount, (index + 1) * byteCount),
  );
}

export function getRowByteCount(bitmap: LineBitmap): number {
  return bitmap.length / RASTER_LINE_HEIGHT_DOTS;
}

/** Moves the text to the right by a fraction of the blank space beside it. */
export function alignBitmap(bitmap: LineBitmap, fraction: number): LineBitmap {
  const rowByteCount = getRowByteCount(bitmap);
  const usedByteCount = bitmap.reduce(
    (count, byte, index) =>
      byte ? Math.max(count, (index % rowByteCount) + 1) : count,
    0,
  );
  const shift = Math.floor((rowByteCount - usedByteCount) * fraction);
  // The bytes that cross into the next row are blank.
  return bitmap.map((_byte, index) => bitmap[index - shift] ?? 0);
}

/** Repeats each row of dots, as the printer does for double-height text. */
export function doubleBitmapHeight(bitmap: LineBitmap): Uint8Array {
  const rowByteCount = getRowByteCount(bitmap);
  return new Uint8Array(2 * bitmap.length).map((_byte, index) => {
    const rowIndex = Math.floor(index / rowByteCount / 2);
    return bitmap[rowIndex * rowByteCount + (index % rowByteCount)] ?? 0;
  });
}
