import {
  DEFAULT_RANKED_ITEM_COUNT,
  MAX_RANKED_ITEM_COUNT,
  REPORT_NAMES,
  REPORT_ROW_SCHEMAS,
  type ReportName,
  type ReportRow,
} from '@counterfoil/domain/reports';
import {dateSchema} from '@counterfoil/domain/validation';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {
  EXPORT_FETCH_SIZE,
  generateJsonRows,
  JSON_TYPE,
  sendStream,
} from '../exports/download';
import {runPeriodically} from '../jobs/runPeriodically';
import {selectSlowItems, selectTopItems} from './itemRankings';
import {listRegularCustomers} from './regularCustomers';
import {prepareReportQuery, type ReportQuery} from './reportQuery';
import {
  listPaymentModes,
  listSalesByCounter,
  listSalesByDay,
} from './salesReports';
import {generateStockRows} from './stockReport';
import {refreshAllSummaries} from './summaries/refreshSummaries';
import {listTaxSummary} from './taxSummary';

const SUMMARY_REFRESH_INTERVAL_MS = 60_000;

/** The reports that can list every item yield their rows, so that memory does not grow with the catalog. */
const ROW_LOADERS: {
  [Name in ReportName]: (
    query: ReportQuery,
  ) => Promise<ReportRow<Name>[]> | AsyncIterable<ReportRow<Name>>;
} = {
  'sales-by-day': listSalesByDay,
  'sales-by-counter': listSalesByCounter,
  'payment-modes': listPaymentModes,
  'tax-summary': listTaxSummary,
  stock: generateStockRows,
  'top-items': query => selectTopItems(query).stream(EXPORT_FETCH_SIZE),
  'slow-items': query => selectSlowItems(query).stream(EXPORT_FETCH_SIZE),
  'regular-customers': listRegularCustomers,
};

const reportParametersSchema = z
  .object({
    from: dateSchema.optional().describe('Defaults to the value of "to"'),
    to: dateSchema.optional().describe('Defaults to today'),
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_RANKED_ITEM_COUNT)
      .default(DEFAULT_RANKED_ITEM_COUNT)
      .describe('Applies to top-items and slow-items'),
  })
  .refine(({from, to}) => !from || !to || from <= to, {
    path: ['from'],
    message: 'must not be after "to"',
  });

export const reportRoutes: RoutePlugin = async (app, {context}) => {
  runPeriodically(app, SUMMARY_REFRESH_INTERVAL_MS, () =>
    refreshAllSummaries(context),
  );

  for (const name of REPORT_NAMES) {
    app.get(
      `/reports/${name}`,
      {
        config: {access: 'reporting', isStreamed: true},
        schema: {
          summary: `Read the ${name} report`,
          querystring: reportParametersSchema,
          response: {200: z.object({rows: z.array(REPORT_ROW_SCHEMAS[name])})},
        },
      },
      async ({actor, query}, reply) => {
        const rows = await ROW_LOADERS[name](
          await prepareReportQuery(context, actor.storeId, query),
        );
        return sendStream(reply, JSON_TYPE, generateJsonRows(rows));
      },
    );
  }
};
