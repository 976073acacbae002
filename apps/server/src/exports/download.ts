import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {formatCsv, formatCsvRows, type CsvCell} from '@counterfoil/domain/csv';
import type {FastifyReply} from 'fastify';
import {ZipFile} from 'yazl';
import {iterateWithoutBlocking} from '../scheduling/iterateWithoutBlocking';

const IDLE_TIMEOUT_MS = 120_000;
/** zlib handles each chunk on another thread, which costs more than compressing a short one. */
const MIN_CHUNK_LENGTH = 32_768;
/** Enough to spread the cost of a call to the CSV library, and few enough to fit in a time slice. */
const ROWS_PER_BATCH = 20;

/** A small batch blocks other requests briefly, and is collected before V8 moves it to the old generation. */
export const EXPORT_FETCH_SIZE = 100;
export const CSV_TYPE = 'text/csv; charset=utf-8';
export const JSON_TYPE = 'application/json; charset=utf-8';
export const ZIP_TYPE = 'application/zip';

export type TextChunks = AsyncIterable<string> | Iterable<string>;

async function* generateBatches<Row>(
  rows: AsyncIterable<Row> | Iterable<Row>,
): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === ROWS_PER_BATCH) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** Formats rows as they arrive, so memory does not grow with their number. */
export async function* generateCsv<Row>(
  header: string[],
  rows: AsyncIterable<Row> | Iterable<Row>,
  getCells: (row: Row) => CsvCell[],
): AsyncGenerator<string> {
  yield formatCsv(header, []);
  for await (const batch of generateBatches(rows)) {
    yield formatCsvRows(batch.map(row => getCells(row)));
  }
}

/** Formats `{"rows": […]}` as the rows arrive. It yields nothing before the first, so a failed query still gets an error status. */
export async function* generateJsonRows(
  rows: AsyncIterable<object> | Iterable<object>,
): AsyncGenerator<string> {
  let hasRows = false;
  for await (const batch of generateBatches(rows)) {
    yield (
      (hasRows ? ',' : '{"rows":[') +
      batch.map(row => JSON.stringify(row)).join()
    );
    hasRows = true;
  }
  yield hasRows ? ']}' : '{"rows":[]}';
}

async function* joinShortChunks(chunks: TextChunks): AsyncGenerator<string> {
  let text = '';
  for await (const chunk of chunks) {
    text += chunk;
    if (text.length >= MIN_CHUNK_LENGTH) {
      yield text;
      text = '';
    }
  }
  yield text;
}

/** Other requests run between chunks, so each should take little time to produce. */
function createTextStream(chunks: TextChunks, signal?: AbortSignal): Readable {
  return Readable.from(joinShortChunks(iterateWithoutBlocking(chunks)), {
    objectMode: false,
    signal,
  });
}

export type AddZipEntry = (
  fileName: string,
  chunks: TextChunks,
) => Promise<void>;

/**
 * Streams the entries that addEntries adds, one after another. When the client
 * disconnects, the pending addEntry rejects, which releases its database cursor.
 */
export function createZipStream(
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const closeController = new AbortController();
  output.once('close', () => closeController.abort());

  const addEntry: AddZipEntry = (fileName, chunks) => {
    const input = createTextStream(chunks, closeController.signal);
    zip.addReadStream(input, fileName);
    return finished(input);
  };
  addEntries(addEntry).then(
    () => zip.end(),
    (error: Error) => output.destroy(error),
  );
  return output;
}

export function sendStream(
  reply: FastifyReply,
  contentType: string,
  content: Readable | TextChunks,
): FastifyReply {
  const {config, url} = reply.routeOptions;
  if (!config.isStreamed) {
    throw new Error(`route ${url} must set config.isStreamed`);
  }
  // A client that stops reading would otherwise hold a database connection for ever.
  reply.raw.setTimeout(IDLE_TIMEOUT_MS, () => reply.raw.destroy());
  return reply
    .type(contentType)
    .send(content instanceof Readable ? content : createTextStream(content));
}

/** fileName must not contain text from users. */
export function sendDownload(
  reply: FastifyReply,
  fileName: string,
  contentType: string,
  content: Readable | TextChunks,
): FastifyReply {
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return sendStream(reply, contentType, content);
}
