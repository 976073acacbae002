import {auditEntrySchema, auditFilterSchema} from '@counterfoil/domain/audit';
import {createPageSchema, pageQuerySchema} from '@counterfoil/domain/paging';
import {timestampSchema} from '@counterfoil/domain/validation';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {CSV_TYPE, sendDownload} from '../exports/download';
import {readPage} from '../http/readPage';
import {generateAuditCsv} from './generateAuditCsv';
import {listAuditEntries, prepareAuditQuery} from './repository';

const entryKeySchema = z.object({at: timestampSchema, id: z.int()});

export const auditLogRoutes: RoutePlugin = async (app, {context: {db}}) => {
  app.get(
    '/audit',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'Search the audit log, newest entry first',
        querystring: auditFilterSchema.extend(pageQuerySchema.shape),
        response: {200: createPageSchema(auditEntrySchema)},
      },
    },
    async ({actor, query: {cursor, ...filter}}) => {
      const query = await prepareAuditQuery(db, actor.storeId, filter);
      return readPage(cursor, entryKeySchema, (lastKey, limit) =>
        listAuditEntries(query, lastKey, limit),
      );
    },
  );

  app.get(
    '/audit/export',
    {
      config: {access: 'reporting', isStreamed: true},
      schema: {
        summary: 'Download the matching audit entries as CSV',
        querystring: auditFilterSchema,
      },
    },
    async ({actor, query}, reply) =>
      sendDownload(
        reply,
        'audit-log.csv',
        CSV_TYPE,
        generateAuditCsv(await prepareAuditQuery(db, actor.storeId, query)),
      ),
  );
};
