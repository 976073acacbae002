import type {OrderKind} from '@counterfoil/client/features/cart';
import type {IconType} from 'react-icons';
import {
  IoDocumentTextOutline,
  IoPauseCircleOutline,
  IoRestaurantOutline,
} from 'react-icons/io5';

export const ORDER_ICONS: Record<OrderKind, IconType> = {
  held: IoPauseCircleOutline,
  table: IoRestaurantOutline,
  quotation: IoDocumentTextOutline,
};
