import {
  useSerialNumberLookup,
  type SerialNumberEventView,
} from '@counterfoil/client/features/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoShieldCheckmarkOutline} from 'react-icons/io5';
import {useUrlFilters} from '../../hooks/urlState';
import {useDraftValue} from '../../hooks/useDraftValue';
import {useKeyboardScanner} from '../../scanner';
import {
  Badge,
  Button,
  Card,
  DataTable,
  EmptyState,
  Form,
  Page,
  SearchInput,
  Toolbar,
  TwoLineCell,
  type Column,
} from '../../ui';
import {DeviceOnlyBanner} from '../bills/DeviceOnlyBanner';
import {getDocumentLink} from './getDocumentLink';

export function SerialNumberLookupPage(): ReactElement {
  const {t} = useTranslation(['stock', 'items', 'common']);
  const [{q}, setFilters] = useUrlFilters({q: ''});
  const [text, setText] = useDraftValue(q);
  const {rows, summary, emptyState, isDeviceOnly, retry} =
    useSerialNumberLookup(q);
  useKeyboardScanner(({value}) => setFilters({q: value}));

  const columns: Column<SerialNumberEventView>[] = [
    {
      id: 'event',
      header: t('serial.history'),
      renderCell: event => (
        <TwoLineCell primary={event.title} secondary={event.details} />
      ),
    },
    {
      id: 'date',
      header: t('common:fields.date'),
      width: 140,
      isNumeric: true,
      renderCell: event => event.date,
    },
  ];

  return (
    <Page
      title={t('items:tools.serialNumbers')}
      backTo="/items"
      layout="narrow">
      <Form onSubmit={() => setFilters({q: text.trim()})}>
        <Toolbar>
          <SearchInput
            autoFocus
            label={t('serial.search')}
            value={text}
            onChange={setText}
          />
          <Button type="submit" variant="primary">
            {t('common:actions.search')}
          </Button>
        </Toolbar>
      </Form>
      {isDeviceOnly && (
        <DeviceOnlyBanner onRetry={retry}>
          {t('serial.deviceOnly')}
        </DeviceOnlyBanner>
      )}
      <Card
        isPadded={false}
        title={summary?.itemName}
        actions={summary?.badges.map(({tone, label}) => (
          <Badge key={label} tone={tone}>
            {label}
          </Badge>
        ))}>
        <DataTable
          rows={rows}
          label={t('serial.history')}
          columns={columns}
          getRowKey={event => event.key}
          getRowLink={getDocumentLink}
          empty={<EmptyState icon={IoShieldCheckmarkOutline} {...emptyState} />}
        />
      </Card>
    </Page>
  );
}
