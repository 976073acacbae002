export interface ThermalPaper {
  widthDots: number;
  /** Characters per line in the printer's font A. */
  columnCount: number;
  hasCutter: boolean;
}

export const THERMAL_PAPER_NAMES = ['mm58', 'mm80', 'mm80Narrow'] as const;
export type ThermalPaperName = (typeof THERMAL_PAPER_NAMES)[number];

export const THERMAL_PAPERS: Record<ThermalPaperName, ThermalPaper> = {
  mm58: {widthDots: 384, columnCount: 32, hasCutter: false},
  mm80: {widthDots: 576, columnCount: 48, hasCutter: true},
  mm80Narrow: {widthDots: 512, columnCount: 42, hasCutter: true},
};
