import {
  AGEING_COLUMNS,
  ageingAmountsSchema,
  ageingRowSchema,
  describeStatement,
  statementSchema,
} from '@counterfoil/domain/credit';
import {getLocalDate, type DateRange} from '@counterfoil/domain/dates';
import {createPageSchema, pageQuerySchema} from '@counterfoil/domain/paging';
import {
  amountSchema,
  dateSchema,
  idSchema,
} from '@counterfoil/domain/validation';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {CSV_TYPE, sendDownload} from '../exports/download';
import {idParamsSchema, type Actor} from '../http';
import {readPage} from '../http/readPage';
import {hasOrderedDates} from '../http/schemas';
import {sendDocumentPdf} from '../receipt/sendDocumentPdf';
import {getStoreRow} from '../stores/repository';
import {
  generateAgeingCsv,
  listAgeingRows,
  sumAgeing,
  type AgeingScope,
} from './ageing';
import {
  generateStatementCsv,
  getStatement,
  loadStatementScope,
  type StatementScope,
} from './statement';

interface StatementRequest {
  actor: Actor;
  params: {id: string};
  query: DateRange;
}

const statementRequestSchemas = {
  params: idParamsSchema,
  querystring: z
    .object({from: dateSchema, to: dateSchema})
    .check(hasOrderedDates),
};

const ageingKeySchema = z.object({
  sortAmount: amountSchema,
  customerId: idSchema,
});

export const statementRoutes: RoutePlugin = async (app, {context: {db}}) => {
  const loadScope = ({
    actor,
    params,
    query,
  }: StatementRequest): Promise<StatementScope> =>
    loadStatementScope(db, actor.storeId, params.id, query);

  app.get(
    '/customers/:id/statement',
    {
      config: {access: 'member'},
      schema: {
        summary:
          "Get a customer's credit sales, returns and payments with a running balance",
        ...statementRequestSchemas,
        response: {200: statementSchema},
      },
    },
    async request => getStatement(await loadScope(request)),
  );

  app.get(
    '/customers/:id/statement/pdf',
    {
      config: {access: 'member'},
      schema: {
        summary: "Get a customer's statement as an A4 PDF",
        ...statementRequestSchemas,
      },
    },
    async (request, reply) => {
      const scope = await loadScope(request);
      const content = describeStatement(
        await getStatement(scope),
        scope.customer,
        await getStoreRow(db, scope.storeId),
      );
      return sendDocumentPdf(
        reply,
        `statement-${scope.from}-${scope.to}.pdf`,
        content,
      );
    },
  );

  app.get(
    '/customers/:id/statement/csv',
    {
      config: {access: 'member', isStreamed: true},
      schema: {
        summary: "Download a customer's statement as a CSV file",
        ...statementRequestSchemas,
      },
    },
    async (request, reply) => {
      const scope = await loadScope(request);
      return sendDownload(
        reply,
        `statement-${scope.from}-${scope.to}.csv`,
        CSV_TYPE,
        generateStatementCsv(scope),
      );
    },
  );
};

export const ageingRoutes: RoutePlugin = async (
  app,
  {context: {db, clock}},
) => {
  async function loadScope({storeId}: Actor): Promise<AgeingScope> {
    const {timeZone} = await getStoreRow(db, storeId);
    return {db, storeId, today: getLocalDate(clock.now(), timeZone)};
  }

  app.get(
    '/customers/ageing',
    {
      config: {access: 'reporting'},
      schema: {
        summary: "List customers' balances by the age of the debt",
        querystring: pageQuerySchema.extend({
          column: z
            .enum(AGEING_COLUMNS)
            .default('balance')
            .describe(
              'Lists the customers with an amount in this column, largest first',
            ),
        }),
        response: {200: createPageSchema(ageingRowSchema)},
      },
    },
    async ({actor, query: {column, cursor}}) => {
      const scope = await loadScope(actor);
      return readPage(cursor, ageingKeySchema, (lastKey, limit) =>
        listAgeingRows(scope, {column, lastKey, limit}),
      );
    },
  );

  app.get(
    '/customers/ageing/totals',
    {
      config: {access: 'reporting'},
      schema: {
        summary: "Sum all customers' balances by the age of the debt",
        response: {200: ageingAmountsSchema},
      },
    },
    async ({actor}) => sumAgeing(await loadScope(actor)),
  );

  app.get(
    '/customers/ageing/csv',
    {
      config: {access: 'reporting', isStreamed: true},
      schema: {summary: "Download customers' balances by age as a CSV file"},
    },
    async ({actor}, reply) => {
      const scope = await loadScope(actor);
      return sendDownload(
        reply,
        `ageing-${scope.today}.csv`,
        CSV_TYPE,
        generateAgeingCsv(scope),
      );
    },
  );
};
