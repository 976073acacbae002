import {importKindSchema} from '@counterfoil/domain/importing';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {createStoreArchive} from './archive';
import {CSV_TYPE, sendDownload, ZIP_TYPE} from './download';
import {EDITABLE_EXPORTS} from './editableExports';

export const exportRoutes: RoutePlugin = async (app, {context: {db}}) => {
  app.get(
    '/exports/list',
    {
      config: {access: 'owner', isStreamed: true},
      schema: {
        summary:
          'Download items, customers or suppliers as a CSV file that can be imported again',
        querystring: z.object({kind: importKindSchema}),
      },
    },
    ({actor, query: {kind}}, reply) =>
      sendDownload(
        reply,
        `${kind}.csv`,
        CSV_TYPE,
        EDITABLE_EXPORTS[kind](db, actor.storeId),
      ),
  );

  app.get(
    '/exports/archive',
    {
      config: {access: 'owner', isStreamed: true},
      schema: {
        summary:
          "Download all of the store's data as CSV files in a ZIP archive",
      },
    },
    ({actor}, reply) =>
      sendDownload(
        reply,
        'counterfoil-data.zip',
        ZIP_TYPE,
        createStoreArchive(db, actor.storeId),
      ),
  );
};
