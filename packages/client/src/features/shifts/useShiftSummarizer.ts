import {getLocalDate} from '@counterfoil/domain/dates';
import type {Decimal} from '@counterfoil/domain/money';
import {classifyCashDifference, type Shift} from '@counterfoil/domain/shifts';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectCounters, selectTimeZone} from '../catalog';
import {useFormatters} from '../formatting';

const RESULT_TONES = {
  shortage: 'danger',
  exact: 'success',
  excess: 'warning',
} as const;

export interface ShiftStatus {
  label: string;
  tone: 'accent' | 'success' | 'warning' | 'danger';
}

export interface ShiftTexts {
  counterName: string;
  date: string;
  /** The opening and closing times. */
  hours: string;
  /** "Open", or the result of the closing count. */
  status: ShiftStatus;
}

export function useCountResultFormatter(): (
  cashDifference: Decimal,
) => ShiftStatus {
  const {t} = useTranslation('shifts');
  const {formatMoney} = useFormatters();
  return cashDifference => {
    const {kind, amount} = classifyCashDifference(cashDifference);
    return {
      label: t(`status.${kind}`, {amount: formatMoney(amount)}),
      tone: RESULT_TONES[kind],
    };
  };
}

/** Returns a function that gives the texts that identify a shift. */
export function useShiftSummarizer(): (shift: Shift) => ShiftTexts {
  const {t} = useTranslation('shifts');
  const {formatDate, formatDateTime, formatTime} = useFormatters();
  const formatCountResult = useCountResultFormatter();
  const counters = useAppSelector(selectCounters);
  const timeZone = useAppSelector(selectTimeZone);

  function formatHours({openedAt, closedAt, businessDate}: Shift): string {
    if (!closedAt) {
      return t('since', {time: formatTime(openedAt)});
    }
    const formatClosedAt =
      getLocalDate(closedAt, timeZone) === businessDate
        ? formatTime
        : formatDateTime;
    return `${formatTime(openedAt)} – ${formatClosedAt(closedAt)}`;
  }

  return shift => ({
    counterName: counters.find(({id}) => id === shift.counterId)?.name ?? '',
    date: formatDate(shift.businessDate),
    hours: formatHours(shift),
    status: shift.cashDifference
      ? formatCountResult(shift.cashDifference)
      : {label: t('status.open'), tone: 'accent'},
  });
}
