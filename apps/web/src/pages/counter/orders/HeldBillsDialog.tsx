import {
  resumeHeldBill,
  useHeldBillRows,
} from '@counterfoil/client/features/cart';
import {useAppDispatch} from '@counterfoil/client/store';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoTrashOutline} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {
  Badge,
  Dialog,
  EmptyState,
  IconBox,
  IconButton,
  TwoLineCell,
} from '../../../ui';
import {ORDER_ICONS} from './orderIcons';
import {useCounterActions} from './useCounterActions';

interface HeldBillsDialogProps {
  title: string;
  onClose: () => void;
}

export function HeldBillsDialog({
  title,
  onClose,
}: HeldBillsDialogProps): ReactElement {
  const {t} = useTranslation('orders');
  const dispatch = useAppDispatch();
  const rows = useHeldBillRows();
  const {discardHeldBill} = useCounterActions();
  const listRef = useRef<HTMLUListElement>(null);

  function moveFocus(step: number): void {
    const rowElements = [...(listRef.current?.children ?? [])];
    const index = rowElements.findIndex(row =>
      row.contains(document.activeElement),
    );
    rowElements[index + step]?.querySelector('button')?.focus();
  }
  useShortcuts(
    {ArrowUp: () => moveFocus(-1), ArrowDown: () => moveFocus(1)},
    'dialog',
  );

  function resumeBill(id: string): void {
    dispatch(resumeHeldBill(id));
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      {rows.length === 0 ? (
        <EmptyState
          icon={ORDER_ICONS.held}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <ul ref={listRef} className="space-y-2">
          {rows.map(row => (
            <li key={row.id} className="flex items-center gap-2">
              <button
                type="button"
                onClick={() => resumeBill(row.id)}
                className="flex min-w-0 flex-1 items-center gap-3 rounded-control border p-3 text-left hover:bg-background/60 active:bg-background">
                <IconBox icon={ORDER_ICONS[row.kind]} />
                <span className="min-w-0 flex-1">
                  <TwoLineCell primary={row.title} secondary={row.details} />
                  <span className="block truncate text-xs text-secondary">
                    {row.preview}
                  </span>
                  {row.needsTicket && (
                    <Badge tone="warning">{t('ticket.pending')}</Badge>
                  )}
                </span>
                <span className="text-base font-extrabold tabular-nums">
                  {row.total}
                </span>
              </button>
              <IconButton
                icon={IoTrashOutline}
                label={t('discard.action', {name: row.title})}
                onClick={() => discardHeldBill(row)}
              />
            </li>
          ))}
        </ul>
      )}
    </Dialog>
  );
}
