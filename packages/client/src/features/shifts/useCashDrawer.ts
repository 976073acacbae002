import type {ShiftEntryKind} from '@counterfoil/domain/schemas';
import type {ShiftDetail} from '@counterfoil/domain/shifts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';
import {selectLatestShift} from './shiftSelectors';
import type {ShiftEntryFormProps} from './useShiftEntryForm';

interface CashDrawer {
  /** This device's open or last closed shift. */
  shift: ShiftDetail | null;
  /** Null when shifts are switched off and none is open. */
  nextCountKind: 'open' | 'close' | null;
  emptyState: {title: string; message: string};
  entryForm: ShiftEntryFormProps | null;
  openEntryForm(kind: ShiftEntryKind): void;
}

export function useCashDrawer(): CashDrawer {
  const {t} = useTranslation('shifts');
  const {shiftsEnabled} = useCurrentStore();
  const shift = useAppSelector(selectLatestShift);
  const [kind, setKind] = useState<ShiftEntryKind | null>(null);
  const emptyStateName = shiftsEnabled ? 'noShift' : 'disabled';
  const idleCountKind = shiftsEnabled ? 'open' : null;
  return {
    shift,
    nextCountKind: shift && !shift.closedAt ? 'close' : idleCountKind,
    emptyState: {
      title: t(`${emptyStateName}.title`),
      message: t(`${emptyStateName}.message`),
    },
    entryForm: kind && {kind, onClose: () => setKind(null)},
    openEntryForm: setKind,
  };
}
