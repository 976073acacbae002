export const IMPORT_KINDS = ['items', 'customers', 'suppliers'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const ITEM_FIELDS = [
  'name',
  'nameSuffix',
  'price',
  'code',
  'sku',
  'stockQty',
  'taxPercent',
  'mrp',
  'cost',
  'unit',
  'category',
  'hsn',
  'priceIncludesTax',
  'reorderLevel',
  'brand',
  'author',
  'size',
  'colour',
  'productName',
  'productKey',
  'tracksStock',
  'warrantyMonths',
  'extraCode',
  'packUnit',
  'packQty',
  'packPrice',
  'packCode',
  'rulePriceList',
  'ruleMinQty',
  'rulePrice',
  'isQuickPick',
  'active',
  'id',
] as const;
const SUPPLIER_FIELDS = [
  'name',
  'nameSuffix',
  'phone',
  'openingBalance',
  'address',
  'taxId',
  'state',
  'id',
] as const;
const CUSTOMER_FIELDS = [
  ...SUPPLIER_FIELDS,
  'creditLimit',
  'optInOffers',
  'priceList',
] as const;

export type ImportField =
  (typeof ITEM_FIELDS)[number] | (typeof CUSTOMER_FIELDS)[number];

/** The fields of each kind, in the order in which they are matched and shown. */
export const IMPORT_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  items: ITEM_FIELDS,
  customers: CUSTOMER_FIELDS,
  suppliers: SUPPLIER_FIELDS,
};

export const NUMERIC_FIELDS: readonly ImportField[] = [
  'price',
  'mrp',
  'cost',
  'stockQty',
  'reorderLevel',
  'packPrice',
  'rulePrice',
  'openingBalance',
  'creditLimit',
];

/** The column index of each matched field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export function getMappedCell(
  cells: readonly string[],
  mapping: ColumnMapping,
  field: ImportField,
): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}
