import {useStatement} from '@counterfoil/client/features/credit';
import {getPresetRange} from '@counterfoil/client/features/dateRanges';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {useToday} from '@counterfoil/client/features/session';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  DateRangeControl,
  IconButton,
  KeyValueCard,
  List,
  Row,
  Screen,
} from '../../components';
import {useShareDownload} from '../delivery';
import {PrintIconButton, WhatsAppButton} from './components/DocumentButtons';
import {LedgerEntryCard} from './components/LedgerEntryCard';
import type {CustomerScreenProps} from './withCustomer';

export function CustomerStatementScreen({
  customer,
}: CustomerScreenProps<'CustomerStatement'>): ReactElement {
  const {t} = useTranslation(['credit', 'common', 'delivery']);
  const [range, setRange] = useState(getPresetRange('last30Days', useToday()));
  const {entries, summary, notice, emptyState, isDeviceOnly, retry, outputs} =
    useStatement(customer, range);
  const {formatDate} = useFormatters();
  const csv = useShareDownload();
  const pdf = useShareDownload();

  return (
    <Screen
      title={t('statement.title')}
      subtitle={customer.name}
      scroll={false}
      actions={
        outputs && (
          <>
            <IconButton
              icon="download-outline"
              label={t('common:actions.exportCsv')}
              disabled={csv.isDownloading}
              onPress={() => csv.download(outputs.getFileRequest('csv'))}
            />
            <PrintIconButton getContent={outputs.getContent} />
          </>
        )
      }
      toolbar={
        !isDeviceOnly && <DateRangeControl value={range} onChange={setRange} />
      }
      footer={
        outputs && (
          <Row gap="sm" align="stretch">
            <WhatsAppButton
              getContent={outputs.getMessageContent}
              phone={customer.phone}
            />
            <Button
              flex
              icon="document-text-outline"
              label={t('delivery:actions.sharePdf')}
              isLoading={pdf.isDownloading}
              onPress={() => pdf.download(outputs.getFileRequest('pdf'))}
            />
          </Row>
        )
      }>
      <List
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => (
          <LedgerEntryCard customerId={customer.id} entry={item} />
        )}
        isLoading={!entries}
        empty={{icon: 'book-outline', ...emptyState}}
        header={
          <>
            {notice !== null && (
              <Banner
                tone="warning"
                message={notice}
                action={
                  retry && {label: t('common:actions.retry'), onPress: retry}
                }
              />
            )}
            {!isDeviceOnly && (
              <AppText variant="caption">
                {formatDate(range.from)} – {formatDate(range.to)}
              </AppText>
            )}
            {summary.length > 0 && <KeyValueCard rows={summary} />}
          </>
        }
      />
    </Screen>
  );
}
