import {getCodeKey} from '@counterfoil/domain/barcodes';
import {getChargedTaxPercent} from '@counterfoil/domain/billing';
import {hasCapability} from '@counterfoil/domain/capabilities';
import {isIndianStore} from '@counterfoil/domain/india';
import {createInStoreCode} from '@counterfoil/domain/labels';
import {isZero, toDecimal, type Decimal} from '@counterfoil/domain/money';
import type {Item} from '@counterfoil/domain/schemas';
import type {RootState} from '../../store';
import {selectItemsWithCode, selectStore, selectTaxRateById} from '../catalog';

export function selectRatePercent(
  state: RootState,
  taxRateId: string,
): Decimal {
  return toDecimal(selectTaxRateById(state, taxRateId)?.percent ?? '0');
}

export function selectChargedTaxPercent(
  state: RootState,
  taxRateId: string,
): Decimal {
  const store = selectStore(state);
  return store
    ? getChargedTaxPercent(store, selectRatePercent(state, taxRateId))
    : '0';
}

/** Under GST, an item at 0% must say why it carries no tax. */
export function selectNeedsZeroTaxKind(
  state: RootState,
  taxRateId: string,
): boolean {
  const store = selectStore(state);
  const taxRate = selectTaxRateById(state, taxRateId);
  return Boolean(
    store && isIndianStore(store) && taxRate && isZero(taxRate.percent),
  );
}

export function selectCanAddVariants(
  state: RootState,
  item: Item | undefined,
): boolean {
  const store = selectStore(state);
  return Boolean(item?.variant && store && hasCapability(store, 'variants'));
}

/** Returns a function that creates in-store codes that differ from the catalog's and from each other. */
export function createCodeGenerator(
  state: RootState,
): (itemId: string) => string {
  const generatedKeys = new Set<string>();
  return itemId => {
    const code = createInStoreCode(
      itemId,
      candidate =>
        generatedKeys.has(getCodeKey(candidate)) ||
        selectItemsWithCode(state, candidate).length > 0,
    );
    generatedKeys.add(getCodeKey(code));
    return code;
  };
}
