import {dateSchema} from '@counterfoil/domain/validation';
import {useTranslation} from 'react-i18next';
import {useToday} from '../session';

/** Accepts today or an earlier date. Purchases and payments cannot be edited, so a mistyped year would stay. */
export function usePastDateSchema(): typeof dateSchema {
  const {t} = useTranslation('purchases');
  const today = useToday();
  return dateSchema.refine(date => date <= today, t('form.futureDate'));
}
