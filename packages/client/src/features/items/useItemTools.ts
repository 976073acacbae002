import {hasCapability} from '@counterfoil/domain/capabilities';
import {useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';
import {selectIsOwner} from '../session';

export type ItemTool =
  | 'purchases'
  | 'suppliers'
  | 'stockCount'
  | 'expiring'
  | 'serialNumbers'
  | 'labels'
  | 'taxRateChange'
  | 'import';

/** Returns the tools that the member's role and the store's capabilities allow. */
export function useItemTools(): ItemTool[] {
  const store = useCurrentStore();
  const isOwner = useAppSelector(selectIsOwner);
  const availability: [ItemTool, boolean][] = [
    ['purchases', isOwner],
    ['suppliers', isOwner],
    ['stockCount', isOwner],
    ['expiring', hasCapability(store, 'batches')],
    ['serialNumbers', hasCapability(store, 'serialNumbers')],
    ['labels', isOwner],
    ['taxRateChange', isOwner],
    ['import', isOwner],
  ];
  return availability
    .filter(([, isAvailable]) => isAvailable)
    .map(([tool]) => tool);
}
