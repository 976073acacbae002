import {getLocalDate} from '@counterfoil/domain/dates';
import type {PurchaseInput} from '@counterfoil/domain/purchases';
import {dateSchema} from '@counterfoil/domain/validation';
import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useCurrentStore} from '../catalog';
import {useFormatters} from '../formatting';
import type {SelectOption} from '../settings';
import {purchasesApi} from './purchasesApi';

const ANSWERS = ['before', 'after'] as const;
type Answer = (typeof ANSWERS)[number];

export interface CountQuestion {
  message: string;
  answerGroup: {
    options: SelectOption<Answer>[];
    value: Answer;
    onChange(answer: Answer): void;
  };
}

/** Asks whether the goods moved before a stock count. Returns null unless an item of lines was counted on or after date. */
export function useCountQuestion(
  {date, isBeforeCount}: Pick<PurchaseInput, 'date' | 'isBeforeCount'>,
  lines: readonly {itemId: string}[],
  onAnswer: (isBeforeCount: boolean) => void,
): CountQuestion | null {
  const {t} = useTranslation('purchases');
  const {formatDateTime} = useFormatters();
  const {timeZone} = useCurrentStore();
  const itemIds = lines.map(line => line.itemId);
  const isDateValid = dateSchema.safeParse(date).success;
  const canQuery = isDateValid && itemIds.length > 0;
  const {data} = purchasesApi.useListItemCountsQuery(
    canQuery ? {date, itemIds} : skipToken,
  );
  const [latestCount, ...otherCounts] = data?.rows ?? [];
  if (!canQuery || !latestCount) {
    return null;
  }
  const {name, countedAt} = latestCount;
  const isCountedOnLaterDay = getLocalDate(countedAt, timeZone) > date;
  return {
    message: t(otherCounts.length ? 'count.severalItems' : 'count.oneItem', {
      name,
      otherCount: otherCounts.length,
      time: formatDateTime(countedAt),
    }),
    answerGroup: {
      options: ANSWERS.map(value => ({value, label: t(`count.${value}`)})),
      value: (isBeforeCount ?? isCountedOnLaterDay) ? 'before' : 'after',
      onChange: answer => onAnswer(answer === 'before'),
    },
  };
}
