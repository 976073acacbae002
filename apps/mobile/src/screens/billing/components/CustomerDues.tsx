import {
  selectCartCustomer,
  useCreditText,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {AppText, Icon, Row} from '../../../components';

export function CustomerDues(): ReactElement | null {
  const creditText = useCreditText(useAppSelector(selectCartCustomer));
  return creditText === '' ? null : (
    <Row gap="sm">
      <Icon name="book-outline" size={16} color="warningText" />
      <AppText variant="captionStrong" color="warningText">
        {creditText}
      </AppText>
    </Row>
  );
}
