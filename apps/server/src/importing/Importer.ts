import {
  isImportError,
  type ImportIssue,
  type ImportSettings,
  type ParsedRow,
  type PlannedRow,
  type RowReader,
  type RowResult,
  type StoredIdentity,
} from '@counterfoil/domain/importing';
import type {StoreTransaction} from '../database';

export type ImportScope = Pick<
  StoreTransaction,
  'db' | 'storeId' | 'store' | 'now'
> & {settings: ImportSettings};

/** A preview reads results. A confirmed import also calls save, so the two cannot differ. */
export interface ChunkChanges {
  /** One for each row, in order. */
  results: RowResult[];
  save: (transaction: StoreTransaction) => Promise<void>;
}

/** What differs between importing items, customers and suppliers. */
export interface Importer<Values> {
  listIdentities(scope: ImportScope): AsyncIterable<StoredIdentity>;
  createParser(
    scope: ImportScope,
  ): Promise<(reader: RowReader) => ParsedRow<Values>>;
  calculateChanges(
    scope: ImportScope,
    rows: PlannedRow<Values>[],
  ): Promise<ChunkChanges>;
}

export const IDENTITY_FETCH_SIZE = 2000;

export function getStoredIds(rows: readonly PlannedRow<unknown>[]): string[] {
  return rows.filter(row => !row.isNew).map(row => row.id);
}

export function hasErrors(issues: readonly ImportIssue[]): boolean {
  return issues.some(isImportError);
}

export function createSkippedResult({
  rowNumber,
  issues,
}: Pick<RowResult, 'rowNumber' | 'issues'>): RowResult {
  return {
    rowNumber,
    outcome: 'skipped',
    issues: issues.filter(isImportError),
    values: {},
  };
}

export function createSavedResult(
  {rowNumber, issues, isNew}: PlannedRow<unknown>,
  isChanged: boolean,
  values: RowResult['values'],
): RowResult {
  const storedOutcome = isChanged ? 'updated' : 'unchanged';
  return {
    rowNumber,
    outcome: isNew ? 'created' : storedOutcome,
    issues,
    values,
  };
}
