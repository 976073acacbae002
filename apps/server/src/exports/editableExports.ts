import type {CsvCell} from '@counterfoil/domain/csv';
import type {ImportKind} from '@counterfoil/domain/importing';
import {findIndianState} from '@counterfoil/domain/india';
import {
  isZero,
  padDecimalPlaces,
  toDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import {ZERO_TAX_LABELS} from '@counterfoil/domain/receipt';
import type {
  Buyer,
  ItemInput,
  StockTracking,
  ZeroTaxKind,
} from '@counterfoil/domain/schemas';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../database';
import {EXPORT_FETCH_SIZE, generateCsv, type TextChunks} from './download';

/** Cell getters by header. Each header is one that the importer matches. */
type Columns<Row> = Record<string, (row: Row) => CsvCell>;

function formatYesNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** Always shows a decimal point, so that the importer can tell the file's separator. */
function formatAmount(amount: Decimal | null | undefined): CsvCell {
  return amount && padDecimalPlaces(toDecimal(amount));
}

function formatTaxRate(
  percent: Decimal,
  zeroTaxKind: ZeroTaxKind | null | undefined,
): string {
  return isZero(percent)
    ? ZERO_TAX_LABELS[zeroTaxKind ?? 'nilRated']
    : `${toDecimal(percent)}%`;
}

function generateFile<Row extends {id: string}>(
  query: {stream(fetchSize: number): AsyncIterable<Row>},
  columns: Columns<NoInfer<Row>>,
): TextChunks {
  const getters = Object.values(columns);
  return generateCsv(
    [...Object.keys(columns), 'Counterfoil ID'],
    query.stream(EXPORT_FETCH_SIZE),
    row => [...getters.map(getCell => getCell(row)), row.id],
  );
}

const PARTY_COLUMNS: Columns<Buyer> = {
  Name: party => party.name,
  Phone: party => party.phone,
  Address: party => party.address,
  'Tax ID': party => party.taxId,
  State: party => findIndianState(party.stateCode ?? '')?.name,
};

const TRACKING_LABELS: Record<StockTracking, string> = {
  none: 'No',
  batch: 'Batch',
  serial: 'Serial',
};

/** Repeats a group of columns. It has at least one, which shows the owner how to add the first entry. */
function repeatColumns(
  groupCount: number,
  createGroup: (index: number) => Columns<ItemInput>,
): Columns<ItemInput> {
  return Object.assign(
    {},
    ...Array.from({length: Math.max(groupCount, 1)}, (_, index) =>
      createGroup(index),
    ),
  );
}

function selectMaxLength(column: string): RawBuilder<number> {
  return sql`coalesce(max(jsonb_array_length(${sql.ref(column)})), 0)`;
}

async function createListColumns(
  db: Db,
  storeId: string,
): Promise<Columns<ItemInput>> {
  const lengths = await db
    .selectFrom('item')
    .select([
      selectMaxLength('extraCodes').as('extraCodes'),
      selectMaxLength('packs').as('packs'),
      selectMaxLength('priceRules').as('priceRules'),
    ])
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
  return {
    ...repeatColumns(lengths.extraCodes, index => ({
      [`Other code ${index + 1}`]: item => item.extraCodes?.[index],
    })),
    ...repeatColumns(lengths.packs, index => ({
      [`Pack ${index + 1} unit`]: item => item.packs?.[index]?.unit,
      [`Pack ${index + 1} quantity`]: item => item.packs?.[index]?.size,
      [`Pack ${index + 1} price`]: item =>
        formatAmount(item.packs?.[index]?.price),
      [`Pack ${index + 1} code`]: item => item.packs?.[index]?.code,
    })),
    ...repeatColumns(lengths.priceRules, index => ({
      [`Special price ${index + 1} list`]: item =>
        item.priceRules?.[index]?.priceList,
      [`Special price ${index + 1} from quantity`]: item =>
        item.priceRules?.[index]?.minQty,
      [`Special price ${index + 1}`]: item =>
        formatAmount(item.priceRules?.[index]?.price),
    })),
  };
}

async function* exportItems(db: Db, storeId: string): AsyncGenerator<string> {
  const items = db
    .selectFrom('item')
    .innerJoin('taxRate', join =>
      join
        .onRef('taxRate.storeId', '=', 'item.storeId')
        .onRef('taxRate.id', '=', 'item.taxRateId'),
    )
    .selectAll('item')
    .select('taxRate.percent')
    .where('item.storeId', '=', storeId)
    .orderBy('item.name');
  yield* generateFile(items, {
    Name: item => item.name,
    Barcode: item => item.code,
    'Selling price': item => formatAmount(item.price),
    MRP: item => formatAmount(item.mrp),
    Cost: item => formatAmount(item.cost),
    'Price includes tax': item => formatYesNo(item.priceIncludesTax),
    'Tax rate': item => formatTaxRate(item.percent, item.zeroTaxKind),
    HSN: item => item.hsn,
    Unit: item => item.unit,
    Stock: item => toDecimal(item.stockQty),
    'Reorder level': item => toDecimal(item.reorderLevel),
    Category: item => item.category,
    Brand: item => item.brand,
    Author: item => item.author,
    'Variant of': item => item.variant?.productName,
    Size: item => item.variant?.size,
    Colour: item => item.variant?.colour,
    'Track stock': ({stockTracking}) =>
      stockTracking ? TRACKING_LABELS[stockTracking] : 'Yes',
    'Warranty months': item => item.warrantyMonths?.toString(),
    'Show as tile': ({isQuickPick}) =>
      isQuickPick == null ? null : formatYesNo(isQuickPick),
    Active: item => formatYesNo(item.active),
    ...(await createListColumns(db, storeId)),
  });
}

function exportCustomers(db: Db, storeId: string): TextChunks {
  const customers = db
    .selectFrom('customer')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('mergedIntoId', 'is', null)
    .orderBy('name');
  return generateFile(customers, {
    ...PARTY_COLUMNS,
    Balance: customer => formatAmount(customer.balance),
    'Credit limit': customer => formatAmount(customer.creditLimit),
    'Price list': customer => customer.priceList,
    'Accepts offers': customer => formatYesNo(customer.optInOffers),
  });
}

function exportSuppliers(db: Db, storeId: string): TextChunks {
  const suppliers = db
    .selectFrom('supplier')
    .selectAll()
    .where('storeId', '=', storeId)
    .orderBy('name');
  return generateFile(suppliers, {
    ...PARTY_COLUMNS,
    'Opening balance': supplier => formatAmount(supplier.openingBalance),
  });
}

/** Files that the owner can edit and import again. */
export const EDITABLE_EXPORTS: Record<
  ImportKind,
  (db: Db, storeId: string) => TextChunks
> = {
  items: exportItems,
  customers: exportCustomers,
  suppliers: exportSuppliers,
};
