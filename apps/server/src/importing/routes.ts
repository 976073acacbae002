import {
  importKindSchema,
  importPreviewSchema,
  importSettingsSchema,
  importStatusSchema,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  skippedRowPageSchema,
  uploadedImportSchema,
} from '@counterfoil/domain/importing';
import {subDays} from 'date-fns/subDays';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {idParamsSchema} from '../http';
import {runPeriodically} from '../jobs/runPeriodically';
import {deleteImportsBefore} from './repository';
import {
  confirmImport,
  getImportStatus,
  getSkippedRowPage,
  previewImport,
  uploadImport,
} from './service';

const RETENTION_DAYS = 2;
const CLEAN_UP_INTERVAL_MS = 3_600_000;

// A plugin of its own, because it takes any content type as bytes.
const uploadRoute: RoutePlugin = async (app, {context}) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, bytes, done) =>
    done(null, bytes),
  );

  app.post(
    '/imports',
    {
      config: {access: 'owner'},
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary:
          'Upload a CSV or XLSX file as the body, and get suggested settings',
        querystring: z.object({kind: importKindSchema}),
        response: {200: uploadedImportSchema},
      },
    },
    ({actor, query, body}) =>
      uploadImport(
        context,
        actor.storeId,
        query.kind,
        Buffer.isBuffer(body) ? body : Buffer.alloc(0),
      ),
  );
};

export const importRoutes: RoutePlugin = async (app, {context}) => {
  const {db, clock} = context;
  const config = {access: 'owner'} as const;
  await app.register(uploadRoute, {context});
  runPeriodically(app, CLEAN_UP_INTERVAL_MS, () =>
    deleteImportsBefore(db, subDays(clock.now(), RETENTION_DAYS).toISOString()),
  );

  app.post(
    '/imports/:id/preview',
    {
      config,
      schema: {
        summary: 'Show what an import would change, without writing',
        params: idParamsSchema,
        body: importSettingsSchema,
        response: {200: importPreviewSchema},
      },
    },
    ({actor: {storeId}, params: {id}, body}) =>
      previewImport(context, {storeId, id}, body),
  );

  app.post(
    '/imports/:id/confirm',
    {
      config,
      schema: {
        summary: 'Start an import',
        params: idParamsSchema,
        body: importSettingsSchema,
        response: {200: importStatusSchema},
      },
    },
    ({actor, params, body}) =>
      writeToStore(context, actor, transaction =>
        confirmImport(transaction, params.id, body),
      ),
  );

  app.get(
    '/imports/:id',
    {
      config,
      schema: {
        summary: "Get an import's progress and result",
        params: idParamsSchema,
        response: {200: importStatusSchema},
      },
    },
    ({actor: {storeId}, params: {id}}) => getImportStatus(db, {storeId, id}),
  );

  app.get(
    '/imports/:id/skipped-rows',
    {
      config,
      schema: {
        summary: 'List the rows that an import skipped, with the reasons',
        params: idParamsSchema,
        querystring: z.object({
          cursor: z.coerce
            .number()
            .int()
            .min(0)
            .max(MAX_IMPORT_ROWS)
            .default(0),
        }),
        response: {200: skippedRowPageSchema},
      },
    },
    ({actor: {storeId}, params: {id}, query}) =>
      getSkippedRowPage(db, {storeId, id}, query.cursor),
  );
};
