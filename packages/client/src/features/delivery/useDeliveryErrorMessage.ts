import {isSmsErrorCode} from '@counterfoil/domain/sms';
import {useTranslation} from 'react-i18next';
import {toApiError, useErrorMessage} from '../../services';

/** Extends useErrorMessage with the reasons why an SMS or a PDF is not available. */
export function useDeliveryErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation('delivery');
  const getErrorMessage = useErrorMessage();
  return error => {
    const {code} = toApiError(error);
    if (code === 'NOT_SYNCED') {
      return t('pdf.needsSync');
    }
    return isSmsErrorCode(code)
      ? t(`smsErrors.${code}`)
      : getErrorMessage(error);
  };
}
