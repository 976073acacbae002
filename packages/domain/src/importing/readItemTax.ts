import {multiplyDecimals, toDecimal, type Decimal} from '../money';
import type {TaxRate, ZeroTaxKind} from '../schemas';
import {percentSchema} from '../validation';
import type {RowReader} from './RowReader';

const ZERO_TAX_PATTERNS: [RegExp, ZeroTaxKind | undefined][] = [
  [/^exempt(ed)?$/i, 'exempt'],
  [/^non[ -]?gst$/i, 'nonGst'],
  [/^nil([ -]?rated)?$/i, 'nilRated'],
  [/^(none|no tax)$/i, undefined],
];
const PERCENT_PATTERN =
  /^(?:i?gst|vat|tax)?[ @([-]{0,3}(\d{1,3}(?:[.,]\d{1,6})?) ?(%)?[)\]]? ?(?:i?gst|vat)?$/i;
// A workbook stores a cell that shows 18% as 0.18. These are the only real rates below 1%.
const FRACTIONAL_GST_PERCENTS = ['0.1', '0.25'];

export interface ItemTax {
  taxPercent?: Decimal;
  zeroTaxKind?: ZeroTaxKind;
}

/** Reads "5", "5%", "GST@5%", "Exempt" or the label of one of the store's rates. */
export function readItemTax(
  reader: RowReader,
  taxRates: readonly TaxRate[],
  isIndia: boolean,
): ItemTax {
  const text = reader.getText('taxPercent');
  if (text === undefined) {
    return {};
  }
  const zeroTax = ZERO_TAX_PATTERNS.find(([pattern]) => pattern.test(text));
  if (zeroTax) {
    return {taxPercent: '0', zeroTaxKind: zeroTax[1]};
  }
  const [, digits, percentSign] = PERCENT_PATTERN.exec(text) ?? [];
  if (digits === undefined) {
    const labelledRate = taxRates.find(
      ({label}) => label.toLowerCase() === text.toLowerCase(),
    );
    return {
      taxPercent: labelledRate
        ? toDecimal(labelledRate.percent)
        : reader.addIssue('invalidValue', 'taxPercent'),
    };
  }
  let taxPercent = toDecimal(digits.replace(',', '.'));
  const knownPercents = [
    ...(isIndia ? FRACTIONAL_GST_PERCENTS : []),
    ...taxRates.map(rate => rate.percent),
  ];
  if (
    !percentSign &&
    taxPercent.startsWith('0.') &&
    !knownPercents.map(toDecimal).includes(taxPercent)
  ) {
    taxPercent = multiplyDecimals(taxPercent, '100');
    reader.addIssue('numberInterpreted', 'taxPercent', `${taxPercent}%`);
  }
  return {taxPercent: reader.validate('taxPercent', taxPercent, percentSchema)};
}
