import {REJECTION_CODES, type RejectionCode} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useAppStore} from '../../store';
import {joinDetails, useFormatters} from '../formatting';
import {
  discardRejectedRow,
  retryRejectedRow,
  selectIsRecordUnsynced,
  selectRejection,
  useRejectedRows,
  type RejectedRow,
} from '../outbox';
import {selectIsOwner} from '../session';
import type {Command, CommandResult} from './commands';
import {createLink} from './noticeLinks';
import type {AttentionGroup} from './types';

/** A retry would be rejected again, so it is not offered. */
const FINAL_CODES: RejectionCode[] = [
  'BILL_HAS_RETURN',
  'PERIOD_LOCKED',
  'PAYMENT_UNDONE',
];

/** Groups the rows on this device that the server rejected, by their code. */
export function useRejectionGroups(): AttentionGroup<Command>[] {
  const {t} = useTranslation('attention');
  const {formatMoney, formatDateTime} = useFormatters();
  const {dispatch, getState} = useAppStore();
  const isOwner = useAppSelector(selectIsOwner);
  const rejectedRows = useRejectedRows();

  async function retryRows(rows: RejectedRow[]): Promise<CommandResult> {
    await Promise.all(rows.map(({id}) => dispatch(retryRejectedRow(id))));
    if (rows.some(({rowId}) => selectRejection(getState(), rowId))) {
      return {message: t('retry.rejected'), tone: 'danger'};
    }
    return rows.some(({rowId}) => selectIsRecordUnsynced(getState(), rowId))
      ? {message: t('retry.queued'), tone: 'warning'}
      : {message: t('retry.synced'), tone: 'success'};
  }

  function* listCommands(row: RejectedRow): Generator<Command> {
    const {id, kind, rowId, code, title, canDiscard} = row;
    if (!FINAL_CODES.includes(code)) {
      yield {
        label: t('retry.action'),
        variant: 'primary',
        execute: () => retryRows([row]),
      };
    }
    if (kind === 'bill' || kind === 'cancellation') {
      yield createLink(t('actions.openBill'), {screen: 'bill', billId: rowId});
    }
    if (kind === 'item' && isOwner) {
      yield createLink(t('actions.openItem'), {screen: 'item', itemId: rowId});
    }
    if (canDiscard) {
      yield {
        label: t('discard.action'),
        variant: 'ghost',
        prompt: {
          title: t('discard.title'),
          message: t('discard.message', {title}),
          confirmLabel: t('discard.confirm'),
          isDestructive: true,
        },
        execute: () => dispatch(discardRejectedRow(id)),
      };
    }
  }

  return REJECTION_CODES.flatMap(code => {
    const rows = rejectedRows.filter(row => row.code === code);
    const [firstRow] = rows;
    if (!firstRow) {
      return [];
    }
    const retryAll: Command = {
      label: t('retry.all', {rowCount: rows.length}),
      variant: 'ghost',
      execute: () => retryRows(rows),
    };
    return {
      id: code,
      topic: 'sync',
      tone: 'danger',
      title: t('rejectedTitle'),
      advice: `${firstRow.reason} ${firstRow.advice}`,
      rowCount: rows.length,
      rows: rows.map(row => ({
        id: row.id,
        message: row.title,
        captions: row.customerEntry
          ? [
              joinDetails([
                formatMoney(row.customerEntry.amount),
                formatDateTime(row.customerEntry.createdAt),
              ]),
            ]
          : [],
        actions: [...listCommands(row)],
      })),
      actions: rows.length > 1 && !FINAL_CODES.includes(code) ? [retryAll] : [],
    };
  });
}
