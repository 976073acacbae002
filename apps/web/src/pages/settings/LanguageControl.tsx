import {
  changeLanguage,
  selectLanguage,
} from '@counterfoil/client/features/preferences';
import {LANGUAGE_NAMES, LANGUAGES} from '@counterfoil/client/locales';
import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, SegmentedControl} from '../../ui';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageControl(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <SegmentedControl
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={nextLanguage => {
          setHasFailed(false);
          dispatch(changeLanguage(nextLanguage)).catch(() =>
            setHasFailed(true),
          );
        }}
      />
      {hasFailed && (
        <div className="w-full">
          <Banner tone="danger">{t('common:states.loadFailed')}</Banner>
        </div>
      )}
    </>
  );
}
