import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCompassOutline} from 'react-icons/io5';
import {ButtonLink, EmptyState, Page} from '../ui';

export function NotFoundPage(): ReactElement {
  const {t} = useTranslation('web');
  return (
    <Page title={t('notFound.title')} layout="fill">
      <EmptyState
        icon={IoCompassOutline}
        title={t('notFound.heading')}
        message={t('notFound.message')}
        action={
          <ButtonLink to="/" variant="primary">
            {t('notFound.goHome')}
          </ButtonLink>
        }
      />
    </Page>
  );
}
