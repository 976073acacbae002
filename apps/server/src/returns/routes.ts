import {createPageSchema, pageQuerySchema} from '@counterfoil/domain/paging';
import {
  creditNoteFilterSchema,
  listedCreditNoteSchema,
} from '@counterfoil/domain/returns';
import {creditNoteSchema} from '@counterfoil/domain/schemas';
import type {RoutePlugin} from '../context';
import {idParamsSchema, requireFound} from '../http';
import {readPage} from '../http/readPage';
import {findCreditNotes} from '../sales/creditNoteRepository';
import {creditNoteKeySchema, listCreditNotes} from './repository';

export const returnRoutes: RoutePlugin = async (app, {context: {db}}) => {
  app.get(
    '/credit-notes',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List credit notes, newest first',
        querystring: creditNoteFilterSchema.extend(pageQuerySchema.shape),
        response: {200: createPageSchema(listedCreditNoteSchema)},
      },
    },
    ({actor, query: {cursor, ...filter}}) =>
      readPage(cursor, creditNoteKeySchema, (lastKey, limit) =>
        listCreditNotes(db, actor.storeId, {filter, lastKey, limit}),
      ),
  );

  app.get(
    '/credit-notes/:id',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Read a credit note with its lines',
        params: idParamsSchema,
        response: {200: creditNoteSchema},
      },
    },
    async ({actor, params: {id}}) => {
      const [note] = await findCreditNotes(db, actor.storeId, [id]);
      return requireFound(note, 'credit note', id);
    },
  );
};
