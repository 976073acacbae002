import {getPresetRange} from '@counterfoil/client/features/dateRanges';
import {useCreditNoteList} from '@counterfoil/client/features/returns';
import {useToday} from '@counterfoil/client/features/session';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  DateRangeControl,
  List,
  Screen,
  SearchBar,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {DeviceOnlyBanner} from '../bills/components/DeviceOnlyBanner';
import {CreditNoteCard} from './components/CreditNoteCard';

export function ReturnsScreen({
  navigation,
}: ScreenProps<'Returns'>): ReactElement {
  const {t} = useTranslation(['returns', 'common']);
  const [range, setRange] = useState(getPresetRange('last7Days', useToday()));
  const [search, setSearch] = useState('');
  const list = useCreditNoteList(range, search);
  const dateFilter = list.ignoresDates ? (
    <AppText variant="caption">{t('allDates')}</AppText>
  ) : (
    <DateRangeControl value={range} onChange={setRange} />
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={
        <>
          <SearchBar
            placeholder={t('search')}
            value={search}
            onChangeText={setSearch}
          />
          {dateFilter}
        </>
      }
      footer={
        <Button
          icon="arrow-undo-outline"
          label={t('new')}
          onPress={() => navigation.navigate('FindReturnBill')}
        />
      }>
      <List
        data={list.rows}
        keyExtractor={note => note.id}
        renderItem={({item}) => <CreditNoteCard note={item} />}
        isLoading={!list.rows}
        isLoadingMore={list.isLoadingMore}
        onEndReached={list.onLoadMore}
        header={
          list.isDeviceOnly ? (
            <DeviceOnlyBanner message={t('deviceOnly')} onRetry={list.retry} />
          ) : null
        }
        empty={
          search
            ? {
                icon: 'search-outline',
                title: t('common:states.noMatches'),
                message: t('common:states.noMatchesHint'),
              }
            : {
                icon: 'arrow-undo-outline',
                title: t('empty.title'),
                message: t('empty.message'),
              }
        }
      />
    </Screen>
  );
}
