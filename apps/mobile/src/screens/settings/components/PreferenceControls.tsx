import {
  changeLanguage,
  selectLanguage,
  selectThemePreference,
  themeChanged,
} from '@counterfoil/client/features/preferences';
import {LANGUAGE_NAMES, LANGUAGES} from '@counterfoil/client/locales';
import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components';

export function LanguageControl(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      options={LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
      value={useAppSelector(selectLanguage)}
      onChange={language => dispatch(changeLanguage(language))}
    />
  );
}

export function ThemeControl(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      options={
        [
          {value: 'dark', label: t('theme.dark'), icon: 'moon-outline'},
          {value: 'light', label: t('theme.light'), icon: 'sunny-outline'},
          {
            value: 'system',
            label: t('theme.system'),
            icon: 'phone-portrait-outline',
          },
        ] as const
      }
      value={useAppSelector(selectThemePreference)}
      onChange={theme => dispatch(themeChanged(theme))}
    />
  );
}
