import {listBatchesInStock} from '@counterfoil/domain/cart';
import {countDaysBetween} from '@counterfoil/domain/dates';
import type {BatchQty, Item} from '@counterfoil/domain/schemas';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createTableIndex} from '../../replica';
import {useAppDispatch, useAppSelector} from '../../store';
import {selectItemTable} from '../catalog';
import {useFormatters, type StatusBadge} from '../formatting';
import {selectIsOwner, useToday} from '../session';
import type {SelectOption} from '../settings';
import {useConfirmedWrite, type Feedback} from './useConfirmedWrite';
import {writeOffBatch} from './writeOffBatch';

/** Day counts. The first is the default. */
export const EXPIRY_WINDOWS = ['30', '7', '90'] as const;
export type ExpiryWindow = (typeof EXPIRY_WINDOWS)[number];

const URGENT_DAY_COUNT = 7;

export interface ExpiringBatch extends BatchQty {
  key: string;
  item: Item;
  /** Negative after the expiry date. */
  remainingDayCount: number;
}

interface ExpiringBatches {
  rows: ExpiringBatch[];
  windowOptions: SelectOption<ExpiryWindow>[];
  getBadge(batch: ExpiringBatch): StatusBadge;
  /** Null unless the member is an owner. */
  writeOff: ((batch: ExpiringBatch) => Promise<void>) | null;
  writeOffError: unknown;
}

const getItemsWithBatches = createTableIndex<Item, Map<string, Item>>(
  () => new Map(),
  (itemsById, previous, next) => {
    if (next?.batches?.length) {
      itemsById.set(next.id, next);
    } else if (previous) {
      itemsById.delete(previous.id);
    }
  },
);

function listDatedBatches(item: Item, today: string): ExpiringBatch[] {
  return listBatchesInStock(item).flatMap(batch =>
    batch.expiryDate
      ? [
          {
            ...batch,
            key: item.id + batch.batchNo,
            item,
            remainingDayCount: countDaysBetween(today, batch.expiryDate),
          },
        ]
      : [],
  );
}

/** Lists the batches in stock that have expired or expire within expiryWindow, earliest first. */
export function useExpiringBatches(
  expiryWindow: ExpiryWindow,
  feedback: Feedback,
): ExpiringBatches {
  const {t} = useTranslation('stock');
  const {formatQty} = useFormatters();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isOwner = useAppSelector(selectIsOwner);
  const items = useAppSelector(selectItemTable);
  const {runWrite, error} = useConfirmedWrite(feedback);

  const writeOff = (batch: ExpiringBatch): Promise<void> =>
    runWrite(
      {
        title: t('expiring.writeOffTitle'),
        message: t('expiring.writeOffMessage', {
          qty: formatQty(batch.qty, batch.item.unit),
          name: batch.item.name,
        }),
        confirmLabel: t('expiring.writeOff'),
        isDestructive: true,
      },
      () => dispatch(writeOffBatch(batch.item.id, batch.batchNo)),
      t('adjust.saved'),
    );

  return {
    rows: useMemo(
      () =>
        [...getItemsWithBatches(items).values()]
          .flatMap(item => listDatedBatches(item, today))
          .filter(batch => batch.remainingDayCount <= Number(expiryWindow))
          .sort(
            (left, right) => left.remainingDayCount - right.remainingDayCount,
          ),
      [expiryWindow, items, today],
    ),
    windowOptions: [...EXPIRY_WINDOWS]
      .sort((left, right) => Number(left) - Number(right))
      .map(value => ({value, label: t('expiring.window', {dayCount: value})})),
    getBadge: ({remainingDayCount: count}) =>
      count > 0
        ? {
            label: t('expiring.daysLeft', {count}),
            tone: count <= URGENT_DAY_COUNT ? 'warning' : 'neutral',
          }
        : {
            label: t(count < 0 ? 'expiring.expired' : 'expiring.lastDay'),
            tone: 'danger',
          },
    writeOff: isOwner ? writeOff : null,
    writeOffError: error,
  };
}
