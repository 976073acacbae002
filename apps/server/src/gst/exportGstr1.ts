import {
  buildGstr1,
  DOCUMENT_SECTIONS,
  formatDocumentCsv,
  formatPortalDocument,
  formatPortalJson,
  formatPortalPeriod,
  formatSummaryCsv,
  formatToolDocument,
  type DocumentsBySection,
  type Gstr1,
  type ToolFile,
} from '@counterfoil/domain/gstReturns';
import type {FastifyReply} from 'fastify';
import {createZipStream, sendDownload, ZIP_TYPE} from '../exports/download';
import {HttpError} from '../http';
import {generateSectionDocuments} from './documentLists';
import {hasRegistration, loadReturnScope, type ReturnScope} from './parties';
import type {PeriodScope} from './periodScope';
import {readSalesTotals} from './readReturn';

/**
 * A row is one rate of one document, and takes at most 300 bytes of JSON. That leaves room for the
 * summary sections in the portal's limit of 5 MB. The offline tool imports 19,000 rows.
 */
const MAX_ROWS_PER_PART = 10_000;

type DocumentFormatter = typeof formatPortalDocument;

interface Part {
  /** Empty when the return has only one part. */
  nameSuffix: string;
  documents: DocumentsBySection;
  /** Only the last part has the summary sections. */
  summary?: Gstr1;
}

interface Export {
  gstin: string;
  baseName: string;
  parts: AsyncGenerator<Part, void>;
}

async function* generateParts(
  scope: ReturnScope,
  formatDocument: DocumentFormatter,
): AsyncGenerator<Part, void> {
  let partNumber = 1;
  let documents: DocumentsBySection = {};
  let rowCount = 0;
  for (const section of DOCUMENT_SECTIONS) {
    for await (const document of generateSectionDocuments(scope, section)) {
      if (rowCount + document.rates.length > MAX_ROWS_PER_PART) {
        yield {nameSuffix: `_part${partNumber}`, documents};
        partNumber += 1;
        documents = {};
        rowCount = 0;
      }
      (documents[section] ??= []).push(formatDocument(section, document));
      rowCount += document.rates.length;
    }
  }
  yield {
    nameSuffix: partNumber > 1 ? `_part${partNumber}` : '',
    documents,
    summary: buildGstr1(await readSalesTotals(scope)),
  };
}

async function prepareExport(
  periodScope: PeriodScope,
  formatDocument: DocumentFormatter,
): Promise<Export> {
  const scope = await loadReturnScope(periodScope);
  const {gstin, period, store} = scope;
  if (!hasRegistration(scope, 'regular')) {
    throw new HttpError(
      409,
      'GST_NOT_APPLICABLE',
      `GSTR-1 needs the registration "regular"; the store's is "${store.registration}"`,
    );
  }
  if (!gstin) {
    throw new HttpError(
      409,
      'GSTIN_REQUIRED',
      `the store's taxId must be a valid GSTIN of ${store.state}`,
    );
  }
  return {
    gstin,
    baseName: `GSTR1_${gstin}_${formatPortalPeriod(period)}`,
    parts: generateParts(scope, formatDocument),
  };
}

/** Resolves when files has ended or was aborted, so that the caller's transaction outlives its queries. */
function sendZip(
  reply: FastifyReply,
  baseName: string,
  extension: string,
  files: AsyncIterable<ToolFile>,
): Promise<void> {
  return new Promise(resolve => {
    const zip = createZipStream(async addEntry => {
      try {
        for await (const {name, text} of files) {
          await addEntry(`${name}.${extension}`, [text]);
        }
      } finally {
        resolve();
      }
    });
    sendDownload(reply, `${baseName}_${extension}.zip`, ZIP_TYPE, zip);
  });
}

/** Sends one JSON file, or a ZIP archive of several when the return has more than one part. */
export async function sendPortalJson(
  reply: FastifyReply,
  scope: PeriodScope,
): Promise<void> {
  const {gstin, baseName, parts} = await prepareExport(
    scope,
    formatPortalDocument,
  );
  const formatPart = (part: Part): ToolFile => ({
    name: baseName + part.nameSuffix,
    text: formatPortalJson({gstin, period: scope.period, ...part}),
  });
  const firstPart = (await parts.next()).value as Part;
  const firstFile = formatPart(firstPart);
  if (firstPart.summary) {
    sendDownload(reply, `${baseName}.json`, 'application/json', [
      firstFile.text,
    ]);
    return;
  }

  async function* generateFiles(): AsyncGenerator<ToolFile> {
    yield firstFile;
    for await (const part of parts) {
      yield formatPart(part);
    }
  }
  await sendZip(reply, baseName, 'json', generateFiles());
}

export async function sendOfflineToolCsv(
  reply: FastifyReply,
  scope: PeriodScope,
): Promise<void> {
  const {baseName, parts} = await prepareExport(scope, formatToolDocument);

  async function* generateFiles(): AsyncGenerator<ToolFile> {
    for await (const {nameSuffix, documents, summary} of parts) {
      yield* formatDocumentCsv(documents).map(({name, text}) => ({
        name: name + nameSuffix,
        text,
      }));
      yield* summary ? formatSummaryCsv(summary) : [];
    }
  }
  await sendZip(reply, baseName, 'csv', generateFiles());
}
