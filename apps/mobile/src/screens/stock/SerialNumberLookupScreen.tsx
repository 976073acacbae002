import {joinDetails} from '@counterfoil/client/features/formatting';
import {useSerialNumberLookup} from '@counterfoil/client/features/stock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  List,
  ListCard,
  Screen,
  SearchBar,
} from '../../components';
import {useOpenForResult} from '../../navigation';
import {DeviceOnlyBanner} from '../bills/components/DeviceOnlyBanner';
import {useGetDocumentOpener} from './useGetDocumentOpener';

export function SerialNumberLookupScreen(): ReactElement {
  const {t} = useTranslation(['stock', 'items']);
  const openForResult = useOpenForResult();
  const getDocumentOpener = useGetDocumentOpener();
  const [search, setSearch] = useState({text: '', isSubmitted: false});
  const {rows, summary, emptyState, isDeviceOnly, retry} =
    useSerialNumberLookup(search.isSubmitted ? search.text : '');

  async function scanSerialNumber(): Promise<void> {
    const code = await openForResult('ScanCode');
    if (code) {
      setSearch({text: code.value, isSubmitted: true});
    }
  }

  return (
    <Screen
      title={t('items:tools.serialNumbers')}
      scroll={false}
      toolbar={
        <>
          <SearchBar
            autoFocus
            value={search.text}
            placeholder={t('serial.search')}
            onChangeText={text => setSearch({text, isSubmitted: false})}
            onSubmit={() => setSearch({...search, isSubmitted: true})}
            onScan={scanSerialNumber}
          />
          {isDeviceOnly && (
            <DeviceOnlyBanner
              message={t('serial.deviceOnly')}
              onRetry={retry}
            />
          )}
        </>
      }>
      <List
        data={rows}
        keyExtractor={event => event.key}
        isLoading={!rows}
        empty={{icon: 'shield-checkmark-outline', ...emptyState}}
        header={
          summary && (
            <Card>
              <AppText variant="heading">{summary.itemName}</AppText>
              {summary.badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Card>
          )
        }
        renderItem={({item: event}) => (
          <ListCard
            title={event.title}
            subtitle={joinDetails([event.date, event.details])}
            onPress={getDocumentOpener(event)}
          />
        )}
      />
    </Screen>
  );
}
