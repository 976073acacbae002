import * as z from 'zod';
import {unitSchema} from '../schemas';
import {idSchema, percentSchema, priceSchema} from '../validation';
import {IMPORT_FIELDS, IMPORT_KINDS} from './fields';

export const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_WORKBOOK_EXPANDED_BYTES = 120 * MEGABYTE;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_COLUMNS = 250;

export const importKindSchema = z.enum(IMPORT_KINDS);
const importFieldSchema = z.enum([
  ...IMPORT_FIELDS.items,
  ...IMPORT_FIELDS.customers,
]);

const decimalSeparatorSchema = z.enum(['.', ',']);
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;

/** Defaults apply to new items only. A blank cell never changes a stored value. */
export const importSettingsSchema = z.object({
  mapping: z.partialRecord(
    importFieldSchema,
    z.int().min(0).max(MAX_IMPORT_COLUMNS),
  ),
  /** "minor" means that amounts are in paise or cents. */
  amountUnit: z.enum(['major', 'minor']),
  /** Absent, the file's other numbers decide. */
  decimalSeparator: decimalSeparatorSchema.nullish(),
  defaultTaxPercent: percentSchema,
  defaultUnit: unitSchema,
  defaultPriceIncludesTax: z.boolean(),
  defaultPrice: priceSchema.nullish(),
});
export type ImportSettings = z.infer<typeof importSettingsSchema>;

/** Reasons for skipping a row. */
const ERROR_CODES = [
  'missingValue',
  'noItemData',
  'totalRow',
  'extraCells',
  'notANumber',
  'ambiguousNumber',
  'negativeNumber',
  'tooManyDecimals',
  'tooLong',
  'invalidValue',
  'notYesOrNo',
  'notATrackingMode',
  'notWholeMonths',
  'tooManyEntries',
  'repeatedCode',
  'scientificNotation',
  'packSize',
  'priceAboveMrp',
  'duplicateKey',
  'keyInUse',
  'duplicateRow',
  'ambiguousName',
] as const;
/** Interpretations that do not stop a row. */
const NOTE_CODES = [
  'numberInterpreted',
  'damagedValueIgnored',
  'isbnConverted',
  'leadingZeroLost',
  'zeroPrice',
  'defaultPriceUsed',
  'defaultTaxUsed',
  'stockKept',
  'stockCleared',
  'unitChanged',
  'balanceKept',
  'taxRateCreated',
] as const;
/** Remarks about a whole column. */
const COLUMN_CODES = [
  'packSizeColumn',
  'quantityReadAsStock',
  'quantityNotUsed',
] as const;

const importIssueSchema = z.object({
  code: z.enum([...ERROR_CODES, ...NOTE_CODES, ...COLUMN_CODES]),
  field: importFieldSchema.optional(),
  value: z.string().optional(),
  /** What value was read as, or the row number or name that it conflicts with. */
  detail: z.string().optional(),
});
export type ImportIssue = z.infer<typeof importIssueSchema>;

export function isImportError(issue: ImportIssue): boolean {
  return (ERROR_CODES as readonly string[]).includes(issue.code);
}

export const IMPORT_OUTCOMES = [
  'created',
  'updated',
  'unchanged',
  'skipped',
] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

/** rowNumber counts from 1 and includes titles and the header, as a spreadsheet does. */
const sourceRowSchema = z.object({
  rowNumber: z.int(),
  cells: z.array(z.string()),
});
export type SourceRow = z.infer<typeof sourceRowSchema>;

export const uploadedImportSchema = z.object({
  id: idSchema,
  kind: importKindSchema,
  /** The sheet that was read, when the workbook has several. */
  sheetName: z.string().nullable(),
  rowCount: z.int(),
  columns: z.array(z.object({header: z.string(), example: z.string()})),
  settings: importSettingsSchema,
});
export type UploadedImport = z.infer<typeof uploadedImportSchema>;

const importSummarySchema = z.object({
  counts: z.record(z.enum(IMPORT_OUTCOMES), z.int()),
  /** One group per code and field, with its first occurrences. */
  issueGroups: z.array(
    z.object({
      key: z.string(),
      rowCount: z.int(),
      examples: z.array(importIssueSchema.extend({rowNumber: z.int()})),
    }),
  ),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

const rowResultSchema = z.object({
  rowNumber: z.int(),
  outcome: z.enum(IMPORT_OUTCOMES),
  issues: z.array(importIssueSchema),
  /** The main fields as they would be stored. */
  values: z.partialRecord(importFieldSchema, z.string().nullish()),
});
export type RowResult = z.infer<typeof rowResultSchema>;

export const importPreviewSchema = importSummarySchema.extend({
  columnIssues: z.array(importIssueSchema),
  /** Every price is a multiple of 100, as prices in paise or cents are. */
  mayUseMinorUnit: z.boolean(),
  /** The first rows that would not be skipped. */
  rows: z.array(rowResultSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importStatusSchema = importSummarySchema.extend({
  /** "stopped" means that a later import of the same kind replaced it. */
  state: z.enum(['uploaded', 'running', 'finished', 'stopped']),
  rowCount: z.int(),
});
export type ImportStatus = z.infer<typeof importStatusSchema>;

const skippedRowSchema = sourceRowSchema.extend({
  issues: z.array(importIssueSchema),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const skippedRowPageSchema = z.object({
  rows: z.array(skippedRowSchema),
  nextCursor: z.int().nullable(),
});
export type SkippedRowPage = z.infer<typeof skippedRowPageSchema>;
