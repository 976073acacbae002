import {
  useAttention,
  type AttentionTarget,
} from '@counterfoil/client/features/attention';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmarkDoneOutline} from 'react-icons/io5';
import {useNavigate} from 'react-router';
import {
  Banner,
  EmptyState,
  ErrorBanner,
  ErrorState,
  Page,
  SkeletonRows,
  useConfirm,
  useToast,
} from '../../ui';
import {AttentionCard} from './AttentionCard';

function getTargetPath(target: AttentionTarget): string {
  switch (target.screen) {
    case 'bill':
      return `/bills/${target.billId}`;
    case 'item':
      return `/items/${target.itemId}`;
    case 'counters':
      return '/settings/counters';
  }
}

export function AttentionPage(): ReactElement {
  const {t} = useTranslation('attention');
  const navigate = useNavigate();
  const showToast = useToast();
  const {groups, overflowMessage, isLoading, error, refetch} = useAttention({
    openTarget: target => void navigate(getTargetPath(target)),
    confirm: useConfirm(),
    showResult: ({message, tone}) => showToast(message, {tone}),
  });
  const hasGroups = groups.length > 0;
  const LoadError = hasGroups ? ErrorBanner : ErrorState;

  return (
    <Page title={t('title')} layout="narrow">
      {error ? <LoadError error={error} onRetry={refetch} /> : null}
      {overflowMessage && <Banner>{overflowMessage}</Banner>}
      {groups.map(group => (
        <AttentionCard key={group.id} group={group} />
      ))}
      {isLoading && <SkeletonRows />}
      {!hasGroups && !isLoading && !error && (
        <EmptyState
          icon={IoCheckmarkDoneOutline}
          tone="success"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
    </Page>
  );
}
