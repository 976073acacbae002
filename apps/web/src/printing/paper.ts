export type PaperName = '58mm' | '80mm' | 'a4';

export interface PaperSize {
  widthMm: number;
  /** Omitted for a roll, whose page is as long as its content. */
  heightMm?: number;
  marginMm?: number;
}

const MM_PER_CSS_PIXEL = 25.4 / 96;

/** The roll margins leave the 48 mm and 72 mm that thermal heads print. */
const PAPER_SIZES: Record<PaperName, PaperSize> = {
  '58mm': {widthMm: 58, marginMm: 5},
  '80mm': {widthMm: 80, marginMm: 4},
  a4: {widthMm: 210, heightMm: 297, marginMm: 12},
};

export function getPaperSize(paper: PaperName | PaperSize): PaperSize {
  return typeof paper === 'string' ? PAPER_SIZES[paper] : paper;
}

export function getContentWidthMm({widthMm, marginMm = 0}: PaperSize): number {
  return widthMm - 2 * marginMm;
}

/** `@page size` needs two lengths, so a roll's length is measured from its content. */
export function createPageRule(
  {widthMm, heightMm, marginMm = 0}: PaperSize,
  contentHeightPx: number,
): string {
  const rollLengthMm =
    Math.ceil((contentHeightPx + 1) * MM_PER_CSS_PIXEL) + 2 * marginMm;
  // A page that is wider than it is long would be rotated to landscape.
  const pageHeightMm = heightMm ?? Math.max(rollLengthMm, widthMm + 1);
  return `@page { size: ${widthMm}mm ${pageHeightMm}mm; margin: ${marginMm}mm; }`;
}
