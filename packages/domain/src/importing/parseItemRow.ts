import {getCodeKey} from '../barcodes';
import {isIndianStore} from '../india';
import {isZero, type Decimal} from '../money';
import {
  hsnSchema,
  labelSchema,
  unitSchema,
  warrantyMonthsSchema,
  type ItemInput,
  type Store,
  type TaxRate,
} from '../schemas';
import {
  nameSchema,
  priceSchema,
  stockDeltaSchema,
  stockLevelSchema,
} from '../validation';
import type {ImportField} from './fields';
import {isBareQuantityHeader, normalizeHeader} from './headerAliases';
import {parseUnit, splitQuantity} from './parseUnit';
import {readItemCode} from './readItemCode';
import {
  matchListColumns,
  readItemLists,
  type ItemLists,
  type ListColumns,
} from './readItemLists';
import {readItemTax} from './readItemTax';
import {omitUndefined, type ParsedRow, type RowReader} from './RowReader';

// What Shopify and Square call the only variant of a plain product.
const DEFAULT_OPTION_PATTERN = /^(default title|regular)$/i;
const VARIANT_DATA_FIELDS: ImportField[] = [
  'name',
  'size',
  'colour',
  'price',
  'code',
  'sku',
  'stockQty',
];

export interface ItemRowValues {
  fields: Partial<ItemInput>;
  barcode?: string;
  sku?: string;
  taxPercent?: Decimal;
  /** True keeps an item's batches or serial numbers. */
  tracksStock?: boolean;
  lists?: ItemLists;
  openingStock?: Decimal;
}

type ProductFields = Partial<
  Pick<ItemInput, 'name' | 'category' | 'brand' | 'active'>
>;

function readProductFields(reader: RowReader): ProductFields {
  return omitUndefined({
    name: reader.readText('name', nameSchema),
    // Of a path such as "Apparel > Shirts", the last part is the category.
    category: reader.validate(
      'category',
      reader.getText('category')?.split(' > ').at(-1),
      labelSchema,
    ),
    brand: reader.readText('brand', labelSchema),
    active: reader.readBoolean('active'),
  });
}

function readOption(reader: RowReader, field: ImportField): string | undefined {
  const option = reader.readText(field, labelSchema);
  return option &&
    DEFAULT_OPTION_PATTERN.test(option) &&
    /option|variation/i.test(reader.getHeader(field))
    ? undefined
    : option;
}

function readNameAndVariant(
  reader: RowReader,
  title: string | undefined,
): Partial<Pick<ItemInput, 'name' | 'variant'>> {
  const size = readOption(reader, 'size');
  const colour = readOption(reader, 'colour');
  const productName = reader.readText('productName', nameSchema);
  if (productName) {
    return {name: title, variant: {productName, size, colour}};
  }
  if (!title) {
    return {};
  }
  const suffix = readOption(reader, 'nameSuffix');
  const nameParts = suffix ? [title, suffix] : [title, size, colour];
  return {
    name: reader.validate(
      'name',
      nameParts.filter(Boolean).join(' '),
      nameSchema,
    ),
    variant: size || colour ? {productName: title, size, colour} : undefined,
  };
}

function readStockAndUnit(reader: RowReader): {
  openingStock?: Decimal;
  unit?: string;
} {
  const unitText = reader.readText('unit', unitSchema);
  const unit = unitText && parseUnit(unitText);
  const stockText = reader.getText('stockQty');
  if (stockText === undefined) {
    return {unit};
  }
  const {numberText, unit: stockUnit} = splitQuantity(stockText);
  const mayHoldPackSizes =
    stockUnit &&
    isBareQuantityHeader(reader.getHeader('stockQty')) &&
    normalizeHeader(reader.getHeader('name')) !== 'particulars';
  if (stockUnit && (unit ? unit !== stockUnit : mayHoldPackSizes)) {
    return {openingStock: reader.addIssue('packSize', 'stockQty')};
  }
  return {
    openingStock: reader.validate(
      'stockQty',
      reader.readNumber('stockQty', numberText),
      stockDeltaSchema,
    ),
    unit: unit ?? reader.validate('stockQty', stockUnit, unitSchema),
  };
}

function readHsn(reader: RowReader): string | undefined {
  const digits = reader.readDigits('hsn')?.replace(/[ .]/g, '');
  // An HSN has an even number of digits, so an odd one lost its leading zero.
  return reader.validate(
    'hsn',
    digits && digits.length % 2 === 1 ? `0${digits}` : digits,
    hsnSchema,
  );
}

function readTracking(reader: RowReader): {
  stockTracking?: ItemInput['stockTracking'];
  tracksStock?: boolean;
} {
  const text = reader.getText('tracksStock') ?? '';
  if (/^batch(es)?$/i.test(text)) {
    return {stockTracking: 'batch'};
  }
  return /^serial( numbers?)?$/i.test(text)
    ? {stockTracking: 'serial'}
    : {tracksStock: reader.readBoolean('tracksStock', 'notATrackingMode')};
}

function readWarrantyMonths(reader: RowReader): number | undefined {
  const months = reader.readNumber('warrantyMonths');
  return months === undefined
    ? undefined
    : (warrantyMonthsSchema.safeParse(Number(months)).data ??
        reader.addIssue('notWholeMonths', 'warrantyMonths'));
}

/** Other programs write 0 for an MRP or a cost that was never entered. */
function readOptionalPrice(
  reader: RowReader,
  field: 'mrp' | 'cost',
): Decimal | undefined {
  const amount = reader.readAmount(field, priceSchema);
  return amount && isZero(amount) ? undefined : amount;
}

/** Returns a parser for a file's rows, in order. A variant's row inherits the blank fields of its product's first row. */
export function createItemRowParser(
  store: Pick<Store, 'currency'>,
  taxRates: readonly TaxRate[],
): (reader: RowReader) => ParsedRow<ItemRowValues> {
  let previousProduct: {key?: string; fields: ProductFields} = {fields: {}};
  let listColumns: ListColumns | undefined;

  return reader => {
    const productKey = reader.getText('productKey');
    const isSameProduct =
      productKey !== undefined && productKey === previousProduct.key;
    if (
      isSameProduct &&
      !VARIANT_DATA_FIELDS.some(field => reader.getText(field))
    ) {
      reader.addIssue('noItemData', 'productKey');
    }
    const productFields = {
      ...(isSameProduct && previousProduct.fields),
      ...readProductFields(reader),
    };
    previousProduct = {key: productKey, fields: productFields};

    const {taxPercent, zeroTaxKind} = readItemTax(
      reader,
      taxRates,
      isIndianStore(store),
    );
    const {openingStock, unit} = readStockAndUnit(reader);
    const {stockTracking, tracksStock} = readTracking(reader);
    const fields = omitUndefined({
      ...productFields,
      ...readNameAndVariant(reader, productFields.name),
      price: reader.readAmount('price', priceSchema),
      mrp: readOptionalPrice(reader, 'mrp'),
      cost: readOptionalPrice(reader, 'cost'),
      priceIncludesTax: reader.readBoolean('priceIncludesTax'),
      reorderLevel: reader.validate(
        'reorderLevel',
        reader.readNumber('reorderLevel'),
        stockLevelSchema,
      ),
      author: reader.readText('author', nameSchema),
      hsn: readHsn(reader),
      unit,
      zeroTaxKind,
      stockTracking,
      warrantyMonths: readWarrantyMonths(reader),
      isQuickPick: reader.readBoolean('isQuickPick'),
    });
    if (!fields.price && !reader.file.settings.defaultPrice) {
      reader.creationIssues.push(reader.createIssue('missingValue', 'price'));
    }
    const barcode = readItemCode(reader, 'code');
    const sku = readItemCode(reader, 'sku');
    listColumns ??= matchListColumns(reader.file);
    const {lists, secondaryKeys} = readItemLists(reader, listColumns);
    return {
      name: fields.name,
      keys: [
        ...(barcode
          ? [{field: 'code' as const, key: getCodeKey(barcode)}]
          : []),
        ...(sku ? [{field: 'sku' as const, key: getCodeKey(sku)}] : []),
      ],
      secondaryKeys,
      values: {
        fields,
        barcode,
        sku,
        taxPercent,
        openingStock,
        tracksStock,
        lists,
      },
    };
  };
}
