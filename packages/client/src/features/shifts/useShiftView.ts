import {
  isZero,
  negateDecimal,
  subtractDecimals,
  type Decimal,
} from '@counterfoil/domain/money';
import {removeEmpty, type DocumentContent} from '@counterfoil/domain/receipt';
import type {ShiftEntryKind} from '@counterfoil/domain/schemas';
import {
  describeShift,
  getSignedEntryAmount,
  listDrawerFigures,
  listModeFigures,
  listUsedModes,
  type ShiftDetail,
} from '@counterfoil/domain/shifts';
import {useTranslation} from 'react-i18next';
import {useCurrentStore} from '../catalog';
import {joinDetails, useFormatters, type LabeledValue} from '../formatting';
import {useShiftSummarizer, type ShiftTexts} from './useShiftSummarizer';

interface ShiftRow {
  id: string;
  title: string;
  subtitle?: string;
  value: string;
}

export interface ShiftView extends ShiftTexts {
  /** The expected cash of an open shift, or the counted cash of a closed one. */
  headline: LabeledValue;
  drawerRows: LabeledValue[];
  salesRows: LabeledValue[];
  modes: ShiftRow[];
  /** Newest first. */
  entries: (ShiftRow & {kind: ShiftEntryKind})[];
  cancelledBills: ShiftRow[];
  getContent(): DocumentContent;
}

/** Returns the translated and formatted day summary of a shift. */
export function useShiftView(shift: ShiftDetail): ShiftView {
  const {t} = useTranslation(['shifts', 'common']);
  const store = useCurrentStore();
  const {formatCount, formatMoney, formatTime} = useFormatters();
  const texts = useShiftSummarizer()(shift);
  const {billCount, salesTotal, refundTotal, expectedCash, countedCash} = shift;
  const createRow = (label: string, amount: Decimal): LabeledValue => ({
    label,
    value: formatMoney(amount),
  });
  const expectedRow = createRow(t('figures.expectedCash'), expectedCash);
  const netSales = subtractDecimals(salesTotal, refundTotal);

  return {
    ...texts,
    headline: countedCash
      ? createRow(t('entries.close'), countedCash)
      : expectedRow,
    drawerRows: [
      ...listDrawerFigures(shift).map(([name, amount]) =>
        createRow(t(`figures.${name}`), amount),
      ),
      {...expectedRow, isTotal: true},
    ],
    salesRows: removeEmpty([
      createRow(
        t('figures.bills', {
          count: billCount,
          formattedCount: formatCount(billCount),
        }),
        salesTotal,
      ),
      !isZero(refundTotal) &&
        createRow(t('figures.returns'), negateDecimal(refundTotal)),
      {...createRow(t('figures.netSales'), netSales), isTotal: true},
    ]),
    modes: listUsedModes(shift).map(totals => ({
      id: totals.mode,
      title: t(`common:paymentModes.${totals.mode}`),
      subtitle: listModeFigures(totals)
        .map(
          ([name, amount]) => `${t(`figures.${name}`)} ${formatMoney(amount)}`,
        )
        .join(' · '),
      value: formatMoney(totals.net),
    })),
    entries: shift.entries
      .map(entry => ({
        id: entry.id,
        kind: entry.kind,
        title: t(`entries.${entry.kind}`),
        subtitle: joinDetails([
          formatTime(entry.createdAt),
          entry.kind === 'open' && shift.openedByEmail,
          entry.note,
        ]),
        value: formatMoney(getSignedEntryAmount(entry)),
      }))
      .reverse(),
    cancelledBills: shift.cancelledBills.map(({id, billNo, grandTotal}) => ({
      id,
      title: billNo,
      value: formatMoney(grandTotal),
    })),
    getContent: () => describeShift(shift, store, texts.counterName),
  };
}
