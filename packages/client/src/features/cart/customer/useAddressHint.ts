import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../store';
import {selectIsBuyerAddressMissing} from '../state/cartSelectors';

export function useAddressHint(): string | null {
  const {t} = useTranslation('billing');
  return useAppSelector(selectIsBuyerAddressMissing)
    ? t('customer.addressNeeded')
    : null;
}
