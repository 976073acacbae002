import type {UNITS} from '../schemas';

const UNIT_SPELLINGS: Record<(typeof UNITS)[number], string> = {
  pcs: 'pc piece pieces no nos number numbers u unit units each ea',
  kg: 'kgs kilo kilogram kilograms',
  g: 'gm gms gram grams grammes',
  l: 'ltr ltrs litre litres liter liters',
  ml: 'mlt millilitre milliliter',
  m: 'mtr mtrs metre metres meter meters',
  pack: 'pac packs pkt packet packets',
  box: 'boxes',
  bag: 'bags',
  bottle: 'btl bottles',
  dozen: 'doz dzn dozens',
  pair: 'prs pairs',
  set: 'sets',
  carton: 'ctn cartons',
};

const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    [unit, ...spellings.split(' ')].map(spelling => [spelling, unit]),
  ),
);

/** Returns the standard spelling of a known unit, and any other text unchanged. */
export function parseUnit(text: string): string {
  return UNITS_BY_SPELLING.get(text.toLowerCase().replace(/\.$/, '')) ?? text;
}

/** Splits "500 gm" into "500" and "g". */
export function splitQuantity(text: string): {
  numberText: string;
  unit?: string;
} {
  const [, numberText, unitText] = /^(.*\d) ?([a-z]+)\.?$/i.exec(text) ?? [];
  return numberText && unitText
    ? {numberText, unit: parseUnit(unitText)}
    : {numberText: text};
}
