import {
  DOCUMENT_SECTIONS,
  gstReturnSchema,
  hsnCorrectionSchema,
  lateDocumentSchema,
  lockPeriodSchema,
  periodQuerySchema,
  returnVersionSchema,
  sectionDocumentSchema,
  voidGapSchema,
} from '@counterfoil/domain/gstReturns';
import {createPageSchema, pageQuerySchema} from '@counterfoil/domain/paging';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {NO_CONTENT} from '../http';
import {readLateDocumentPage, readSectionPage} from './documentLists';
import {saveDownload} from './downloads';
import {sendGstr1} from './exportGstr1';
import {listReturnVersions, lockPeriod, unlockPeriod} from './filings';
import {correctHsn} from './hsnCorrections';
import {voidNumberGap} from './numberSeries';
import {loadReturnScope} from './parties';
import {readPeriod} from './periodScope';
import {readReturn} from './readReturn';

const pagedQuerySchema = periodQuerySchema.extend(pageQuerySchema.shape);

export const gstRoutes: RoutePlugin = async (app, {context}) => {
  const {db, clock} = context;

  app.get(
    '/gst/return',
    {
      config: {access: 'reporting'},
      schema: {
        summary:
          "Get a period's GSTR-1 and GSTR-3B, and what would make them wrong",
        querystring: periodQuerySchema,
        response: {200: gstReturnSchema},
      },
    },
    ({actor, query}) =>
      readPeriod(db, actor.storeId, query.period, scope =>
        readReturn(scope, clock.now()),
      ),
  );

  app.get(
    '/gst/documents',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'List the bills or credit notes of a GSTR-1 section',
        querystring: pagedQuerySchema.extend({
          section: z.enum(DOCUMENT_SECTIONS),
        }),
        response: {200: createPageSchema(sectionDocumentSchema)},
      },
    },
    ({actor, query: {period, section, cursor}}) =>
      readPeriod(db, actor.storeId, period, async scope =>
        readSectionPage(await loadReturnScope(scope), section, cursor),
      ),
  );

  app.get(
    '/gst/late-documents',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'List the documents that arrived after their period was filed',
        querystring: pagedQuerySchema,
        response: {200: createPageSchema(lateDocumentSchema)},
      },
    },
    ({actor, query: {period, cursor}}) =>
      readPeriod(db, actor.storeId, period, scope =>
        readLateDocumentPage(scope, cursor),
      ),
  );

  app.get(
    '/gst/export',
    {
      config: {access: 'reporting', isStreamed: true},
      schema: {
        summary:
          "Download GSTR-1 as the portal's JSON or the offline tool's CSV files; several files come in a ZIP archive",
        querystring: periodQuerySchema.extend({
          format: z.enum(['json', 'csv']),
        }),
      },
    },
    async ({actor, query: {period, format}}, reply) => {
      const snapshot = await readPeriod(db, actor.storeId, period, scope =>
        sendGstr1(reply, scope, format),
      );
      await writeToStore(context, actor, transaction =>
        saveDownload(transaction, snapshot),
      );
      return reply;
    },
  );

  app.get(
    '/gst/versions',
    {
      config: {access: 'reporting'},
      schema: {
        summary: "List a return's totals after each of its latest arrivals",
        querystring: periodQuerySchema,
        response: {200: z.object({rows: z.array(returnVersionSchema)})},
      },
    },
    async ({actor, query}) => ({
      rows: await readPeriod(
        db,
        actor.storeId,
        query.period,
        listReturnVersions,
      ),
    }),
  );

  app.post(
    '/gst/lock',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Lock a filed period',
        body: lockPeriodSchema,
        response: NO_CONTENT,
      },
    },
    async ({actor, body}, reply) => {
      await writeToStore(context, actor, transaction =>
        lockPeriod(transaction, body),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/gst/unlock',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Unlock the period that was locked last',
        body: periodQuerySchema,
        response: NO_CONTENT,
      },
    },
    async ({actor, body}, reply) => {
      await writeToStore(context, actor, transaction =>
        unlockPeriod(transaction, body.period),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/gst/hsn-corrections',
    {
      config: {access: 'owner'},
      schema: {
        summary:
          "Report an item's lines of an open period under another HSN code",
        body: hsnCorrectionSchema,
        response: NO_CONTENT,
      },
    },
    async ({actor, body}, reply) => {
      await writeToStore(context, actor, transaction =>
        correctHsn(transaction, body),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/gst/void-numbers',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Report the numbers of a gap in a series as cancelled',
        body: voidGapSchema,
        response: {200: z.object({voidedCount: z.int()})},
      },
    },
    ({actor, body}) =>
      writeToStore(context, actor, transaction =>
        voidNumberGap(transaction, body),
      ),
  );
};
