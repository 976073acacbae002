import type {RecordMatcher} from './RecordMatcher';
import {RowReader, type FileContext, type ParsedRow} from './RowReader';
import {isImportError, type ImportIssue, type SourceRow} from './schemas';

const TOTAL_ROW_PATTERN = /^(grand |sub ?)?totals?:?$/i;

/** A parsed row and the record that it creates or updates. */
export interface PlannedRow<Values> {
  rowNumber: number;
  id: string;
  isNew: boolean;
  values: Values;
  issues: ImportIssue[];
}

export interface PlanContext<Values> {
  file: FileContext;
  matcher: RecordMatcher;
  parseRow: (reader: RowReader) => ParsedRow<Values>;
  createId: () => string;
}

/** Call it for every row in file order: the first valid row with a given code or name wins. */
export function planRow<Values>(
  {rowNumber, cells}: SourceRow,
  {file, matcher, parseRow, createId}: PlanContext<Values>,
): PlannedRow<Values> {
  const reader = new RowReader(file, cells);
  const {issues} = reader;
  const isValid = (): boolean => !issues.some(isImportError);

  const row = parseRow(reader);
  if (cells.length > file.headers.length) {
    issues.splice(0, issues.length, {code: 'extraCells'});
  } else if (
    TOTAL_ROW_PATTERN.test(cells.find(Boolean) ?? '') &&
    !row.keys.some(({key}) => /\d/.test(key))
  ) {
    issues.splice(0, issues.length, {code: 'totalRow'});
  }
  const storedId = isValid() ? matcher.findRecordId(row, reader) : undefined;
  if (isValid() && !storedId) {
    issues.push(
      ...(row.name ? [] : [reader.createIssue('missingValue', 'name')]),
      ...reader.creationIssues,
    );
  }
  const id = storedId ?? createId();
  if (isValid()) {
    matcher.claimRecord(id, row, rowNumber);
  }
  return {rowNumber, id, isNew: !storedId, values: row.values, issues};
}
