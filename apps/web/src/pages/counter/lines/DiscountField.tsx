import {useDiscountField} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DecimalField, SegmentedControl} from '../../../ui';

export function DiscountField(): ReactElement {
  const {t} = useTranslation('billing');
  const {valueField, kindField} = useDiscountField();
  return (
    <DecimalField
      {...valueField}
      accessory={
        <SegmentedControl
          {...kindField}
          label={t('discount.kind')}
          className="shrink-0"
        />
      }
    />
  );
}
