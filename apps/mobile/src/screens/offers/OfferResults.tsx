import type {OfferView} from '@counterfoil/client/features/offers';
import type {ReactElement} from 'react';
import {AppText, Badge, Row} from '../../components';

export function OfferResults({offer}: {offer: OfferView}): ReactElement {
  return (
    <Row wrap gap="sm">
      <Badge {...offer.badge} />
      <AppText variant="caption">{offer.results}</AppText>
    </Row>
  );
}
