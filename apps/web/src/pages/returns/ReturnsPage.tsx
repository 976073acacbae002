import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  useCreditNoteList,
  useRefundModesFormatter,
  type CreditNoteRow,
} from '@counterfoil/client/features/returns';
import {selectRole} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoArrowUndoOutline,
  IoCloudUpload,
  IoSearchOutline,
} from 'react-icons/io5';
import {useUrlDateRange, useUrlQuery} from '../../hooks/urlState';
import {
  Badge,
  ButtonLink,
  DataTable,
  DateRangeControl,
  EmptyState,
  Page,
  SearchInput,
  Toolbar,
  TwoLineCell,
  type Column,
} from '../../ui';
import {DeviceOnlyBanner} from '../bills/DeviceOnlyBanner';

function useColumns(): Column<CreditNoteRow>[] {
  const {t} = useTranslation(['returns', 'bills', 'common']);
  const {formatDateTime, formatMoney} = useFormatters();
  const formatRefundModes = useRefundModesFormatter();
  return [
    {
      id: 'noteNo',
      header: t('fields.creditNote'),
      width: 190,
      renderCell: ({noteNo, createdAt}) => (
        <TwoLineCell primary={noteNo} secondary={formatDateTime(createdAt)} />
      ),
    },
    {
      id: 'billNo',
      header: t('fields.bill'),
      width: 160,
      hideBelow: 'sm',
      renderCell: ({billNo}) => billNo,
    },
    {
      id: 'customer',
      header: t('bills:fields.customer'),
      hideBelow: 'md',
      renderCell: ({customerName, customerId}) =>
        customerName ??
        (!customerId && (
          <span className="text-secondary">{t('bills:walkIn')}</span>
        )),
    },
    {
      id: 'reason',
      header: t('fields.reason'),
      hideBelow: 'lg',
      renderCell: ({reason}) => reason,
    },
    {
      id: 'refunds',
      header: t('fields.refundMode'),
      width: 150,
      hideBelow: 'lg',
      renderCell: ({refunds}) => formatRefundModes(refunds),
    },
    {
      id: 'grandTotal',
      header: t('common:fields.total'),
      width: 134,
      isNumeric: true,
      renderCell: ({isUnsynced, isVoid, grandTotal}) =>
        isVoid ? (
          <Badge tone="danger">{t('bills:status.cancelled')}</Badge>
        ) : (
          <span className="inline-flex items-center gap-1.5 font-bold">
            {isUnsynced && (
              <IoCloudUpload
                role="img"
                aria-label={t('bills:status.unsynced')}
                className="text-warning"
              />
            )}
            {formatMoney(grandTotal)}
          </span>
        ),
    },
  ];
}

export function ReturnsPage(): ReactElement {
  const {t} = useTranslation(['returns', 'common']);
  const canReturn = useAppSelector(selectRole) !== 'accountant';
  const [range, setRange] = useUrlDateRange('last30Days');
  const [search, setSearch] = useUrlQuery();
  const {ignoresDates, isDeviceOnly, retry, ...paging} = useCreditNoteList(
    range,
    search,
  );
  const columns = useColumns();
  return (
    <Page
      title={t('title')}
      layout="fill"
      actions={
        canReturn && (
          <ButtonLink
            to="/returns/new"
            variant="primary"
            icon={IoArrowUndoOutline}>
            {t('new')}
          </ButtonLink>
        )
      }>
      <Toolbar>
        <SearchInput label={t('search')} value={search} onChange={setSearch} />
        {ignoresDates ? (
          <p className="text-secondary">{t('allDates')}</p>
        ) : (
          <DateRangeControl value={range} onChange={setRange} />
        )}
      </Toolbar>
      {isDeviceOnly && (
        <DeviceOnlyBanner onRetry={retry}>{t('deviceOnly')}</DeviceOnlyBanner>
      )}
      <DataTable
        {...paging}
        label={t('title')}
        columns={columns}
        getRowKey={note => note.id}
        getRowLink={note => `/returns/${note.id}`}
        empty={
          <EmptyState
            icon={search ? IoSearchOutline : IoArrowUndoOutline}
            title={t(search ? 'common:states.noMatches' : 'empty.title')}
            message={t(
              search ? 'common:states.noMatchesHint' : 'empty.message',
            )}
          />
        }
      />
    </Page>
  );
}
