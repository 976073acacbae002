import {
  SPREADSHEET_FORMATS,
  type BookFilter,
  type BookName,
} from '@counterfoil/domain/accounting';
import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {IoBookOutline, IoDownloadOutline} from 'react-icons/io5';
import {useDownload} from '../../hooks/useDownload';
import {
  Button,
  DataTable,
  DateRangeControl,
  EmptyState,
  Menu,
  NoMatchesState,
  Page,
  TabLinks,
} from '../../ui';
import {ACCOUNT_TABS} from './routes';
import {TallyDialog} from './TallyDialog';
import {useBookRange} from './useBookRange';

interface BookRequest {
  name: BookName;
  filter: BookFilter;
}

type BookLayoutProps<Row> = BookRequest &
  Omit<ComponentProps<typeof DataTable<Row>>, 'empty'> & {
    /** Shown between the tabs and the table. */
    children?: ReactNode;
  };

function ExportMenu({name, filter}: BookRequest): ReactElement {
  const {t} = useTranslation('accounting');
  const {download, isDownloading} = useDownload();
  const [isTallyOpen, setIsTallyOpen] = useState(false);
  return (
    <>
      <Menu
        trigger={
          <Button
            variant="primary"
            icon={IoDownloadOutline}
            isLoading={isDownloading}
            className="max-sm:grow">
            {t('export.title')}
          </Button>
        }
        items={[
          ...SPREADSHEET_FORMATS.map(format => ({
            label: t(`export.${format}`),
            onSelect: () =>
              download({
                url: `/accounts/${name}/export`,
                params: {...filter, format},
              }),
          })),
          {label: t('export.tally'), onSelect: () => setIsTallyOpen(true)},
        ]}
      />
      {isTallyOpen && <TallyDialog onClose={() => setIsTallyOpen(false)} />}
    </>
  );
}

export function BookLayout<Row>({
  name,
  filter,
  children,
  ...tableProps
}: BookLayoutProps<Row>): ReactElement {
  const {t} = useTranslation(['accounting', 'common']);
  const {range, setRange, getTabPath} = useBookRange();
  const empty = filter.search ? (
    <NoMatchesState />
  ) : (
    <EmptyState
      icon={IoBookOutline}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );

  return (
    <Page
      title={t('title')}
      layout="fill"
      actions={
        <>
          <DateRangeControl value={range} onChange={setRange} />
          <ExportMenu name={name} filter={filter} />
        </>
      }>
      <TabLinks
        label={t('title')}
        links={ACCOUNT_TABS.map(tab => ({
          to: getTabPath(tab),
          label: t(`tabs.${tab}`),
        }))}
      />
      {children}
      <DataTable {...tableProps} empty={empty} />
    </Page>
  );
}
