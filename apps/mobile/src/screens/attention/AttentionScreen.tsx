import {
  useAttention,
  type AttentionTarget,
} from '@counterfoil/client/features/attention';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, List, Screen, useConfirm, useToast} from '../../components';
import type {ScreenProps} from '../../navigation';
import {AttentionCard} from './AttentionCard';

export function AttentionScreen({
  navigation,
}: ScreenProps<'Attention'>): ReactElement {
  const {t} = useTranslation('attention');
  const showToast = useToast();

  function openTarget(target: AttentionTarget): void {
    switch (target.screen) {
      case 'bill':
        return navigation.navigate('BillDetail', {billId: target.billId});
      case 'item':
        return navigation.navigate('ItemForm', {itemId: target.itemId});
      case 'counters':
        return navigation.navigate('Counters');
    }
  }

  const {groups, overflowMessage, isLoading, error, refetch} = useAttention({
    openTarget,
    confirm: useConfirm(),
    showResult: ({message, tone}) => showToast(message, tone),
  });

  return (
    <Screen title={t('title')} scroll={false}>
      <List
        data={groups}
        keyExtractor={group => group.id}
        renderItem={({item: group}) => <AttentionCard group={group} />}
        header={overflowMessage ? <Banner message={overflowMessage} /> : null}
        isLoading={isLoading}
        isLoadingMore={isLoading}
        error={error}
        onRetry={refetch}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
    </Screen>
  );
}
