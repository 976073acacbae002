import {
  selectCartQtyOfItem,
  useCartEntry,
  useItemOptionText,
  useQuickPicks,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import type {CartLine} from '@counterfoil/domain/cart';
import type {Item} from '@counterfoil/domain/schemas';
import {splitVariantName} from '@counterfoil/domain/stock';
import clsx from 'clsx';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useToast} from '../../../ui';

interface TileProps {
  item: Item;
  onSelect: (item: Item) => void;
}

function Tile({item, onSelect}: TileProps): ReactElement {
  const {name, price} = useItemOptionText({item, pack: null});
  const {baseName, options} = splitVariantName(item);
  const qty = useAppSelector(state => selectCartQtyOfItem(state, item.id));
  return (
    <button
      type="button"
      title={name}
      onClick={() => onSelect(item)}
      className={clsx(
        'flex min-h-19 flex-col justify-between rounded-control border bg-card px-3 py-2 text-left transition hover:border-accent-text focus-visible:-outline-offset-2 active:scale-[0.97]',
        qty !== null && 'border-accent-text',
      )}>
      <span className="leading-tight font-bold wrap-anywhere">
        <span className="line-clamp-2">{baseName}</span>
        {options && <span className="block font-medium">{options}</span>}
      </span>
      <span className="flex items-center justify-between gap-1 text-xs/5 font-bold tabular-nums">
        <span className="text-accent-text">{price}</span>
        {qty !== null && (
          <span className="rounded-full bg-button px-1.5 whitespace-nowrap text-button-text">{`× ${qty}`}</span>
        )}
      </span>
    </button>
  );
}

export const QuickPickPanel = memo(function QuickPickPanel({
  onEditLine,
}: {
  onEditLine: (lineId: string, provisionalLine?: CartLine) => void;
}): ReactElement {
  const {t} = useTranslation(['counter', 'billing', 'common']);
  const showToast = useToast();
  const {pickItem} = useCartEntry();
  const {groups, group, setGroup, items, hasMore, loadMore} = useQuickPicks();

  function selectItem(item: Item): void {
    const result = pickItem(item, onEditLine);
    if (result?.status === 'rejected') {
      showToast(result.message, {tone: 'danger'});
    }
  }

  return (
    <section
      aria-label={t('billing:quickPick.title')}
      className="shrink-0 lg:order-last">
      <div
        role="group"
        aria-label={t('categories')}
        className="-m-1 mb-1 flex gap-1.5 overflow-x-auto p-1">
        {groups.map(({value, label}) => (
          <Button
            key={value}
            size="small"
            variant={value === group ? 'primary' : 'secondary'}
            aria-pressed={value === group}
            className="shrink-0"
            onClick={() => setGroup(value)}>
            {label}
          </Button>
        ))}
      </div>
      <div
        key={group}
        className="grid max-h-46 grid-cols-[repeat(auto-fill,minmax(8rem,1fr))] auto-rows-max content-start gap-2 overflow-y-auto lg:h-[23dvh] lg:max-h-none">
        {items.map(item => (
          <Tile key={item.id} item={item} onSelect={selectItem} />
        ))}
        {hasMore && (
          <Button onClick={loadMore}>{t('common:actions.more')}</Button>
        )}
      </div>
    </section>
  );
});
