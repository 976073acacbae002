import type {ShiftEntryKind} from '@counterfoil/domain/schemas';
import type {IconName} from '../../components';

export const ENTRY_ICONS: Record<ShiftEntryKind, IconName> = {
  open: 'lock-open-outline',
  cashIn: 'add-circle-outline',
  cashOut: 'remove-circle-outline',
  expense: 'cafe-outline',
  close: 'lock-closed-outline',
};
