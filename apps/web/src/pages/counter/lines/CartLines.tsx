import {
  lineQtyStepped,
  lineRemoved,
  selectCartLinesNewestFirst,
} from '@counterfoil/client/features/cart';
import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import type {PricedLine} from '@counterfoil/domain/cart';
import clsx from 'clsx';
import {memo, useState, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {Card} from '../../../ui';
import type {ItemEntry} from '../entry/useItemEntry';
import {KeyLegend} from '../KeyLegend';
import {SHORTCUTS} from '../shortcuts';
import {EmptyCart} from './EmptyCart';
import {LineList} from './LineList';
import {LINE_GRID_CLASSES} from './LineRow';
import {useLineKeys} from './useLineKeys';

const NUMERIC_COLUMNS = ['price', 'tax', 'amount'] as const;

interface CartLinesProps {
  entry: ItemEntry;
  searchRef: RefObject<HTMLInputElement | null>;
  onEditLine: (lineId: string) => void;
  onSubmit: () => void;
}

/** The selection returns to the first line whenever an item is added. */
function useSelectedIndex(
  lines: readonly PricedLine[],
  {result}: ItemEntry,
): [number, (index: number) => void] {
  const firstLineId = lines[0]?.id;
  const [selection, setSelection] = useState({index: 0, firstLineId, result});
  const isCurrent =
    selection.firstLineId === firstLineId && selection.result === result;
  return [
    isCurrent ? Math.max(0, Math.min(selection.index, lines.length - 1)) : 0,
    index => setSelection({index, firstLineId, result}),
  ];
}

const ColumnHeadings = memo(function ColumnHeadings(): ReactElement {
  const {t} = useTranslation(['counter', 'common']);
  return (
    <div
      aria-hidden
      className={clsx(
        LINE_GRID_CLASSES,
        'caption h-10 shrink-0 border-b text-secondary @max-[40rem]:hidden',
      )}>
      <span>{t('item')}</span>
      <span className="text-center">{t('common:fields.qty')}</span>
      {NUMERIC_COLUMNS.map(column => (
        <span key={column} className="text-right">
          {t(`common:fields.${column}`)}
        </span>
      ))}
      <span className="w-8 pointer-coarse:w-11" />
    </div>
  );
});

const LineKeyLegends = memo(function LineKeyLegends(): ReactElement {
  const {t} = useTranslation(['counter', 'common']);
  return (
    <div className="flex flex-wrap gap-x-5 gap-y-1 border-t px-4 py-2 max-sm:hidden">
      <KeyLegend keys={['↑', '↓']} label={t('keys.select')} />
      <KeyLegend keys={['←', '→']} label={t('keys.qty')} />
      <KeyLegend keys={[SHORTCUTS.editLine]} label={t('keys.edit')} />
      <KeyLegend keys={['Del']} label={t('common:actions.remove')} />
    </div>
  );
});

export function CartLines({
  entry,
  searchRef,
  onEditLine,
  onSubmit,
}: CartLinesProps): ReactElement {
  const dispatch = useAppDispatch();
  const lines = useAppSelector(selectCartLinesNewestFirst);
  const [selectedIndex, setSelectedIndex] = useSelectedIndex(lines, entry);
  const lineId = lines[selectedIndex]?.id;
  const increaseQty = (): unknown =>
    lineId && dispatch(lineQtyStepped({lineId, step: '1'}));
  const decreaseQty = (): unknown =>
    lineId && dispatch(lineQtyStepped({lineId, step: '-1'}));

  useLineKeys(searchRef, {
    Enter: onSubmit,
    ArrowUp: () => setSelectedIndex(selectedIndex - 1),
    ArrowDown: () => setSelectedIndex(selectedIndex + 1),
    ArrowRight: increaseQty,
    ArrowLeft: decreaseQty,
    '+': increaseQty,
    '-': decreaseQty,
    Delete: () => lineId && dispatch(lineRemoved(lineId)),
  });
  useShortcuts({[SHORTCUTS.editLine]: () => lineId && onEditLine(lineId)});

  const isEmpty = lines.length === 0;
  return (
    <Card
      isPadded={false}
      className="grid min-h-0 grow grid-cols-1 grid-rows-1 *:col-1 *:row-1">
      {/* It stays laid out while the cart is empty, so that the first scan costs no more than the others. */}
      <div className={clsx('@container flex flex-col', isEmpty && 'invisible')}>
        <ColumnHeadings />
        <LineList
          lines={lines}
          selectedIndex={selectedIndex}
          onEditLine={onEditLine}
        />
        <LineKeyLegends />
      </div>
      {isEmpty && <EmptyCart onCreateItem={entry.startItemCreation} />}
    </Card>
  );
}
