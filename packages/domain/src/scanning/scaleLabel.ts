import {isValidGtin} from '../barcodes';
import {toDecimal, type Decimal} from '../money';
import type {ScaleLabelLayout} from '../schemas';

const EAN_13_LENGTH = 13;

interface ScaleLabel {
  itemCode: string;
  valueKind: ScaleLabelLayout['valueKind'];
  /** Kilograms or an amount, according to valueKind. */
  value: Decimal;
}

/** Reads an in-store EAN-13 with the layout whose prefix is the longest match. */
export function parseScaleLabel(
  code: string,
  layouts: readonly ScaleLabelLayout[],
): ScaleLabel | null {
  const [layout] = layouts
    .filter(({prefix}) => code.startsWith(prefix))
    .sort((left, right) => right.prefix.length - left.prefix.length);
  if (!layout || code.length !== EAN_13_LENGTH || !isValidGtin(code)) {
    return null;
  }
  const valueIndex = layout.prefix.length + layout.itemDigitCount;
  return {
    itemCode: code.slice(layout.prefix.length, valueIndex),
    valueKind: layout.valueKind,
    value: toDecimal(`${code.slice(valueIndex, -1)}e-${layout.decimalPlaces}`),
  };
}
