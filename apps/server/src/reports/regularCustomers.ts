import {addDaysToDate} from '@counterfoil/domain/dates';
import {
  REGULAR_CUSTOMER_MIN_VISITS,
  REGULAR_CUSTOMER_WINDOW_DAYS,
  type ReportRow,
} from '@counterfoil/domain/reports';
import {sql} from 'kysely';
import type {ReportQuery} from './reportQuery';

/** Counts visits in the window that ends on to or, if that is later, today. from has no effect. */
export async function listRegularCustomers({
  db,
  storeId,
  to,
  today,
}: ReportQuery): Promise<ReportRow<'regular-customers'>[]> {
  const lastDate = to < today ? to : today;
  const firstDate = addDaysToDate(lastDate, 1 - REGULAR_CUSTOMER_WINDOW_DAYS);
  const isInWindow = sql`
    store_id = ${storeId} AND business_date BETWEEN ${firstDate} AND ${lastDate} AND customer_id IS NOT NULL`;

  // A merged customer's documents keep their customer_id, and count for the surviving customer.
  const {rows} = await sql<ReportRow<'regular-customers'>>`
    WITH activity AS (
      SELECT customer_id, count(*) AS visit_count, sum(grand_total) AS amount, max(business_date) AS visit_date
      FROM bill WHERE ${isInWindow} AND status = 'completed' GROUP BY customer_id
      UNION ALL
      SELECT customer_id, 0, -sum(grand_total), NULL
      FROM posted_credit_note WHERE ${isInWindow} GROUP BY customer_id
    ), regular AS (
      SELECT coalesce(merged.merged_into_id, activity.customer_id) AS customer_id,
        sum(activity.visit_count)::int AS visit_count,
        sum(amount) AS total_spent,
        max(visit_date) AS last_visit_date
      FROM activity
      LEFT JOIN customer AS merged
        ON merged.store_id = ${storeId} AND merged.id = activity.customer_id AND merged.merged_into_id IS NOT NULL
      GROUP BY 1
      HAVING sum(activity.visit_count) >= ${REGULAR_CUSTOMER_MIN_VISITS}
    )
    SELECT regular.*, name, phone
    FROM regular JOIN customer ON customer.store_id = ${storeId} AND customer.id = regular.customer_id
    ORDER BY regular.visit_count DESC, regular.total_spent DESC, customer_id`.execute(
    db,
  );
  return rows;
}
