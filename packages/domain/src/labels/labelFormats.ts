import * as z from 'zod';
import {idSchema} from '../validation';

export const MAX_LABEL_COUNT = 2000;

export const LABEL_FORMAT_NAMES = [
  'sheet65',
  'sheet24',
  'roll50x25',
  'roll38x25',
] as const;
export type LabelFormatName = (typeof LABEL_FORMAT_NAMES)[number];

/** A grid of labels, centred on its page. */
export interface LabelFormat {
  pageSizeMm: readonly [width: number, height: number];
  labelSizeMm: readonly [width: number, height: number];
  columnCount: number;
  rowCount: number;
  columnGapMm: number;
}

const A4_SHEET = {pageSizeMm: [210, 297], columnGapMm: 2.54} as const;
const ROLL = {columnCount: 1, rowCount: 1, columnGapMm: 0};

/** The sheets match Avery L7651 and L7159. */
export const LABEL_FORMATS: Record<LabelFormatName, LabelFormat> = {
  sheet65: {
    ...A4_SHEET,
    labelSizeMm: [38.1, 21.2],
    columnCount: 5,
    rowCount: 13,
  },
  sheet24: {
    ...A4_SHEET,
    labelSizeMm: [63.5, 33.9],
    columnCount: 3,
    rowCount: 8,
  },
  roll50x25: {...ROLL, pageSizeMm: [50, 25], labelSizeMm: [50, 25]},
  roll38x25: {...ROLL, pageSizeMm: [38, 25], labelSizeMm: [38, 25]},
};

const labelEntrySchema = z.object({
  itemId: idSchema,
  count: z.int().min(1).max(MAX_LABEL_COUNT),
});
export type LabelEntry = z.infer<typeof labelEntrySchema>;

export function countLabels(entries: readonly LabelEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.count, 0);
}

export const labelRequestSchema = z.object({
  format: z.enum(LABEL_FORMAT_NAMES),
  entries: z
    .array(labelEntrySchema)
    .min(1)
    .refine(
      entries => countLabels(entries) <= MAX_LABEL_COUNT,
      `must add up to at most ${MAX_LABEL_COUNT} labels`,
    ),
});
export type LabelRequest = z.infer<typeof labelRequestSchema>;
