import {useStockBadge} from '@counterfoil/client/features/items';
import type {Item} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {Badge} from '../../ui';

export function StockBadge({item}: {item: Item}): ReactElement {
  const {label, tone} = useStockBadge(item);
  return (
    <Badge tone={tone}>
      <span className="whitespace-normal">{label}</span>
    </Badge>
  );
}
