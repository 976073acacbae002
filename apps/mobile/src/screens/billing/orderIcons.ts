import type {OrderKind} from '@counterfoil/client/features/cart';
import type {IconName} from '../../components';

export const ORDER_ICONS: Record<OrderKind, IconName> = {
  held: 'pause-circle-outline',
  table: 'restaurant-outline',
  quotation: 'document-text-outline',
};
