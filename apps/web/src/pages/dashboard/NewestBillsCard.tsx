import {useBillList} from '@counterfoil/client/features/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoReceiptOutline} from 'react-icons/io5';
import {EmptyState} from '../../ui';
import {BillsTable} from '../bills/BillsTable';
import {DashboardCard} from './DashboardCard';

const NEWEST_BILL_COUNT = 6;

export default function NewestBillsCard(): ReactElement {
  const {t} = useTranslation('dashboard');
  const {rows} = useBillList({});
  return (
    <DashboardCard
      title={t('newestBills')}
      detailPath="/bills"
      isPadded={false}>
      <BillsTable
        label={t('newestBills')}
        list={{rows: rows?.slice(0, NEWEST_BILL_COUNT)}}
        empty={
          <EmptyState icon={IoReceiptOutline} title={t('noBills.title')} />
        }
      />
    </DashboardCard>
  );
}
