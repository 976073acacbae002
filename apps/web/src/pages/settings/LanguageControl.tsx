import {
  changeLanguage,
  selectLanguage,
} from '@counterfoil/client/features/preferences';
import {LANGUAGE_NAMES, LANGUAGES} from '@counterfoil/client/locales';
import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl, useToast} from '../../ui';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageControl(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={useAppSelector(selectLanguage)}
      onChange={language =>
        dispatch(changeLanguage(language)).catch(() =>
          showToast(t('common:states.loadFailed'), {tone: 'danger'}),
        )
      }
    />
  );
}
