const MEASURED_UNITS = ['kg', 'g', 'l', 'ml', 'm'];
const INDIVISIBLE_UNITS = [
  'pcs',
  'pack',
  'box',
  'bag',
  'bottle',
  'pair',
  'set',
  'carton',
];

/** True for weight, volume and length, where a quantity of 1 is rarely what is sold. */
export function isMeasuredUnit(unit: string): boolean {
  return MEASURED_UNITS.includes(unit.toLowerCase());
}

/** unit is free text, so an unknown one counts as divisible. */
export function isDivisibleUnit(unit: string): boolean {
  return !INDIVISIBLE_UNITS.includes(unit.toLowerCase());
}
