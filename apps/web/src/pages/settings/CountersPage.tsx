import {selectCounters} from '@counterfoil/client/features/catalog';
import {selectCounterId} from '@counterfoil/client/features/session';
import {useDescribeCounter} from '@counterfoil/client/features/settings';
import {useAppSelector} from '@counterfoil/client/store';
import type {Counter} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoStorefrontOutline} from 'react-icons/io5';
import {
  Badge,
  Button,
  Card,
  DataTable,
  EmptyState,
  TwoLineCell,
  type Column,
} from '../../ui';
import {CounterDialog} from './CounterDialog';
import {createEditColumn} from './editColumn';
import {SettingsLayout} from './SettingsLayout';

function CounterBadge({counter}: {counter: Counter}): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const isCurrent = useAppSelector(selectCounterId) === counter.id;
  if (!counter.active) {
    return <Badge>{t('common:states.inactive')}</Badge>;
  }
  return isCurrent ? (
    <Badge tone="accent">{t('counters.thisDevice')}</Badge>
  ) : (
    <Badge tone="success">{t('common:states.active')}</Badge>
  );
}

export function CountersPage(): ReactElement {
  const {t} = useTranslation(['settings', 'account', 'web', 'common']);
  const counters = useAppSelector(selectCounters);
  const describeCounter = useDescribeCounter();
  const [dialog, setDialog] = useState<{counter: Counter | null} | null>(null);
  const columns: Column<Counter>[] = [
    {
      id: 'name',
      header: t('counters.name'),
      renderCell: counter => (
        <TwoLineCell
          primary={counter.name}
          secondary={describeCounter(counter)}
        />
      ),
    },
    {
      id: 'status',
      header: t('web:status'),
      width: 130,
      renderCell: counter => <CounterBadge counter={counter} />,
    },
    createEditColumn(t('common:actions.edit')),
  ];
  return (
    <SettingsLayout>
      <Card
        title={t('counters.title')}
        isPadded={false}
        actions={
          <Button
            variant="primary"
            icon={IoAdd}
            onClick={() => setDialog({counter: null})}>
            {t('counters.add')}
          </Button>
        }>
        <DataTable
          label={t('counters.title')}
          columns={columns}
          rows={counters}
          getRowKey={({id}) => id}
          onRowClick={counter => setDialog({counter})}
          empty={
            <EmptyState
              icon={IoStorefrontOutline}
              title={t('account:counterPick.emptyTitle')}
              message={t('account:counterPick.emptyOwner')}
            />
          }
        />
      </Card>
      {dialog && <CounterDialog {...dialog} onClose={() => setDialog(null)} />}
    </SettingsLayout>
  );
}
