import {sql, type RawBuilder} from 'kysely';

/** Every kind of document is read with these columns. The values are their defaults. */
const COLUMNS = {
  store_id: 'store_id',
  is_posted: 'true',
  kind: 'kind',
  id: 'id',
  date: 'business_date',
  at: 'created_at',
  number: 'NULL::text',
  note: 'NULL::text',
  customer_id: 'NULL::uuid',
  supplier_id: 'NULL::uuid',
  party_tax_id: 'NULL::text',
  state_code: 'NULL::text',
  supply: 'NULL::jsonb',
  subtotal: '0::numeric',
  tax_total: '0::numeric',
  round_off: '0::numeric',
  total: '0::numeric',
  cash_amount: '0::numeric',
  card_amount: '0::numeric',
  upi_amount: '0::numeric',
  bank_amount: '0::numeric',
  // The part of total that changes a customer's or supplier's balance.
  party_amount: '0::numeric',
};

type Source = Partial<typeof COLUMNS> & {table: string};

function selectByMode(
  formatAmount: (mode: string) => string,
): Partial<typeof COLUMNS> {
  return Object.fromEntries(
    ['cash', 'card', 'upi', 'bank'].map(mode => [
      `${mode}_amount`,
      formatAmount(`'${mode}'`),
    ]),
  );
}

function selectFromBill(expression: string): string {
  return `(SELECT ${expression} FROM bill WHERE store_id = credit_note.store_id AND id = credit_note.bill_id)`;
}

const SETTLED_AMOUNTS = selectByMode(
  mode => `CASE payment_mode WHEN ${mode} THEN amount ELSE 0 END`,
);
const TAXED_AMOUNTS = {
  subtotal: 'subtotal',
  tax_total: 'tax_total',
  round_off: 'round_off',
};
/** Sorts a voucher before the others of its date. */
const EARLIEST_TIME = `'1900-01-01Z'::timestamptz`;

const SALES = {
  table: 'bill',
  kind: `'sale'::text`,
  number: 'bill_no',
  customer_id: 'customer_id',
  party_tax_id: `buyer->>'taxId'`,
  state_code: 'place_of_supply',
  supply: `jsonb_build_object('currency', seller->'currency', 'state', seller->'state', 'taxId', seller->'taxId')`,
  ...TAXED_AMOUNTS,
  total: 'grand_total',
  ...selectByMode(
    mode => `CASE WHEN payments @? '$[*].mode' THEN sum_payments(payments, ${mode})
      WHEN payment_mode = ${mode} THEN grand_total ELSE 0 END`,
  ),
  party_amount: 'credit_amount',
} satisfies Source;

const CANCELLED_SALES: Source = {...SALES, is_posted: `status = 'cancelled'`};

const CREDIT_NOTES: Source = {
  ...SALES,
  table: 'credit_note',
  is_posted: 'NOT is_void',
  kind: `'creditNote'::text`,
  number: 'note_no',
  note: 'reason',
  party_tax_id: selectFromBill(SALES.party_tax_id),
  state_code: selectFromBill(SALES.state_code),
  supply: selectFromBill(SALES.supply),
  ...selectByMode(mode => `sum_payments(refunds, ${mode})`),
};

const VOID_REFUNDS: Source = {
  table: 'void_refund',
  kind: `'voidRefund'::text`,
  number: 'number',
  customer_id: 'customer_id',
  total: 'amount',
  ...SETTLED_AMOUNTS,
};

const RETAINED_PAYMENTS: Source = {
  ...VOID_REFUNDS,
  table: 'retained_payment',
  kind: `'retainedPayment'::text`,
  // It follows the bill's sale and cancellation.
  at: `created_at + interval '1 microsecond'`,
};

const IN_SHIFT = 'store_id = closing.store_id AND shift_id = closing.shift_id';

// Equals the cashDifference of the domain's summarizeShift. It is posted with the shift's last "close" entry.
const CASH_DIFFERENCES: Source = {
  // No index finds the retained payments of one shift, so they are summed once for all shifts.
  table: `shift_entry AS closing LEFT JOIN (
    SELECT store_id, shift_id, sum(amount) AS retained_cash FROM retained_payment WHERE payment_mode = 'cash' GROUP BY 1, 2
  ) AS retained USING (store_id, shift_id), LATERAL (
    SELECT sum(amount) - coalesce(retained_cash, 0) AS difference FROM (
      SELECT CASE WHEN kind IN ('open', 'cashIn') THEN -amount ELSE amount END FROM shift_entry WHERE ${IN_SHIFT}
      UNION ALL SELECT -amount FROM shift_cash_summary WHERE ${IN_SHIFT}
      UNION ALL SELECT CASE kind WHEN 'payment' THEN -amount ELSE amount END
      FROM customer_entry WHERE ${IN_SHIFT} AND payment_mode = 'cash'
      UNION ALL SELECT amount FROM void_refund WHERE ${IN_SHIFT} AND payment_mode = 'cash'
    ) AS part) AS shift`,
  is_posted: `kind = 'close' AND difference <> 0 AND NOT EXISTS (
    SELECT FROM shift_entry
    WHERE ${IN_SHIFT} AND kind = 'close' AND (created_at, id) > (closing.created_at, closing.id))`,
  kind: `'cashDifference'::text`,
  note: 'note',
  total: 'difference',
};

/** The documents that the summary tables do not hold. */
const UNSUMMARIZED_SOURCES: Source[] = [
  {...CANCELLED_SALES, kind: `'cancellation'::text`, note: 'cancel_reason'},
  RETAINED_PAYMENTS,
  VOID_REFUNDS,
  {
    table: 'purchase',
    kind: `CASE kind WHEN 'purchase' THEN kind ELSE 'purchaseReturn' END`,
    date: 'date',
    at: 'received_at',
    number: `nullif(invoice_no, '')`,
    supplier_id: 'supplier_id',
    party_tax_id: 'supplier_tax_id',
    state_code: 'supplier_state_code',
    supply: `jsonb_build_object('isInterState', is_inter_state, 'hasInputCredit', has_input_credit)`,
    ...TAXED_AMOUNTS,
    total: 'total',
    party_amount: 'total',
  },
  {
    table: 'supplier_payment',
    kind: `CASE kind WHEN 'payment' THEN 'supplierPayment' ELSE 'supplierRefund' END`,
    date: 'date',
    // A payment that settles a purchase shares its received_at, and must follow it.
    at: `received_at + interval '1 microsecond'`,
    note: 'note',
    supplier_id: 'supplier_id',
    total: 'amount',
    ...SETTLED_AMOUNTS,
    party_amount: 'amount',
  },
  {
    table: `supplier, LATERAL (
      SELECT least(added_date, min(date)) AS first_date FROM supplier_entry
      WHERE store_id = supplier.store_id AND supplier_id = supplier.id) AS history`,
    is_posted: 'opening_balance <> 0',
    kind: `'supplierOpening'::text`,
    date: 'first_date',
    at: EARLIEST_TIME,
    supplier_id: 'id',
    total: 'opening_balance',
    party_amount: 'opening_balance',
  },
  {
    table: 'customer_entry',
    kind: `CASE kind WHEN 'payment' THEN 'customerPayment' WHEN 'refund' THEN 'customerRefund' ELSE 'customerOpening' END`,
    note: 'note',
    customer_id: 'customer_id',
    total: 'amount',
    ...SETTLED_AMOUNTS,
    party_amount: 'amount',
  },
  {
    table: 'shift_entry',
    is_posted: `kind IN ('cashIn', 'cashOut', 'expense')`,
    note: 'note',
    total: 'amount',
  },
  CASH_DIFFERENCES,
  {
    table: 'cost_summary',
    is_posted: 'opening_value <> 0',
    kind: `'openingStock'::text`,
    id: `md5(store_id || to_char(date, 'YYYYMMDD'))::uuid`,
    date: 'date',
    at: EARLIEST_TIME,
    total: 'opening_value',
  },
];

// Each of these holds some amounts of a day's completed bills or credit notes. They balance only together.
const SUMMARY_SOURCES: Source[] = [
  {table: 'sales_summary', subtotal: 'subtotal', round_off: 'round_up_total'},
  {
    table: 'sales_summary',
    round_off: 'grand_total - subtotal - tax_total - round_up_total',
  },
  {
    table: 'payment_summary',
    ...selectByMode(mode => `CASE mode WHEN ${mode} THEN amount ELSE 0 END`),
    party_amount: `CASE mode WHEN 'credit' THEN amount ELSE 0 END`,
  },
  {
    table: 'tax_summary',
    state_code: `nullif(place_of_supply, '')`,
    supply: `jsonb_build_object('currency', currency, 'state', seller_state, 'taxId', seller_tax_id)`,
    tax_total: 'tax_amount',
  },
].map(source => ({
  ...source,
  kind: `CASE WHEN is_return THEN 'creditNote' ELSE 'sale' END`,
  id: 'NULL::uuid',
  at: 'NULL::timestamptz',
}));

// No branch has a WHERE clause, because PostgreSQL merges only such branches in index order.
function createUnion(sources: Source[]): RawBuilder<unknown> {
  const selects = sources.map(({table, ...columns}) => {
    const selections = Object.entries({...COLUMNS, ...columns}).map(
      ([name, expression]) => `${expression} AS ${name}`,
    );
    return `SELECT ${selections.join(', ')} FROM ${table}`;
  });
  return sql.raw(`(${selects.join(' UNION ALL ')})`);
}

/** One row for each document. */
export const VOUCHERS = createUnion([
  SALES,
  CREDIT_NOTES,
  ...UNSUMMARIZED_SOURCES,
]);

/** Far fewer rows with the same sums by date and kind. They do not name the customer of a sale. */
export const SUMMARIZED_VOUCHERS = createUnion([
  ...SUMMARY_SOURCES,
  CANCELLED_SALES,
  ...UNSUMMARIZED_SOURCES,
]);
