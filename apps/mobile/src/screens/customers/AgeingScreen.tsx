import {
  AGEING_CSV_REQUEST,
  useAgeing,
} from '@counterfoil/client/features/credit';
import type {AgeingColumn} from '@counterfoil/domain/credit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ChipGroup, List, Screen} from '../../components';
import {useShareDownload} from '../delivery';
import {AgeingRowCard, AgeingTotalsCard} from './components/AgeingCards';

export function AgeingScreen(): ReactElement {
  const {t} = useTranslation(['credit', 'common']);
  const [column, setColumn] = useState<AgeingColumn>('balance');
  const {list, totals, columnOptions, notice, emptyTitle} = useAgeing(column);
  const {download, isDownloading} = useShareDownload();
  const hasRows = Boolean(list.rows?.length);

  return (
    <Screen
      title={t('ageing.title')}
      scroll={false}
      toolbar={
        <ChipGroup
          options={columnOptions}
          value={column}
          onChange={setColumn}
        />
      }
      footer={
        hasRows && (
          <Button
            icon="share-outline"
            label={t('common:actions.exportCsv')}
            isLoading={isDownloading}
            onPress={() => download(AGEING_CSV_REQUEST)}
          />
        )
      }>
      <List
        key={column}
        data={list.rows}
        keyExtractor={row => row.customerId}
        renderItem={({item}) => <AgeingRowCard row={item} />}
        isLoading={!list.rows && !list.error}
        isLoadingMore={list.isLoadingMore}
        onEndReached={list.onLoadMore}
        error={list.error}
        onRetry={list.onRetry}
        empty={{icon: 'hourglass-outline', title: emptyTitle}}
        header={
          <>
            {notice !== null && <Banner tone="warning" message={notice} />}
            {totals && hasRows && column === 'balance' && (
              <AgeingTotalsCard totals={totals} />
            )}
          </>
        }
      />
    </Screen>
  );
}
