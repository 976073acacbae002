import * as z from 'zod';
import {createTextSchema} from '../validation';

const MAX_TEXT_LENGTH = 1000;
/** Short enough that a table's header row always fits on a page. */
const MAX_HEADER_LENGTH = 40;
const MAX_LIST_LENGTH = 20;
const MAX_COLUMN_COUNT = 12;
const MAX_ROWS_PER_SECTION = 5000;

const textSchema = createTextSchema(MAX_TEXT_LENGTH);
const textListSchema = z.array(textSchema).max(MAX_LIST_LENGTH);

const partySchema = z.object({name: textSchema, details: textListSchema});
export type DocumentParty = z.infer<typeof partySchema>;

const fieldSchema = z.object({label: textSchema, value: textSchema});
export type DocumentField = z.infer<typeof fieldSchema>;

const rowSchema = z.object({
  label: textSchema,
  value: textSchema.optional(),
  /** The table cells between label and value, on a full page. */
  cells: z.array(textSchema).max(MAX_COLUMN_COUNT).optional(),
  /** The same facts as short lines, for narrow paper and text. */
  details: textListSchema.optional(),
  /** Shown under the label in every layout. */
  notes: textListSchema.optional(),
  isEmphasized: z.boolean().optional(),
});
export type DocumentRow = z.infer<typeof rowSchema>;

const sectionSchema = z.object({
  heading: textSchema.optional(),
  /** Headers for label, each cell and value. With them, a full page shows the section as a table. */
  columns: z
    .array(createTextSchema(MAX_HEADER_LENGTH))
    .min(2)
    .max(MAX_COLUMN_COUNT)
    .optional(),
  rows: z.array(rowSchema).max(MAX_ROWS_PER_SECTION),
});
export type DocumentSection = z.infer<typeof sectionSchema>;

/** What a document says, as formatted text. Layouts arrange it and calculate nothing. */
export const documentContentSchema = z.object({
  title: textSchema,
  issuer: partySchema.optional(),
  recipient: partySchema.optional(),
  /** A status that must not be overlooked, such as CANCELLED. */
  stamp: createTextSchema(MAX_HEADER_LENGTH).optional(),
  /** A statement that the law requires at the top. */
  declaration: textSchema.optional(),
  fields: z.array(fieldSchema).max(MAX_LIST_LENGTH),
  sections: z.array(sectionSchema).max(MAX_LIST_LENGTH),
  notes: textListSchema.optional(),
  /** The lines above and below the signature space on a full page. */
  signatory: z.array(textSchema).length(2).optional(),
});
export type DocumentContent = z.infer<typeof documentContentSchema>;

export const RECIPIENT_LABEL = 'Customer';

/** Returns one text for each column of the section on a full page. */
export function getTableCells(
  row: DocumentRow,
  {columns = []}: DocumentSection,
): string[] {
  const middleCells = columns
    .slice(1, -1)
    .map((_header, index) => row.cells?.[index] ?? '');
  return [row.label, ...middleCells, row.value ?? ''];
}

/** Returns the lines under a row's label on a full page, where a table's cells replace the details. */
export function getFullPageNotes(
  row: DocumentRow,
  section: DocumentSection,
): string[] {
  const details = section.columns ? [] : (row.details ?? []);
  return [...details, ...(row.notes ?? [])];
}

/** A list without a heading that follows a table holds its totals, and sits under its amounts on a full page. */
export function isTotalsSection(
  section: DocumentSection,
  sections: DocumentSection[],
): boolean {
  const earlierSections = sections.slice(0, sections.indexOf(section));
  return (
    !section.columns &&
    !section.heading &&
    earlierSections.some(({columns}) => columns)
  );
}
