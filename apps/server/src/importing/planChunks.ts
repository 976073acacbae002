import {
  planRow,
  RecordMatcher,
  type ImportKind,
  type PlannedRow,
  type SourceRow,
} from '@counterfoil/domain/importing';
import {v7 as createId} from 'uuid';
import type {ServerContext} from '../context';
import {iterateWithoutBlocking} from '../scheduling/iterateWithoutBlocking';
import {getStoreRow} from '../stores/repository';
import {customerImporter} from './customerImporter';
import type {ChunkChanges, Importer, ImportScope} from './Importer';
import {itemImporter} from './itemImporter';
import {countChunks, getChunkRows, type ImportFile} from './repository';
import {supplierImporter} from './supplierImporter';

const IMPORTERS: Record<ImportKind, Importer<unknown>> = {
  items: itemImporter,
  customers: customerImporter,
  suppliers: supplierImporter,
};

export interface PlannedChunk {
  chunkIndex: number;
  sourceRows: SourceRow[];
  /** Compares the rows with the stored records, inside transaction when one is given. */
  calculateChanges: (
    transaction?: Omit<ImportScope, 'settings'>,
  ) => Promise<ChunkChanges>;
}

/** Parses the file with its settings and matches each row to a record, one chunk at a time. It writes nothing. */
export async function* planChunks(
  {db, clock}: ServerContext,
  file: ImportFile,
): AsyncGenerator<PlannedChunk> {
  const {storeId, settings} = file;
  const importer = IMPORTERS[file.kind];
  const scope = {
    db,
    storeId,
    settings,
    store: await getStoreRow(db, storeId),
    now: clock.now().toISOString(),
  };
  const parseRow = await importer.createParser(scope);
  const matcher = new RecordMatcher();
  for await (const identity of importer.listIdentities(scope)) {
    matcher.addStored(identity);
  }

  for (let chunkIndex = 0; chunkIndex < countChunks(file); chunkIndex += 1) {
    const sourceRows = await getChunkRows(db, file, chunkIndex);
    const rows: PlannedRow<unknown>[] = [];
    for await (const row of iterateWithoutBlocking(sourceRows)) {
      rows.push(planRow(row, {file, matcher, parseRow, createId}));
    }
    yield {
      chunkIndex,
      sourceRows,
      calculateChanges: transaction =>
        importer.calculateChanges({...scope, ...transaction}, rows),
    };
  }
}
