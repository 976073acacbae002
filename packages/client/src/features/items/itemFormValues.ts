import {compactCode} from '@counterfoil/domain/barcodes';
import {
  itemCodeSchema,
  itemInputSchema,
  labelSchema,
  packSchema,
  priceRuleSchema,
  variantSchema,
  type Item,
} from '@counterfoil/domain/schemas';
import {
  dateSchema,
  priceSchema,
  stockLevelSchema,
} from '@counterfoil/domain/validation';
import * as z from 'zod';

const itemFields = itemInputSchema.shape;

const typedCodeSchema = itemCodeSchema.overwrite(compactCode);

const variantRowSchema = variantSchema.omit({productName: true}).extend({
  itemId: itemFields.id,
  code: typedCodeSchema.nullish(),
  /** Absent, the variant has the price of the form. */
  price: priceSchema.nullish(),
  openingStock: stockLevelSchema.nullish(),
});
export type VariantRow = z.infer<typeof variantRowSchema>;

export const itemFormSchema = itemInputSchema.omit({updatedAt: true}).extend({
  code: typedCodeSchema.nullish(),
  extraCodes: z.array(z.object({code: typedCodeSchema})),
  packs: z.array(packSchema.extend({code: typedCodeSchema.nullish()})),
  priceRules: z.array(
    priceRuleSchema.extend({minQty: stockLevelSchema.default('0')}),
  ),
  openingStock: stockLevelSchema.nullish(),
  batchNo: labelSchema.nullish(),
  expiryDate: dateSchema.nullish(),
  /** Comma-separated lists, from which variants is derived. */
  sizes: z.string().optional(),
  colours: z.string().optional(),
  variants: z.array(variantRowSchema),
});
export type ItemFormValues = z.infer<typeof itemFormSchema>;

/** The form's lists, with the row that "Add" appends and the limit of itemInputSchema. */
export const ITEM_FORM_LISTS = {
  extraCodes: {maxRowCount: 20, blankRow: {code: ''}},
  packs: {
    maxRowCount: 5,
    blankRow: {unit: 'carton', size: '', price: '', code: ''},
  },
  priceRules: {
    maxRowCount: 20,
    blankRow: {priceList: '', minQty: '', price: ''},
  },
};
export type ItemFormListName = keyof typeof ITEM_FORM_LISTS;

export function createItemFormValues(
  item: Partial<Item> & Pick<Item, 'id'>,
): ItemFormValues {
  return {
    id: item.id,
    name: item.name ?? '',
    code: item.code ?? '',
    unit: item.unit ?? 'pcs',
    price: item.price ?? '',
    priceIncludesTax: item.priceIncludesTax ?? true,
    taxRateId: item.taxRateId ?? '',
    reorderLevel: item.reorderLevel ?? '',
    active: item.active ?? true,
    mrp: item.mrp ?? '',
    cost: item.cost ?? '',
    category: item.category ?? '',
    isQuickPick: item.isQuickPick ?? null,
    hsn: item.hsn ?? '',
    zeroTaxKind: item.zeroTaxKind ?? 'nilRated',
    stockTracking: item.stockTracking ?? null,
    warrantyMonths: item.warrantyMonths ?? null,
    brand: item.brand ?? '',
    author: item.author ?? '',
    variant: item.variant ?? null,
    extraCodes: item.extraCodes?.map(code => ({code})) ?? [],
    packs:
      item.packs?.map(pack => ({...ITEM_FORM_LISTS.packs.blankRow, ...pack})) ??
      [],
    priceRules: item.priceRules?.map(rule => ({priceList: '', ...rule})) ?? [],
    openingStock: '',
    batchNo: '',
    expiryDate: '',
    sizes: '',
    colours: '',
    variants: [],
  };
}

/** Copies what the variants of a product share. A code identifies one item, so none is copied. */
export function createVariantFormValues(
  source: Item,
  product: Pick<ItemFormValues, 'id' | 'name' | 'sizes' | 'colours'>,
): ItemFormValues {
  return {
    ...createItemFormValues({
      ...source,
      active: true,
      code: null,
      extraCodes: null,
      packs: source.packs?.map(pack => ({...pack, code: ''})),
    }),
    ...product,
  };
}
