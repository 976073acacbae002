import {
  selectCartLineCount,
  useAmountDue,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Figure} from './Figure';

export function AmountDue(): ReactElement {
  const {t} = useTranslation('billing');
  const count = useAppSelector(selectCartLineCount);
  return (
    <Figure
      {...useAmountDue()}
      detail={count > 0 ? t('itemCount', {count}) : undefined}
    />
  );
}
