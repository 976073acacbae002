import type {ShiftEntryKind} from '@counterfoil/domain/schemas';
import type {IconType} from 'react-icons';
import {
  IoAddCircleOutline,
  IoCafeOutline,
  IoLockClosedOutline,
  IoLockOpenOutline,
  IoRemoveCircleOutline,
} from 'react-icons/io5';

export const ENTRY_ICONS: Record<ShiftEntryKind, IconType> = {
  open: IoLockOpenOutline,
  cashIn: IoAddCircleOutline,
  cashOut: IoRemoveCircleOutline,
  expense: IoCafeOutline,
  close: IoLockClosedOutline,
};
