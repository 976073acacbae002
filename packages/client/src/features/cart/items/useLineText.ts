import {calculateLineDiscount} from '@counterfoil/domain/billing';
import {findLineError, type PricedLine} from '@counterfoil/domain/cart';
import {isEqualDecimal, isPositive, toDecimal} from '@counterfoil/domain/money';
import {useTranslation} from 'react-i18next';
import {useFormatBatch, useFormatters} from '../../formatting';
import {useSerialNumberFlags} from './useSerialNumberFlags';

interface LineFlag {
  label: string;
  tone: 'warning' | 'danger';
}

interface LineText {
  /** Quantity, unit price and tax in one phrase, for a narrow row. */
  pricing: string;
  unitPrice: string;
  /** Null when the line carries no tax. */
  tax: {percent: string; amount: string} | null;
  total: string;
  /** MRP, discount, batches and serial numbers, where the line has them. */
  notes: string;
  flags: LineFlag[];
}

const SEPARATOR = '\u00a0· ';

/** Keeps a short phrase on one line when its row wraps. */
function preventWrapping(phrase: string): string {
  return phrase.replaceAll(' ', '\u00a0');
}

export function useLineText(line: PricedLine): LineText {
  const {t} = useTranslation('billing');
  const {formatMoney, formatQty} = useFormatters();
  const formatBatch = useFormatBatch();
  const {mrp, unitPrice, batches, serialNumbers} = line;
  const discount = calculateLineDiscount(line);
  const error = findLineError(line);
  const flags: LineFlag[] = [
    ...useSerialNumberFlags(line),
    ...line.warnings.map(warning => t(`flags.${warning}`)),
  ].map(label => ({label, tone: 'warning'}));
  if (error) {
    flags.unshift({label: t(`flags.${error.code}`), tone: 'danger'});
  }
  const notes = [
    mrp &&
      !isEqualDecimal(mrp, unitPrice) &&
      preventWrapping(t('line.mrp', {amount: formatMoney(mrp)})),
    isPositive(discount) &&
      preventWrapping(t('line.discount', {amount: formatMoney(discount)})),
    ...(batches ?? []).map(formatBatch).map(preventWrapping),
    serialNumbers?.join(', '),
  ];
  const tax = isPositive(line.taxPercent)
    ? {
        percent: toDecimal(line.taxPercent),
        amount: formatMoney(line.taxAmount, {fixed: true}),
      }
    : null;
  return {
    pricing: [
      `${formatQty(line.qty, line.unit)} × ${formatMoney(unitPrice)}`,
      ...(tax ? [t('line.tax', tax)] : []),
    ]
      .map(preventWrapping)
      .join(SEPARATOR),
    unitPrice: formatMoney(unitPrice, {fixed: true}),
    tax,
    total: formatMoney(line.lineTotal, {fixed: true}),
    notes: notes.filter(Boolean).join(SEPARATOR),
    flags,
  };
}
