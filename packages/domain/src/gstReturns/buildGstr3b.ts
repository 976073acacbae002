import type {ZeroTaxKind} from '../schemas';
import {sumZeroTaxKind, type SupplyTotal} from './buildGstr1';
import {groupRows} from './groupRows';
import type {Gstr1, Gstr3bRow} from './schemas';
import {setOffCredit} from './setOffCredit';
import {
  createTaxAmounts,
  sumTaxAmounts,
  type StoredAmounts,
} from './taxAmounts';

/** A regular store's purchased lines that give input credit or have no tax. Purchase returns count as negative. */
export interface PurchaseTotal extends StoredAmounts {
  isReturn: boolean;
  /** Null when the lines have a rate above 0. */
  zeroTaxKind: ZeroTaxKind | null;
}

function listInterStateRows(supplies: readonly SupplyTotal[]): Gstr3bRow[] {
  return groupRows(
    supplies.filter(
      ({isInterState, isRegistered, section}) =>
        isInterState && !isRegistered && section !== 'nil',
    ),
    supply => supply.placeOfSupply,
  ).map(group => {
    const {taxableAmount, igstAmount} = createTaxAmounts(group);
    return {
      line: 'interStateUnregistered',
      placeOfSupply: group[0].placeOfSupply,
      taxableAmount,
      igstAmount,
    };
  });
}

function listUntaxedRows(
  totals: readonly (SupplyTotal | PurchaseTotal)[],
  exemptLine: Gstr3bRow['line'],
  nonGstLine: Gstr3bRow['line'],
): Gstr3bRow[] {
  return [
    {
      line: exemptLine,
      taxableAmount: sumZeroTaxKind(totals, 'nilRated', 'exempt'),
    },
    {line: nonGstLine, taxableAmount: sumZeroTaxKind(totals, 'nonGst')},
  ];
}

/** Sales are the sums of GSTR-1's rounded rows, because the portal fills GSTR-3B from those. */
export function buildGstr3b(
  {sections}: Gstr1,
  supplies: readonly SupplyTotal[],
  purchaseTotals: readonly PurchaseTotal[],
): Gstr3bRow[] {
  const sales = sumTaxAmounts(
    sections.filter(({section}) => section !== 'nil'),
  );
  const taxedTotals = purchaseTotals.filter(total => !total.zeroTaxKind);
  const purchases = createTaxAmounts(
    taxedTotals.filter(total => !total.isReturn),
  );
  const returns = createTaxAmounts(taxedTotals.filter(total => total.isReturn));
  const inputCredit = sumTaxAmounts([purchases, returns]);
  return [
    {line: 'taxableSales', ...sales},
    ...listUntaxedRows(supplies, 'exemptSales', 'nonGstSales'),
    ...listInterStateRows(supplies),
    {line: 'purchases', ...purchases},
    {line: 'purchaseReturns', ...returns},
    {line: 'inputCredit', ...inputCredit},
    ...listUntaxedRows(
      purchaseTotals.filter(total => total.isInterState),
      'exemptInterState',
      'nonGstInterState',
    ),
    ...listUntaxedRows(
      purchaseTotals.filter(total => !total.isInterState),
      'exemptIntraState',
      'nonGstIntraState',
    ),
    ...setOffCredit(sales, inputCredit),
  ];
}
