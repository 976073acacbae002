import {parseUnit} from '../importing';
import type {UNITS} from '../schemas';

export const SERVICE_UNIT_LABEL = 'NA';
const OTHER_UNIT_LABEL = 'OTH-OTHERS';

const LABELS_BY_UNIT: Record<(typeof UNITS)[number], string> = {
  pcs: 'PCS-PIECES',
  kg: 'KGS-KILOGRAMS',
  g: 'GMS-GRAMMES',
  l: 'LTR-LITRES',
  ml: 'MLT-MILILITRE',
  m: 'MTR-METERS',
  pack: 'PAC-PACKS',
  box: 'BOX-BOX',
  bag: 'BAG-BAGS',
  bottle: 'BTL-BOTTLES',
  dozen: 'DOZ-DOZENS',
  pair: 'PRS-PAIRS',
  set: 'SET-SETS',
  carton: 'CTN-CARTONS',
};

/** A typed unit matches one of these by its code, or by its name in the singular or plural. */
const ADDITIONAL_LABELS = [
  'BAL-BALE',
  'BDL-BUNDLES',
  'BUN-BUNCHES',
  'CAN-CANS',
  'CBM-CUBIC METERS',
  'CMS-CENTIMETERS',
  'DRM-DRUMS',
  'GRS-GROSS',
  'KLR-KILOLITRE',
  'QTL-QUINTAL',
  'ROL-ROLLS',
  'SQF-SQUARE FEET',
  'SQM-SQUARE METERS',
  'SQY-SQUARE YARDS',
  'TBS-TABLETS',
  'THD-THOUSANDS',
  'TON-TONNES',
  'TUB-TUBES',
  'YDS-YARDS',
];

function normalizeSpelling(text: string): string {
  return text.toLowerCase().replace(/s$/, '');
}

const LABELS_BY_SPELLING = new Map(
  [
    ...Object.entries(LABELS_BY_UNIT),
    ...ADDITIONAL_LABELS.flatMap(label =>
      label.split('-').map(spelling => [spelling, label] as const),
    ),
  ].map(([spelling, label]) => [normalizeSpelling(spelling), label]),
);

/** Returns a unit's unique quantity code (UQC) and name, spelled as in the offline tool. */
export function getUnitLabel(unit: string): string {
  return (
    LABELS_BY_SPELLING.get(normalizeSpelling(parseUnit(unit))) ??
    OTHER_UNIT_LABEL
  );
}

export function getUnitCode(unitLabel: string): string {
  return unitLabel.replace(/-.*/, '');
}
