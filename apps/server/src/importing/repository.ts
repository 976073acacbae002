import type {
  DecimalSeparator,
  ImportKind,
  ImportSettings,
  ImportStatus,
  ImportSummary,
  SkippedRow,
  SourceRow,
} from '@counterfoil/domain/importing';
import {sql, type Generated} from 'kysely';
import {toJsonb, type Db} from '../database';
import {requireFound} from '../http';

/** A chunk is one transaction, so its size bounds how long a push waits for the store's lock. */
export const CHUNK_ROW_COUNT = 200;

export interface ImportKey {
  storeId: string;
  id: string;
}

export interface ImportFile extends ImportKey {
  kind: ImportKind;
  state: ImportStatus['state'];
  headers: string[];
  inferredSeparator: DecimalSeparator | null;
  rowCount: number;
  settings: ImportSettings;
  summary: ImportSummary;
  appliedChunkCount: number;
  createdAt: string;
}

declare module '../database/tables' {
  interface Tables {
    importFile: ImportFile;
    importChunk: {
      storeId: string;
      importId: string;
      chunkIndex: number;
      rows: SourceRow[];
      skippedRows: Generated<SkippedRow[]>;
    };
  }
}

export function countChunks({rowCount}: ImportFile): number {
  return Math.ceil(rowCount / CHUNK_ROW_COUNT);
}

export async function insertImport(
  db: Db,
  file: ImportFile,
  jsonChunks: Buffer[],
): Promise<void> {
  await db
    .insertInto('importFile')
    .values({...file, headers: toJsonb(file.headers)})
    .execute();
  for (const [chunkIndex, chunk] of jsonChunks.entries()) {
    await db
      .insertInto('importChunk')
      .values({
        storeId: file.storeId,
        importId: file.id,
        chunkIndex,
        rows: sql`${chunk.toString()}::jsonb`,
      })
      .execute();
  }
}

export async function getImport(
  db: Db,
  {storeId, id}: ImportKey,
): Promise<ImportFile> {
  const file = await db
    .selectFrom('importFile')
    .selectAll()
    .where(builder => builder.and({storeId, id}))
    .executeTakeFirst();
  return requireFound(file, 'import', id);
}

export async function updateImport(
  db: Db,
  {storeId, id}: ImportKey,
  changes: Partial<
    Pick<ImportFile, 'state' | 'settings' | 'summary' | 'appliedChunkCount'>
  >,
): Promise<void> {
  await db
    .updateTable('importFile')
    .set(changes)
    .where(builder => builder.and({storeId, id}))
    .execute();
}

export async function stopRunningImports(
  db: Db,
  {storeId, kind}: ImportFile,
): Promise<void> {
  await db
    .updateTable('importFile')
    .set({state: 'stopped'})
    .where(builder => builder.and({storeId, kind, state: 'running'}))
    .execute();
}

export async function getChunkRows(
  db: Db,
  {storeId, id}: ImportKey,
  chunkIndex: number,
): Promise<SourceRow[]> {
  const chunk = await db
    .selectFrom('importChunk')
    .select('rows')
    .where(builder => builder.and({storeId, importId: id, chunkIndex}))
    .executeTakeFirst();
  return requireFound(chunk, 'import', id).rows;
}

export async function saveSkippedRows(
  db: Db,
  {storeId, id}: ImportKey,
  chunkIndex: number,
  rows: SkippedRow[],
): Promise<void> {
  await db
    .updateTable('importChunk')
    .set({skippedRows: toJsonb(rows)})
    .where(builder => builder.and({storeId, importId: id, chunkIndex}))
    .execute();
}

export async function listSkippedRows(
  db: Db,
  {storeId, id}: ImportKey,
  firstChunkIndex: number,
  chunkCount: number,
): Promise<SkippedRow[]> {
  const chunks = await db
    .selectFrom('importChunk')
    .select('skippedRows')
    .where(builder => builder.and({storeId, importId: id}))
    .where('chunkIndex', '>=', firstChunkIndex)
    .orderBy('chunkIndex')
    .limit(chunkCount)
    .execute();
  return chunks.flatMap(chunk => chunk.skippedRows);
}

export async function deleteOldestImports(
  db: Db,
  storeId: string,
  retainedCount: number,
): Promise<void> {
  const oldest = db
    .selectFrom('importFile')
    .select('id')
    .where('storeId', '=', storeId)
    .orderBy('createdAt', 'desc')
    .offset(retainedCount);
  await db
    .deleteFrom('importFile')
    .where('storeId', '=', storeId)
    .where('state', '<>', 'running')
    .where('id', 'in', oldest)
    .execute();
}

export async function deleteImportsBefore(
  db: Db,
  createdAt: string,
): Promise<void> {
  await db
    .deleteFrom('importFile')
    .where('createdAt', '<', createdAt)
    .execute();
}
