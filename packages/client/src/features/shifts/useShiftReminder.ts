import {getLocalDate} from '@counterfoil/domain/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';
import {useFormatters} from '../formatting';
import {selectOpenShift} from '../outbox';
import {useToday} from '../session';
import type {ShiftEntryFormProps} from './useShiftEntryForm';

interface ShiftReminder {
  /** Null for a store without shifts, and while today's shift is open. */
  reminder: {message: string; actionLabel: string; runAction(): void} | null;
  entryForm: ShiftEntryFormProps | null;
}

/** A shift is opened in place. It is closed on the cash drawer's screen, which shows its summary. */
export function useShiftReminder(openCashDrawer: () => void): ShiftReminder {
  const {t} = useTranslation('shifts');
  const {formatShortDate} = useFormatters();
  const {shiftsEnabled, timeZone} = useCurrentStore();
  const openedAt = useAppSelector(state => selectOpenShift(state)?.createdAt);
  const today = useToday();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function getMessage(): string | null {
    if (!openedAt) {
      return shiftsEnabled ? t('reminders.noShift') : null;
    }
    if (!shiftsEnabled) {
      return t('reminders.disabled');
    }
    return getLocalDate(openedAt, timeZone) < today
      ? t('reminders.overdue', {date: formatShortDate(openedAt)})
      : null;
  }

  const message = getMessage();
  return {
    reminder: message
      ? {
          message,
          actionLabel: t(openedAt ? 'forms.close.title' : 'forms.open.title'),
          runAction: () => (openedAt ? openCashDrawer() : setIsFormOpen(true)),
        }
      : null,
    entryForm: isFormOpen
      ? {kind: 'open', onClose: () => setIsFormOpen(false)}
      : null,
  };
}
