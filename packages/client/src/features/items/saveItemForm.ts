import {isPositive, type Decimal} from '@counterfoil/domain/money';
import type {Item} from '@counterfoil/domain/schemas';
import {formatVariantName} from '@counterfoil/domain/stock';
import type {AppThunk, RootState} from '../../store';
import {selectItemById} from '../catalog';
import {saveItems, type ItemChange, type ItemDraft} from '../outbox';
import type {ItemFormValues} from './itemFormValues';
import {createCodeGenerator, selectNeedsZeroTaxKind} from './selectors';

function createOpeningAdjustments(
  {stockTracking, cost, batchNo, expiryDate}: ItemFormValues,
  openingStock: Decimal | null | undefined,
): ItemChange['adjustments'] {
  if (!openingStock || !isPositive(openingStock) || stockTracking === 'none') {
    return [];
  }
  const batch = stockTracking === 'batch' && {
    batchNo: batchNo ?? expiryDate,
    expiryDate,
  };
  return [{delta: openingStock, adjustmentReason: 'opening', cost, ...batch}];
}

function createItemChanges(
  values: ItemFormValues,
  state: RootState,
): ItemChange[] {
  const {
    openingStock,
    batchNo,
    expiryDate,
    sizes,
    colours,
    variants,
    ...fields
  } = values;
  const item: ItemDraft = {
    ...fields,
    // The server keeps its cost when the field is absent, because a device may not have received it.
    cost:
      fields.cost ??
      (selectItemById(state, fields.id)?.cost ? null : undefined),
    extraCodes: fields.extraCodes.map(({code}) => code),
    zeroTaxKind: selectNeedsZeroTaxKind(state, fields.taxRateId)
      ? fields.zeroTaxKind
      : null,
  };
  if (variants.length === 0) {
    return [
      {item, adjustments: createOpeningAdjustments(values, openingStock)},
    ];
  }

  const generateCode = createCodeGenerator(state);
  return variants.map(row => {
    const variant = {
      productName: item.name,
      size: row.size,
      colour: row.colour,
    };
    return {
      item: {
        ...item,
        id: row.itemId,
        name: formatVariantName(variant),
        variant,
        price: row.price ?? item.price,
        code: row.code ?? generateCode(row.itemId),
        // A code identifies one item, so the variants cannot share these.
        extraCodes: null,
        packs: fields.packs.map(pack => ({...pack, code: null})),
      },
      adjustments: createOpeningAdjustments(values, row.openingStock),
    };
  });
}

/** Saves the item, or each of its variants, with the opening stock, in one write. */
export function saveItemForm(
  values: ItemFormValues,
): AppThunk<Promise<Item[]>> {
  return (dispatch, getState) =>
    dispatch(saveItems(createItemChanges(values, getState())));
}
