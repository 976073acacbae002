import type {Customer} from '@counterfoil/domain/schemas';
import {
  CHANGED_AT,
  formatKeyCondition,
  prepareCombinedWrite,
  prepareStatement,
  STORE_ID,
  type StoreTransaction,
  type WriteStep,
} from '../database';

/** visitCount, totalSpent and balance are added to the customer's; lastVisitAt is kept if it is later. */
export type FigureChange = Partial<
  Pick<Customer, 'visitCount' | 'totalSpent' | 'balance' | 'lastVisitAt'>
> & {
  customerId?: string | null;
};

/** Takes FigureChange rows, and ignores those without a customerId. */
export const formatFigureWrite: WriteStep = rowsParameter => `
  figure_total AS (
    SELECT
      (SELECT COALESCE(merged_into_id, id) FROM customer WHERE store_id = ${STORE_ID} AND id = "customerId") AS id,
      COALESCE(sum("visitCount"), 0) AS visit_count,
      COALESCE(sum("totalSpent"), 0) AS total_spent,
      COALESCE(sum(balance), 0) AS balance,
      max("lastVisitAt") AS last_visit_at
    FROM json_to_recordset(${rowsParameter}) AS change (
      "customerId" uuid, "visitCount" integer, "totalSpent" numeric, balance numeric, "lastVisitAt" timestamptz)
    WHERE ${formatKeyCondition('"customerId"')}
    GROUP BY 1
  ), updated_customer AS (
    UPDATE customer SET
      visit_count = customer.visit_count + total.visit_count,
      total_spent = customer.total_spent + total.total_spent,
      balance = customer.balance + total.balance,
      last_visit_at = GREATEST(customer.last_visit_at, total.last_visit_at),
      changed_at = ${CHANGED_AT}
    FROM figure_total AS total
    WHERE customer.store_id = ${STORE_ID} AND customer.id = total.id
  )`;

const addChanges = prepareCombinedWrite({changes: formatFigureWrite});

const recalculateLastVisits = prepareStatement(`
  UPDATE customer AS target SET last_visit_at = (
    SELECT max(created_at) FROM bill
    WHERE store_id = $1 AND status = 'completed' AND customer_id IS NOT NULL AND customer_id = ANY(
      target.id || ARRAY(SELECT id FROM customer WHERE store_id = $1 AND merged_into_id = target.id))
  )
  WHERE store_id = $1 AND id = ANY(ARRAY(
    SELECT COALESCE(merged_into_id, id) FROM customer WHERE store_id = $1 AND id = ANY($2::uuid[])))`);

/** Applies each change to its customer or, after a merge, to the customer that it was merged into. */
export async function changeCustomerFigures(
  transaction: StoreTransaction,
  changes: readonly FigureChange[],
): Promise<void> {
  await addChanges(transaction, {changes});
}

/** Reads lastVisitAt from the completed bills again, since a cancellation cannot be subtracted from it. */
export async function refreshLastVisits(
  {db, storeId}: StoreTransaction,
  customerIds: readonly string[],
): Promise<void> {
  if (customerIds.length > 0) {
    await recalculateLastVisits(db, [storeId, customerIds]);
  }
}
