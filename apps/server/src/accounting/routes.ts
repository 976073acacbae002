import {
  BOOK_PAGE_SCHEMAS,
  bookFilterSchema,
  SPREADSHEET_FORMATS,
  TALLY_FILES,
  type BookName,
} from '@counterfoil/domain/accounting';
import {pageQuerySchema} from '@counterfoil/domain/paging';
import {createTextSchema} from '@counterfoil/domain/validation';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import type {Db} from '../database';
import {sendDownload} from '../exports/download';
import {hasOrderedDates} from '../http/schemas';
import {runPeriodically} from '../jobs/runPeriodically';
import {sendSpreadsheet} from '../spreadsheets/sendSpreadsheet';
import {
  generateInSnapshot,
  prepareStoreQuery,
  readInSnapshot,
} from './bookQuery';
import type {Book} from './books/Book';
import {dayBook} from './books/dayBook';
import {findLedgerParty, ledger} from './books/ledger';
import {customerBalances, supplierBalances} from './books/partyBalances';
import {purchaseRegister, salesRegister} from './books/registers';
import {
  profitByItem,
  profitByPeriod,
  stockValuation,
} from './books/stockAndProfit';
import {trialBalance} from './books/trialBalance';
import {refreshAllCosts} from './costs/refreshCosts';
import {generateTallyFile} from './tally/generateTallyFile';

type App = Parameters<RoutePlugin>[0];

const COST_REFRESH_INTERVAL_MS = 60_000;
const XML_TYPE = 'application/xml; charset=utf-8';

const pageParametersSchema = bookFilterSchema
  .extend(pageQuerySchema.shape)
  .check(hasOrderedDates);
const exportParametersSchema = bookFilterSchema
  .extend({format: z.enum(SPREADSHEET_FORMATS).default('csv')})
  .check(hasOrderedDates);
const tallyParametersSchema = bookFilterSchema
  .pick({from: true, to: true})
  .extend({
    company: createTextSchema(200)
      .optional()
      .describe("The company's name in Tally. Defaults to the store's"),
  })
  .check(hasOrderedDates);

function registerBook<Name extends BookName, SheetRow>(
  app: App,
  db: Db,
  name: Name,
  book: Book<NoInfer<Name>, SheetRow>,
): void {
  const pageSchema: z.ZodType = BOOK_PAGE_SCHEMAS[name];
  app.get(
    `/accounts/${name}`,
    {
      config: {access: 'reporting'},
      schema: {
        summary: `Read a page of the ${name} book, with the period's totals`,
        querystring: pageParametersSchema,
        response: {200: pageSchema},
      },
    },
    async ({actor, query}) =>
      readInSnapshot(
        {...query, ...(await prepareStoreQuery(db, actor.storeId))},
        snapshot => book.readPage(snapshot, query.cursor),
      ),
  );

  app.get(
    `/accounts/${name}/export`,
    {
      config: {access: 'reporting', isStreamed: true},
      schema: {
        summary: `Download the ${name} book as CSV or XLSX`,
        querystring: exportParametersSchema,
      },
    },
    async ({actor, query: {format, ...filter}}, reply) => {
      const query = {
        ...filter,
        ...(await prepareStoreQuery(db, actor.storeId)),
      };
      // An unknown partyId must fail before the response starts.
      await findLedgerParty(query);
      const subject = name === 'ledger' ? `${name}-${query.account}` : name;
      return sendSpreadsheet(
        reply,
        `${subject}_${query.from}_${query.to}`,
        format,
        {
          title: book.title,
          columns: book.listColumns(query),
          rows: generateInSnapshot(query, book.generateRows),
        },
      );
    },
  );
}

function registerTallyFiles(app: App, db: Db): void {
  for (const file of TALLY_FILES) {
    app.get(
      `/accounts/tally/${file}`,
      {
        config: {access: 'reporting', isStreamed: true},
        schema: {
          summary: `Download the ${file} as Tally XML`,
          querystring: tallyParametersSchema,
        },
      },
      async ({actor, query}, reply) =>
        sendDownload(
          reply,
          `tally-${file}_${query.from}_${query.to}.xml`,
          XML_TYPE,
          generateInSnapshot(
            {...query, ...(await prepareStoreQuery(db, actor.storeId))},
            snapshot => generateTallyFile(file, snapshot),
          ),
        ),
    );
  }
}

export const accountingRoutes: RoutePlugin = async (app, {context}) => {
  const {db} = context;
  const shutdown = new AbortController();
  app.addHook('preClose', async () => shutdown.abort());
  runPeriodically(app, COST_REFRESH_INTERVAL_MS, () =>
    refreshAllCosts(context, shutdown.signal),
  );

  registerBook(app, db, 'day-book', dayBook);
  registerBook(app, db, 'sales-register', salesRegister);
  registerBook(app, db, 'purchase-register', purchaseRegister);
  registerBook(app, db, 'ledger', ledger);
  registerBook(app, db, 'customer-balances', customerBalances);
  registerBook(app, db, 'supplier-balances', supplierBalances);
  registerBook(app, db, 'trial-balance', trialBalance);
  registerBook(app, db, 'stock-valuation', stockValuation);
  registerBook(app, db, 'profit-by-item', profitByItem);
  registerBook(app, db, 'profit-by-period', profitByPeriod);
  registerTallyFiles(app, db);
};
