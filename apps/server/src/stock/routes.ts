import {createPageSchema, pageQuerySchema} from '@counterfoil/domain/paging';
import {labelSchema} from '@counterfoil/domain/schemas';
import {
  isSupplierEvent,
  serialNumberEventSchema,
  stockHistoryRowSchema,
  taxRateChangeResultSchema,
  taxRateChangeSchema,
  type SerialNumberEvent,
} from '@counterfoil/domain/stock';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {idParamsSchema, requireFound} from '../http';
import {readPage} from '../http/readPage';
import {findItems} from '../items/repository';
import {changeTaxRate} from './changeTaxRate';
import {listSerialNumberEvents} from './serialNumberRepository';
import {listStockHistory} from './stockHistoryRepository';

const moveKeySchema = stockHistoryRowSchema.pick({at: true, id: true});

function omitSupplier(event: SerialNumberEvent): SerialNumberEvent {
  return isSupplierEvent(event)
    ? {...event, partyName: null, documentNo: ''}
    : event;
}

export const stockRoutes: RoutePlugin = async (app, {context}) => {
  app.get(
    '/items/:id/stock-moves',
    {
      config: {access: 'reporting'},
      schema: {
        summary: "List an item's stock moves, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: {200: createPageSchema(stockHistoryRowSchema)},
      },
    },
    async ({actor, params, query}) => {
      const [item] = await findItems(context.db, actor.storeId, [params.id]);
      const itemId = requireFound(item, 'item', params.id).id;
      return readPage(query.cursor, moveKeySchema, (before, limit) =>
        listStockHistory(context.db, actor.storeId, {itemId, before, limit}),
      );
    },
  );

  app.post(
    '/items/tax-rate-changes',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Move items from one tax rate to another',
        body: taxRateChangeSchema,
        response: {200: taxRateChangeResultSchema},
      },
    },
    ({actor, body}) =>
      writeToStore(context, actor, transaction =>
        changeTaxRate(transaction, body),
      ),
  );

  app.get(
    '/serial-numbers',
    {
      config: {access: 'member'},
      schema: {
        summary:
          'List the purchases, sales and returns of a serial number, oldest first',
        querystring: z.object({serialNumber: labelSchema}),
        response: {200: z.object({rows: z.array(serialNumberEventSchema)})},
      },
    },
    async ({actor, query}) => {
      const events = await listSerialNumberEvents(context.db, actor.storeId, [
        query.serialNumber,
      ]);
      return {
        rows: actor.role === 'biller' ? events.map(omitSupplier) : events,
      };
    },
  );
};
