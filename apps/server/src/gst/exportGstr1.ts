import {text as readText} from 'node:stream/consumers';
import {
  buildGstr1,
  DOCUMENT_SECTIONS,
  formatDocumentCsv,
  formatPortalPeriod,
  formatSummaryCsv,
  generatePortalJson,
  type DocumentSection,
  type Gstr1,
  type ReturnFile,
  type SectionDocument,
} from '@counterfoil/domain/gstReturns';
import type {FastifyReply} from 'fastify';
import {
  createZipStream,
  JSON_TYPE,
  sendDownload,
  ZIP_TYPE,
} from '../exports/download';
import {HttpError} from '../http';
import {generateSectionDocuments} from './documentLists';
import {readDownloadSnapshot, type DownloadSnapshot} from './downloads';
import {hasRegistration, loadReturnScope, type ReturnScope} from './parties';
import type {PeriodScope} from './periodScope';
import {readSalesTotals} from './readReturn';

/**
 * A row is one rate of one document, and takes at most 300 bytes of JSON. That leaves room for the
 * summary sections in the portal's limit of 5 MB. The offline tool imports 19,000 rows.
 */
const ROWS_PER_PART = 10_000;

interface Export {
  scope: ReturnScope;
  gstin: string;
  baseName: string;
  summary: Gstr1;
  isSplit: boolean;
}

interface Part {
  section: DocumentSection;
  nameSuffix: string;
  /** It must be read to its end before the next part. */
  documents: AsyncIterable<SectionDocument>;
}

async function prepareExport(periodScope: PeriodScope): Promise<Export> {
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
  const totals = await readSalesTotals(scope);
  const rowCount = totals.documentSections.reduce(
    (sum, section) => sum + section.rowCount,
    0,
  );
  return {
    scope,
    gstin,
    baseName: `GSTR1_${gstin}_${formatPortalPeriod(period)}`,
    summary: buildGstr1(totals),
    isSplit: rowCount > ROWS_PER_PART,
  };
}

async function* splitDocuments(
  documents: AsyncGenerator<SectionDocument>,
): AsyncGenerator<AsyncIterable<SectionDocument>> {
  let next = await documents.next();

  async function* generatePart(): AsyncGenerator<SectionDocument> {
    let rowCount = 0;
    while (!next.done && rowCount < ROWS_PER_PART) {
      rowCount += next.value.rates.length;
      yield next.value;
      next = await documents.next();
    }
  }

  try {
    while (!next.done) {
      yield generatePart();
    }
  } finally {
    // Closes the database cursor when the client disconnects.
    await documents.return(undefined);
  }
}

async function* generateParts({scope, isSplit}: Export): AsyncGenerator<Part> {
  let partNumber = 0;
  for (const section of DOCUMENT_SECTIONS) {
    const parts = splitDocuments(generateSectionDocuments(scope, section));
    for await (const documents of parts) {
      partNumber += 1;
      yield {
        section,
        documents,
        nameSuffix: isSplit ? `_part${partNumber}` : '',
      };
    }
  }
}

async function* generateJsonFiles(source: Export): AsyncGenerator<ReturnFile> {
  const {scope, gstin, baseName, summary} = source;
  const header = {gstin, period: scope.period};
  for await (const {section, nameSuffix, documents} of generateParts(source)) {
    yield {
      name: baseName + nameSuffix,
      chunks: generatePortalJson({...header, sections: [[section, documents]]}),
    };
  }
  yield {
    name: `${baseName}_summaries`,
    chunks: generatePortalJson({...header, sections: [], summary}),
  };
}

async function* generateCsvFiles(source: Export): AsyncGenerator<ReturnFile> {
  for await (const {section, nameSuffix, documents} of generateParts(source)) {
    const {name, chunks} = formatDocumentCsv(section, documents);
    yield {name: name + nameSuffix, chunks};
  }
  yield* formatSummaryCsv(source.summary);
}

/** Resolves when files has ended or was aborted, so that the caller's transaction outlives its queries. */
function sendZip(
  reply: FastifyReply,
  baseName: string,
  extension: string,
  files: AsyncIterable<ReturnFile>,
): Promise<void> {
  return new Promise(resolve => {
    const zip = createZipStream(async addEntry => {
      try {
        for await (const {name, chunks} of files) {
          await addEntry(`${name}.${extension}`, chunks);
        }
      } finally {
        resolve();
      }
    });
    sendDownload(reply, `${baseName}_${extension}.zip`, ZIP_TYPE, zip);
  });
}

/** Sends one JSON file, or a ZIP archive of several when the return is too large for one. */
async function sendPortalJson(
  reply: FastifyReply,
  source: Export,
): Promise<void> {
  const {scope, gstin, baseName, summary, isSplit} = source;
  if (isSplit) {
    return sendZip(reply, baseName, 'json', generateJsonFiles(source));
  }
  const chunks = generatePortalJson({
    gstin,
    period: scope.period,
    summary,
    sections: DOCUMENT_SECTIONS.map(section => [
      section,
      generateSectionDocuments(scope, section),
    ]),
  });
  sendDownload(reply, `${baseName}.json`, JSON_TYPE, [await readText(chunks)]);
}

export async function sendGstr1(
  reply: FastifyReply,
  periodScope: PeriodScope,
  format: 'json' | 'csv',
): Promise<DownloadSnapshot> {
  const source = await prepareExport(periodScope);
  const snapshot = await readDownloadSnapshot(source.scope, source.summary);
  await (format === 'json'
    ? sendPortalJson(reply, source)
    : sendZip(reply, source.baseName, 'csv', generateCsvFiles(source)));
  return snapshot;
}
