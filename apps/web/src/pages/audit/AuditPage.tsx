import {useAuditLog} from '@counterfoil/client/features/audit';
import {useDebouncedSearch} from '@counterfoil/client/features/bills';
import type {AuditEntry} from '@counterfoil/domain/audit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline, IoShieldCheckmarkOutline} from 'react-icons/io5';
import {
  useUrlDateRange,
  useUrlFilters,
  useUrlQuery,
} from '../../hooks/urlState';
import {useDownload} from '../../hooks/useDownload';
import {
  Button,
  DataTable,
  DateRangeControl,
  EmptyState,
  NoMatchesState,
  Page,
  SearchInput,
  Select,
  Toolbar,
} from '../../ui';
import {AuditEntryDialog} from './AuditEntryDialog';
import {useAuditColumns} from './useAuditColumns';

const EMPTY_FILTERS = {q: '', entity: '', action: ''};
const SELECT_FILTERS = [
  {name: 'entity', group: 'entities'},
  {name: 'action', group: 'actions'},
] as const;

export function AuditPage(): ReactElement {
  const {t} = useTranslation(['audit', 'common']);
  const [range, setRange] = useUrlDateRange('last30Days');
  const [search, setSearch] = useUrlQuery();
  const [urlFilters, setUrlFilters] = useUrlFilters(EMPTY_FILTERS);
  const {entity, action} = urlFilters;
  const filter = {...range, entity, action, search: useDebouncedSearch(search)};
  const log = useAuditLog(filter);
  const columns = useAuditColumns();
  const {download, isDownloading} = useDownload();
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);

  const empty = Object.values(urlFilters).some(Boolean) ? (
    <NoMatchesState
      message={t('noMatches')}
      onClearFilters={() => setUrlFilters(EMPTY_FILTERS)}
    />
  ) : (
    <EmptyState
      icon={IoShieldCheckmarkOutline}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );

  return (
    <Page
      title={t('title')}
      description={t('description')}
      layout="fill"
      actions={
        <>
          <DateRangeControl value={range} onChange={setRange} />
          <Button
            variant="primary"
            icon={IoDownloadOutline}
            isLoading={isDownloading}
            onClick={() => download({url: '/audit/export', params: filter})}
            className="max-sm:grow">
            {t('common:actions.exportCsv')}
          </Button>
        </>
      }>
      <Toolbar>
        <SearchInput label={t('search')} value={search} onChange={setSearch} />
        {SELECT_FILTERS.map(({name, group}) => (
          <Select
            key={name}
            aria-label={t(`filters.${name}.label`)}
            placeholder={t(`filters.${name}.all`)}
            options={Object.entries(t(group, {returnObjects: true})).map(
              ([value, label]) => ({value, label}),
            )}
            value={urlFilters[name]}
            onChange={value => setUrlFilters({[name]: value})}
            className="max-sm:grow"
          />
        ))}
      </Toolbar>
      <DataTable
        {...log}
        label={t('title')}
        columns={columns}
        getRowKey={entry => String(entry.id)}
        onRowClick={setOpenEntry}
        empty={empty}
      />
      {openEntry && (
        <AuditEntryDialog
          entry={openEntry}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Page>
  );
}
