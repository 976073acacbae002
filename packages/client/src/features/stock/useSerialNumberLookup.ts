import {labelSchema} from '@counterfoil/domain/schemas';
import {
  getSerialNumberStatus,
  getWarrantyEndDate,
  isSupplierEvent,
  type SerialNumberEvent,
} from '@counterfoil/domain/stock';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {joinDetails, useFormatters, type StatusBadge} from '../formatting';
import {selectRole, useToday} from '../session';
import {
  useSerialNumberEvents,
  type SerialNumberEvents,
} from './useSerialNumberEvents';

export interface SerialNumberEventView {
  key: string;
  title: string;
  date: string;
  details: string;
  billId: string | null;
  /** Null for a biller, who cannot open purchases. */
  purchaseId: string | null;
}

interface SerialNumberLookup extends Omit<SerialNumberEvents, 'events'> {
  /** Newest first. Undefined while loading. */
  rows: SerialNumberEventView[] | undefined;
  summary: {itemName: string; badges: StatusBadge[]} | undefined;
  emptyState: {title: string; message: string};
}

export function useSerialNumberLookup(text: string): SerialNumberLookup {
  const {t} = useTranslation('stock');
  const {formatDate} = useFormatters();
  const today = useToday();
  const isBiller = useAppSelector(selectRole) === 'biller';
  const serialNumber = labelSchema.safeParse(text).data;
  const {events, isDeviceOnly, retry} = useSerialNumberEvents(serialNumber);
  const lastEvent = events?.at(-1);
  const notFoundKey = isDeviceOnly ? 'notOnDevice' : 'notFound';
  const emptyKey = text.trim() ? notFoundKey : 'prompt';

  function listBadges(event: SerialNumberEvent): StatusBadge[] {
    const statusBadge: StatusBadge = {
      label: t(`serial.statuses.${getSerialNumberStatus(event)}`),
      tone: 'neutral',
    };
    const endDate = getWarrantyEndDate(event);
    if (!endDate) {
      return [statusBadge];
    }
    const date = formatDate(endDate);
    return [
      statusBadge,
      endDate >= today
        ? {label: t('serial.warrantyUntil', {date}), tone: 'success'}
        : {label: t('serial.warrantyEnded', {date}), tone: 'danger'},
    ];
  }

  return {
    rows: events
      ?.map((event, index) => ({
        key: String(index),
        title: t(`reasons.${event.kind}`),
        date: formatDate(event.date),
        details: joinDetails([event.documentNo, event.partyName]),
        billId: isSupplierEvent(event) ? null : event.documentId,
        purchaseId:
          isSupplierEvent(event) && !isBiller ? event.documentId : null,
      }))
      .reverse(),
    summary: lastEvent && {
      itemName: lastEvent.itemName,
      badges: listBadges(lastEvent),
    },
    emptyState: {
      title: t(`serial.${emptyKey}.title`),
      message: t(`serial.${emptyKey}.message`),
    },
    isDeviceOnly,
    retry,
  };
}
