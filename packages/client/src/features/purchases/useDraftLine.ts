import {hasCapability} from '@counterfoil/domain/capabilities';
import {compareDecimals, toDecimal} from '@counterfoil/domain/money';
import {
  getDraftStockUnitQty,
  hasExcessSerialNumbers,
  isMissingSerialNumbers,
  purchaseLineInputSchema,
  setLinePack,
  type DraftLine,
} from '@counterfoil/domain/purchases';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store';
import {selectTaxRates, useCurrentStore} from '../catalog';
import {joinDetails, useFormatters} from '../formatting';
import {useValidateValue} from '../forms';
import {useDescribeBatch, useItem} from '../items';
import type {SelectOption} from '../settings';
import {
  draftLineRemoved,
  draftLineSet,
  selectPurchaseDraft,
} from './draftSlice';
import {calculateDraftLineTotals, parseDraftLine} from './draftTotals';

const VALIDATED_FIELDS = [
  'qty',
  'cost',
  'batchNo',
  'expiryDate',
  'serialNumbers',
] as const;
type LineErrors = Partial<Record<(typeof VALIDATED_FIELDS)[number], string>>;

export interface DraftLineEditor {
  name: string;
  /** Qty, cost, tax and batch on one line. */
  description: string;
  /** Undefined while the line is invalid. */
  total: string | undefined;
  errors: LineErrors;
  /** A detail that is missing but not required. */
  reminder: string | null;
  /** The unit of qty and cost. */
  unit: string;
  costLabel: string;
  /** Names the pack that the cost is for. */
  costHint: string | undefined;
  hasBatch: boolean;
  hasSerialNumbers: boolean;
  /** The item's own unit, whose value is blank, then its packs by size. */
  unitOptions: SelectOption[];
  taxOptions: SelectOption[];
  changeLine(changes: Partial<DraftLine>): void;
  setPackSize(packSize: string | null): void;
  removeSerialNumber(serialNumber: string): void;
  removeLine(): void;
}

function useLineErrors(line: DraftLine): LineErrors {
  const {t} = useTranslation('purchases');
  const validateValue = useValidateValue();
  const errors: LineErrors = {};
  for (const field of VALIDATED_FIELDS) {
    errors[field] =
      validateValue<unknown>(purchaseLineInputSchema.shape[field], line[field])
        .error ?? undefined;
  }
  if (
    !errors.qty &&
    hasExcessSerialNumbers({
      qty: getDraftStockUnitQty(line),
      serialNumbers: line.serialNumbers,
    })
  ) {
    errors.qty = t('serial.tooMany');
  }
  return errors;
}

export function useDraftLine(line: DraftLine): DraftLineEditor {
  const {t} = useTranslation('purchases');
  const {formatMoney, formatQty} = useFormatters();
  const describeBatch = useDescribeBatch();
  const dispatch = useAppDispatch();
  const {
    name = '',
    unit = '',
    packs,
    stockTracking,
  } = useItem(line.itemId) ?? {};
  const taxRates = useAppSelector(selectTaxRates);
  const costIncludesTax = useAppSelector(
    state => selectPurchaseDraft(state).header.costIncludesTax,
  );
  const hasPackUnits = hasCapability(useCurrentStore(), 'packUnits');
  const selectablePacks = hasPackUnits || line.pack ? packs : null;
  const lineUnit = line.pack?.unit ?? unit;
  const input = parseDraftLine(line);
  const totals = calculateDraftLineTotals(line, costIncludesTax);
  const taxPercents = new Set([
    '0',
    line.taxPercent,
    ...taxRates.map(rate => toDecimal(rate.percent)),
  ]);

  function changeLine(changes: Partial<DraftLine>): void {
    dispatch(draftLineSet({...line, ...changes}));
  }

  function findReminder(): string | null {
    if (stockTracking === 'serial' && isMissingSerialNumbers(line)) {
      return t('serial.progress', {
        enteredCount: line.serialNumbers.length,
        qty: getDraftStockUnitQty(line),
      });
    }
    return stockTracking === 'batch' && !line.expiryDate
      ? t('line.noExpiry')
      : null;
  }

  return {
    name,
    description: joinDetails([
      `${line.qty} ${lineUnit}${input ? ` × ${formatMoney(input.cost)}` : ''}`,
      t('line.taxPercent', {percent: line.taxPercent}),
      input && describeBatch(input),
    ]),
    total: totals ? formatMoney(totals.lineTotal, {fixed: true}) : undefined,
    errors: useLineErrors(line),
    reminder: findReminder(),
    unit: lineUnit,
    costLabel: t(costIncludesTax ? 'line.costWithTax' : 'line.cost'),
    costHint: line.pack ? t('line.perPack', {unit: line.pack.unit}) : undefined,
    hasBatch: stockTracking === 'batch',
    hasSerialNumbers: stockTracking === 'serial',
    unitOptions: [
      {value: '', label: unit},
      ...(selectablePacks ?? []).map(pack => ({
        value: pack.size,
        label: `${pack.unit} (${formatQty(pack.size)})`,
      })),
    ],
    taxOptions: [...taxPercents]
      .sort(compareDecimals)
      .map(value => ({value, label: `${value}%`})),
    changeLine,
    setPackSize: packSize =>
      changeLine(
        setLinePack(line, packs?.find(pack => pack.size === packSize) ?? null),
      ),
    removeSerialNumber: removed =>
      changeLine({
        serialNumbers: line.serialNumbers.filter(
          serialNumber => serialNumber !== removed,
        ),
      }),
    removeLine: () => dispatch(draftLineRemoved(line.id)),
  };
}
