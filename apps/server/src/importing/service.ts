import {randomUUID} from 'node:crypto';
import {
  addToSummary,
  createEmptySummary,
  findColumnIssues,
  getMappedCell,
  inferDecimalSeparator,
  matchColumns,
  mayUseMinorUnit,
  NUMERIC_FIELDS,
  type ImportKind,
  type ImportPreview,
  type ImportSettings,
  type ImportStatus,
  type RowResult,
  type SkippedRowPage,
  type UploadedImport,
} from '@counterfoil/domain/importing';
import type {ServerContext} from '../context';
import type {Db, StoreTransaction} from '../database';
import {enqueueImport} from './jobs';
import {planChunks} from './planChunks';
import {readTable} from './readTable';
import {
  countChunks,
  deleteOldestImports,
  getChunkRows,
  getImport,
  insertImport,
  listSkippedRows,
  stopRunningImports,
  updateImport,
  type ImportKey,
} from './repository';

const MAX_STORED_IMPORTS = 10;
const PREVIEW_ROW_COUNT = 6;
const MAX_EXAMPLE_LENGTH = 60;
const CHUNKS_PER_SKIPPED_PAGE = 20;

export async function uploadImport(
  {db, clock}: ServerContext,
  storeId: string,
  kind: ImportKind,
  bytes: Buffer,
): Promise<UploadedImport> {
  const table = await readTable(storeId, kind, bytes);
  const {sheetName, headers, sample, rowCount} = table;
  const mapping = matchColumns(kind, headers, sample);
  const numericCells = sample.flatMap(cells =>
    NUMERIC_FIELDS.map(field => getMappedCell(cells, mapping, field)),
  );
  const settings: ImportSettings = {
    mapping,
    amountUnit: 'major',
    defaultTaxPercent: '0',
    defaultUnit: 'pcs',
    defaultPriceIncludesTax: true,
  };
  const upload = {id: randomUUID(), kind, rowCount, settings};

  await deleteOldestImports(db, storeId, MAX_STORED_IMPORTS - 1);
  await insertImport(
    db,
    {
      ...upload,
      storeId,
      headers,
      state: 'uploaded',
      inferredSeparator: inferDecimalSeparator(numericCells),
      summary: createEmptySummary(),
      appliedChunkCount: 0,
      createdAt: clock.now().toISOString(),
    },
    table.getChunks(),
  );
  const columns = headers.map((header, index) => ({
    header,
    example:
      sample
        .find(cells => cells[index])
        ?.[index]?.slice(0, MAX_EXAMPLE_LENGTH) ?? '',
  }));
  return {...upload, sheetName, columns};
}

export async function previewImport(
  context: ServerContext,
  key: ImportKey,
  settings: ImportSettings,
): Promise<ImportPreview> {
  const file = await getImport(context.db, key);
  const summary = createEmptySummary();
  const rows: RowResult[] = [];
  for await (const chunk of planChunks(context, {...file, settings})) {
    const {results} = await chunk.calculateChanges();
    addToSummary(summary, results);
    rows.push(
      ...results
        .filter(result => result.outcome !== 'skipped')
        .slice(0, PREVIEW_ROW_COUNT - rows.length),
    );
  }
  const sample = (await getChunkRows(context.db, key, 0)).map(row => row.cells);
  return {
    ...summary,
    rows,
    columnIssues: findColumnIssues(file.headers, sample, settings.mapping),
    mayUseMinorUnit: mayUseMinorUnit(sample, settings.mapping),
  };
}

export async function getImportStatus(
  db: Db,
  key: ImportKey,
): Promise<ImportStatus> {
  const {state, rowCount, summary} = await getImport(db, key);
  return {state, rowCount, ...summary};
}

/** A repeated confirmation returns the status and changes nothing. */
export async function confirmImport(
  {db, storeId, actor}: StoreTransaction,
  id: string,
  settings: ImportSettings,
): Promise<ImportStatus> {
  const file = await getImport(db, {storeId, id});
  if (file.state === 'uploaded') {
    // Two running imports of one file would each create its records.
    await stopRunningImports(db, file);
    await updateImport(db, file, {state: 'running', settings});
    await enqueueImport(db, {id, actor});
  }
  return getImportStatus(db, file);
}

export async function getSkippedRowPage(
  db: Db,
  key: ImportKey,
  cursor: number,
): Promise<SkippedRowPage> {
  const file = await getImport(db, key);
  const nextCursor = cursor + CHUNKS_PER_SKIPPED_PAGE;
  return {
    rows: await listSkippedRows(db, key, cursor, CHUNKS_PER_SKIPPED_PAGE),
    nextCursor: nextCursor < countChunks(file) ? nextCursor : null,
  };
}
