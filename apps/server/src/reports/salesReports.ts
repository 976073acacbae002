import type {ReportRow} from '@counterfoil/domain/reports';
import {PAYMENT_MODES} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import type {ReportQuery} from './reportQuery';
import {matchRange, sumNet, sumReturns, sumSales} from './summaryExpressions';

const BILL_COUNT = sql`coalesce(sum(document_count) FILTER (WHERE NOT is_return), 0) AS bill_count`;

const SALES_FIGURES = sql`
  ${BILL_COUNT},
  ${sumSales('discount_total')} AS discount_total,
  ${sumSales('subtotal')} AS subtotal,
  ${sumSales('tax_total')} AS tax_total,
  ${sumSales('grand_total')} - ${sumSales('subtotal')} - ${sumSales('tax_total')} AS round_off,
  ${sumSales('grand_total')} AS grand_total,
  coalesce(sum(document_count) FILTER (WHERE is_return), 0) AS return_count,
  ${sumReturns('grand_total')} AS return_total,
  ${sumNet('grand_total')} AS net_total`;

// A summary row whose bills were all cancelled remains with zeros, so each query leaves such rows out.

export async function listSalesByDay(
  query: ReportQuery,
): Promise<ReportRow<'sales-by-day'>[]> {
  const {rows} = await sql<ReportRow<'sales-by-day'>>`
    SELECT business_date AS date, ${SALES_FIGURES}
    FROM sales_summary
    WHERE ${matchRange(query)} AND document_count > 0
    GROUP BY business_date
    ORDER BY business_date`.execute(query.db);
  return rows;
}

export async function listSalesByCounter(
  query: ReportQuery,
): Promise<ReportRow<'sales-by-counter'>[]> {
  const {rows} = await sql<ReportRow<'sales-by-counter'>>`
    SELECT counter_id, ${SALES_FIGURES},
      (SELECT name FROM counter WHERE store_id = ${query.storeId} AND id = counter_id) AS name
    FROM sales_summary
    WHERE ${matchRange(query)} AND document_count > 0
    GROUP BY counter_id
    ORDER BY net_total DESC, name`.execute(query.db);
  return rows;
}

export async function listPaymentModes(
  query: ReportQuery,
): Promise<ReportRow<'payment-modes'>[]> {
  const {rows} = await sql<ReportRow<'payment-modes'>>`
    SELECT mode, ${BILL_COUNT},
      ${sumSales('amount')} AS amount,
      ${sumReturns('amount')} AS return_total,
      ${sumNet('amount')} AS net_total
    FROM payment_summary
    WHERE ${matchRange(query)} AND document_count > 0
    GROUP BY mode
    ORDER BY array_position(${PAYMENT_MODES}::text[], mode)`.execute(query.db);
  return rows;
}
