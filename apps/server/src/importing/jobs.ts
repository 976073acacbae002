import {addToSummary, isImportError} from '@counterfoil/domain/importing';
import type {JobFactory, ServerContext} from '../context';
import {writeToStore, type Db, type StoreTransaction} from '../database';
import type {Actor} from '../http';
import {enqueueJob} from '../jobs/enqueueJob';
import {planChunks, type PlannedChunk} from './planChunks';
import {
  countChunks,
  getImport,
  saveSkippedRows,
  updateImport,
} from './repository';

// Well below the time after which a job counts as killed.
const MAX_RUN_MS = 60_000;

interface ImportJob {
  id: string;
  /** The owner who confirmed the import, for the audit log. */
  actor: Actor;
}

export function enqueueImport(db: Db, job: ImportJob): Promise<void> {
  return enqueueJob(db, 'runImport', job);
}

/** Commits the chunk together with the import's progress, so that it applies once. Returns whether to continue. */
async function applyChunk(
  transaction: StoreTransaction,
  id: string,
  {chunkIndex, sourceRows, calculateChanges}: PlannedChunk,
): Promise<boolean> {
  const {db, storeId} = transaction;
  const file = await getImport(db, {storeId, id});
  if (file.state !== 'running' || file.appliedChunkCount !== chunkIndex) {
    return false;
  }
  const {results, save} = await calculateChanges(transaction);
  await save(transaction);

  const skippedRows = sourceRows.flatMap((row, index) => {
    const result = results[index];
    return result?.outcome === 'skipped'
      ? [{...row, issues: result.issues.filter(isImportError)}]
      : [];
  });
  await saveSkippedRows(db, file, chunkIndex, skippedRows);
  addToSummary(file.summary, results);
  const appliedChunkCount = chunkIndex + 1;
  const isFinished = appliedChunkCount === countChunks(file);
  await updateImport(db, file, {
    appliedChunkCount,
    summary: file.summary,
    state: isFinished ? 'finished' : 'running',
  });
  return !isFinished;
}

async function runImport(
  context: ServerContext,
  job: ImportJob,
): Promise<void> {
  const {id, actor} = job;
  const deadline = performance.now() + MAX_RUN_MS;
  const file = await getImport(context.db, {storeId: actor.storeId, id});
  // Applied chunks are planned again, because their rows decide which later rows are duplicates.
  for await (const chunk of planChunks(context, file)) {
    if (chunk.chunkIndex < file.appliedChunkCount) {
      continue;
    }
    if (
      !(await writeToStore(context, actor, transaction =>
        applyChunk(transaction, id, chunk),
      ))
    ) {
      return;
    }
    if (performance.now() > deadline) {
      return enqueueImport(context.db, job);
    }
  }
}

export const createImportJobs: JobFactory = context => ({
  runImport: payload => runImport(context, payload as ImportJob),
});
