import {subtractDecimals, sumMoney, toMoney, type Decimal} from '../money';
import type {ZeroTaxKind} from '../schemas';
import {groupRows} from './groupRows';
import {
  SUPPLY_SECTIONS,
  type B2csRow,
  type DocumentSection,
  type Gstr1,
  type HsnRow,
  type NilRow,
  type NumberGap,
  type SectionTotal,
  type SeriesRow,
  type SupplySection,
} from './schemas';
import {
  createTaxAmounts,
  getTotalTax,
  sumTaxAmounts,
  type StoredAmounts,
} from './taxAmounts';
import {getUnitLabel, SERVICE_UNIT_LABEL} from './unitCodes';

/** An inter-state bill to an unregistered buyer is listed in b2cl when its total is above this. */
export const B2CL_THRESHOLD: Decimal = '100000';

/** The rates that the portal accepts. */
export const RETURN_PERCENTS: readonly Decimal[] =
  '0 0.1 0.25 1 1.5 3 5 6 7.5 12 18 28 40'.split(' ');

const SERVICE_CODE_PREFIX = '99';

interface LineTotal extends StoredAmounts {
  isRegistered: boolean;
  taxPercent: Decimal;
}

/** The lines of one kind of supply. Credit notes count as negative. */
export interface SupplyTotal extends LineTotal {
  section: SupplySection;
  placeOfSupply: string;
  /** Set exactly when section is "nil". */
  zeroTaxKind: ZeroTaxKind | null;
}

/** The lines of one HSN code and unit. Credit notes count as negative. */
export interface HsnTotal extends LineTotal {
  hsn: string | null;
  unit: string;
  qty: Decimal;
}

export interface Gstr1Source {
  supplies: readonly SupplyTotal[];
  hsnTotals: readonly HsnTotal[];
  documentSections: readonly SectionTotal[];
  series: SeriesRow[];
}

export function isCreditNoteSection(section: DocumentSection): boolean {
  return section === 'cdnr' || section === 'cdnur';
}

export function formatNumberRange({
  firstNumber,
  lastNumber,
}: NumberGap): string {
  return firstNumber === lastNumber
    ? firstNumber
    : `${firstNumber} – ${lastNumber}`;
}

export function sumZeroTaxKind(
  totals: readonly Pick<SupplyTotal, 'zeroTaxKind' | 'taxableAmount'>[],
  ...kinds: ZeroTaxKind[]
): Decimal {
  return sumMoney(
    totals
      .filter(({zeroTaxKind}) => zeroTaxKind && kinds.includes(zeroTaxKind))
      .map(total => total.taxableAmount),
  );
}

/** Pads the integer part, so that 5 sorts before 18. */
function getRateKey(taxPercent: Decimal): string {
  return taxPercent.replace(/^\d+/, digits => digits.padStart(3, '0'));
}

function listB2csRows(supplies: readonly SupplyTotal[]): B2csRow[] {
  return groupRows(
    supplies,
    ({placeOfSupply, taxPercent, isInterState}) =>
      `${placeOfSupply} ${getRateKey(taxPercent)} ${isInterState}`,
  ).map(group => {
    const [{placeOfSupply, isInterState, taxPercent}] = group;
    return {
      placeOfSupply,
      isInterState,
      taxPercent,
      ...createTaxAmounts(group),
    };
  });
}

function getNilSupplyType(supply: SupplyTotal): NilRow['supplyType'] {
  return `${supply.isInterState ? 'INTR' : 'INTRA'}${supply.isRegistered ? 'B2B' : 'B2C'}`;
}

function listNilRows(supplies: readonly SupplyTotal[]): NilRow[] {
  return groupRows(supplies, getNilSupplyType).map(group => ({
    supplyType: getNilSupplyType(group[0]),
    nilRated: sumZeroTaxKind(group, 'nilRated'),
    exempt: sumZeroTaxKind(group, 'exempt'),
    nonGst: sumZeroTaxKind(group, 'nonGst'),
  }));
}

function listHsnRows(totals: readonly HsnTotal[]): HsnRow[] {
  const labelledTotals = totals.map(total =>
    total.hsn?.startsWith(SERVICE_CODE_PREFIX)
      ? {...total, unitLabel: SERVICE_UNIT_LABEL, qty: '0'}
      : {...total, unitLabel: getUnitLabel(total.unit)},
  );
  return groupRows(
    labelledTotals,
    ({hsn, taxPercent, unitLabel}) =>
      `${hsn ?? ''} ${getRateKey(taxPercent)} ${unitLabel}`,
  ).map(group => {
    const [{hsn, unitLabel, taxPercent}] = group;
    return {
      hsn,
      unitLabel,
      taxPercent,
      // The portal limits a quantity to 2 decimal places, like an amount.
      qty: sumMoney(group.map(total => total.qty)),
      ...createTaxAmounts(group),
    };
  });
}

export function buildGstr1({
  supplies,
  hsnTotals,
  documentSections,
  series,
}: Gstr1Source): Gstr1 {
  const nilSupplies = supplies.filter(({section}) => section === 'nil');
  const nil = listNilRows(nilSupplies);
  const b2cs = listB2csRows(supplies.filter(({section}) => section === 'b2cs'));
  const sectionTotals: SectionTotal[] = [
    ...documentSections,
    {section: 'b2cs', recordCount: b2cs.length, ...sumTaxAmounts(b2cs)},
    {section: 'nil', recordCount: nil.length, ...createTaxAmounts(nilSupplies)},
  ];
  const total = sumTaxAmounts(sectionTotals);
  const storedTax = sumMoney(supplies.map(supply => supply.taxAmount));
  return {
    sections: SUPPLY_SECTIONS.map(
      section =>
        sectionTotals.find(candidate => candidate.section === section) ?? {
          section,
          recordCount: 0,
          ...sumTaxAmounts([]),
        },
    ),
    total,
    roundingDifference: toMoney(
      subtractDecimals(getTotalTax(total), storedTax),
    ),
    b2cs,
    nil,
    hsnB2b: listHsnRows(hsnTotals.filter(({isRegistered}) => isRegistered)),
    hsnB2c: listHsnRows(hsnTotals.filter(({isRegistered}) => !isRegistered)),
    series,
  };
}
