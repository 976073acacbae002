import {
  describeSeller,
  type DocumentContent,
} from '@counterfoil/domain/receipt';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES} from '../../locales';
import {useCurrentStore} from '../catalog';

/** Returns a page that shows the paper's edges and each script. */
export function useTestPage(): DocumentContent {
  const {t} = useTranslation('delivery');
  return {
    title: t('printer.testTitle'),
    issuer: describeSeller(useCurrentStore()),
    fields: [],
    sections: [
      {
        rows: Object.values(LANGUAGE_NAMES).map(label => ({
          label,
          value: '1234567890',
        })),
      },
    ],
  };
}
