import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSearchOutline} from 'react-icons/io5';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface NoMatchesStateProps {
  title?: string;
  message?: string;
  onClearFilters?: () => void;
}

export function NoMatchesState({
  title,
  message,
  onClearFilters,
}: NoMatchesStateProps): ReactElement {
  const {t} = useTranslation('common');
  return (
    <EmptyState
      icon={IoSearchOutline}
      title={title ?? t('states.noMatches')}
      message={message ?? t('states.noMatchesHint')}
      action={
        onClearFilters && (
          <Button onClick={onClearFilters}>{t('actions.clearFilters')}</Button>
        )
      }
    />
  );
}
