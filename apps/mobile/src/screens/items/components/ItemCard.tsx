import {useFormatters} from '@counterfoil/client/features/formatting';
import {useStockBadge} from '@counterfoil/client/features/items';
import type {Item} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {AppText, Badge, Card, Column, Row} from '../../../components';

interface ItemCardProps {
  item: Item;
  onPress: () => void;
}

export function ItemCard({item, onPress}: ItemCardProps): ReactElement {
  const {formatMoney} = useFormatters();
  const stockBadge = useStockBadge(item);
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Column flex>
          <AppText variant="strong">{item.name}</AppText>
        </Column>
        <AppText variant="strong">{formatMoney(item.price)}</AppText>
      </Row>
      <Row>
        <Column flex>
          <AppText variant="caption" numberOfLines={1}>
            {item.code ?? item.category}
          </AppText>
        </Column>
        <Badge {...stockBadge} />
      </Row>
    </Card>
  );
}
