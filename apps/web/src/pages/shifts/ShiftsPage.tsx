import {selectCounters} from '@counterfoil/client/features/catalog';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {
  useShiftList,
  useShiftSummarizer,
} from '@counterfoil/client/features/shifts';
import {useAppSelector} from '@counterfoil/client/store';
import type {Shift} from '@counterfoil/domain/shifts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCashOutline, IoTimeOutline} from 'react-icons/io5';
import {useUrlChoice, useUrlDateRange} from '../../hooks/urlState';
import {
  Badge,
  ButtonLink,
  DataTable,
  DateRangeControl,
  EmptyState,
  Page,
  Select,
  Toolbar,
  TwoLineCell,
  type Column,
} from '../../ui';

function useColumns(): Column<Shift>[] {
  const {t} = useTranslation(['shifts', 'bills', 'common']);
  const {formatMoney} = useFormatters();
  const summarizeShift = useShiftSummarizer();
  const createAmountColumn = (
    id: 'salesTotal' | 'expectedCash' | 'countedCash',
    header: string,
    hideBelow: 'md' | 'lg',
  ): Column<Shift> => ({
    id,
    header,
    hideBelow,
    width: 150,
    isNumeric: true,
    renderCell: ({[id]: amount}) => (amount ? formatMoney(amount) : '–'),
  });
  return [
    {
      id: 'openedAt',
      header: t('common:fields.date'),
      renderCell(shift) {
        const {date, hours} = summarizeShift(shift);
        return <TwoLineCell primary={date} secondary={hours} />;
      },
    },
    {
      id: 'counter',
      header: t('bills:fields.counter'),
      hideBelow: 'sm',
      renderCell: shift => (
        <TwoLineCell
          primary={summarizeShift(shift).counterName}
          secondary={shift.openedByEmail}
        />
      ),
    },
    createAmountColumn('salesTotal', t('figures.sales'), 'md'),
    createAmountColumn('expectedCash', t('figures.expectedCash'), 'lg'),
    createAmountColumn('countedCash', t('entries.close'), 'lg'),
    {
      id: 'status',
      header: t('bills:fields.status'),
      width: 160,
      isNumeric: true,
      renderCell(shift) {
        const {tone, label} = summarizeShift(shift).status;
        return <Badge tone={tone}>{label}</Badge>;
      },
    },
  ];
}

export function ShiftsPage(): ReactElement {
  const {t} = useTranslation(['shifts', 'bills']);
  const isOwner = useAppSelector(selectIsOwner);
  const counters = useAppSelector(selectCounters);
  const [range, setRange] = useUrlDateRange('last30Days');
  const [counterId, setCounterId] = useUrlChoice('counterId', [
    '',
    ...counters.map(({id}) => id),
  ]);
  const list = useShiftList({...range, counterId: counterId || undefined});
  const columns = useColumns();
  return (
    <Page
      title={t('title')}
      layout="fill"
      actions={
        isOwner && (
          <ButtonLink to="/shifts/current" icon={IoCashOutline}>
            {t('drawer')}
          </ButtonLink>
        )
      }>
      <Toolbar>
        <DateRangeControl value={range} onChange={setRange} />
        <Select
          aria-label={t('bills:fields.counter')}
          placeholder={t('bills:filters.allCounters')}
          options={counters.map(({id, name}) => ({value: id, label: name}))}
          value={counterId}
          onChange={setCounterId}
        />
      </Toolbar>
      <DataTable
        {...list}
        label={t('title')}
        columns={columns}
        getRowKey={shift => shift.id}
        getRowLink={shift => `/shifts/${shift.id}`}
        empty={
          <EmptyState
            icon={IoTimeOutline}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Page>
  );
}
