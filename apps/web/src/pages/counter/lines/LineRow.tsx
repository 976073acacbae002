import {
  lineQtyStepped,
  lineRemoved,
  useLineText,
} from '@counterfoil/client/features/cart';
import {useAppDispatch} from '@counterfoil/client/store';
import type {PricedLine} from '@counterfoil/domain/cart';
import {compareDecimals, toDecimal} from '@counterfoil/domain/money';
import clsx from 'clsx';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoClose, IoRemove, IoWarning} from 'react-icons/io5';
import {Badge, IconButton} from '../../../ui';

/** Name, qty, price, tax, amount and the remove button. A narrow list has two rows per line. */
export const LINE_GRID_CLASSES =
  'grid grid-cols-[minmax(0,1fr)_auto_auto] items-center gap-x-2 pr-2 pl-4 @[40rem]:grid-cols-[minmax(0,1fr)_7.5rem_5.25rem_4.75rem_6.25rem_auto]';

interface LineRowProps {
  line: PricedLine;
  onEdit: (lineId: string) => void;
}

export const LineRow = memo(function LineRow({
  line,
  onEdit,
}: LineRowProps): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const dispatch = useAppDispatch();
  const {pricing, unitPrice, tax, total, notes, flags} = useLineText(line);
  const {id: lineId, name} = line;
  return (
    <div className={clsx(LINE_GRID_CLASSES, 'py-1.5 tabular-nums')}>
      <button
        type="button"
        title={t('line.edit', {name})}
        onClick={() => onEdit(lineId)}
        className="self-stretch rounded-md text-left wrap-anywhere @max-[40rem]:col-span-full">
        <span className="block font-semibold wrap-anywhere">{name}</span>
        <span className="block text-xs text-secondary @[40rem]:hidden">
          {pricing}
        </span>
        <span className="flex flex-wrap items-center gap-x-2 gap-y-0.5 text-xs text-secondary">
          {notes}
          {flags.map(({label, tone}) => (
            <Badge key={label} tone={tone} icon={IoWarning}>
              {label}
            </Badge>
          ))}
        </span>
      </button>
      <div className="flex items-center @[40rem]:justify-between">
        <IconButton
          size="small"
          icon={IoRemove}
          label={t('common:actions.decrease', {name})}
          disabled={compareDecimals(line.qty, '1') <= 0}
          tabIndex={-1}
          onClick={() => dispatch(lineQtyStepped({lineId, step: '-1'}))}
        />
        <span className="min-w-8 text-center leading-tight font-bold wrap-anywhere">
          {toDecimal(line.qty)}
          <span className="block text-xs font-normal text-secondary">
            {line.unit}
          </span>
        </span>
        <IconButton
          size="small"
          icon={IoAdd}
          label={t('common:actions.increase', {name})}
          tabIndex={-1}
          onClick={() => dispatch(lineQtyStepped({lineId, step: '1'}))}
        />
      </div>
      <span className="text-right wrap-anywhere @max-[40rem]:hidden">
        {unitPrice}
      </span>
      <span className="text-right leading-tight wrap-anywhere text-secondary @max-[40rem]:hidden">
        {tax?.amount ?? '–'}
        {tax && <span className="block text-xs">{`${tax.percent}%`}</span>}
      </span>
      <span className="text-right font-bold wrap-anywhere">{total}</span>
      <IconButton
        size="small"
        icon={IoClose}
        label={t('line.remove', {name})}
        tabIndex={-1}
        onClick={() => dispatch(lineRemoved(lineId))}
      />
    </div>
  );
});
