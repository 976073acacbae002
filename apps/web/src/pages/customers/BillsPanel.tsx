import {useBillList} from '@counterfoil/client/features/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoReceiptOutline} from 'react-icons/io5';
import {Banner, EmptyState} from '../../ui';
import {BillsTable} from '../bills/BillsTable';

export function BillsPanel({customerId}: {customerId: string}): ReactElement {
  const {t} = useTranslation(['customers', 'bills']);
  const list = useBillList({customerId});
  return (
    <>
      {list.isDeviceOnly && (
        <Banner tone="warning">{t('bills:deviceOnly')}</Banner>
      )}
      <BillsTable
        label={t('detail.bills')}
        list={list}
        empty={
          <EmptyState icon={IoReceiptOutline} title={t('detail.noBills')} />
        }
      />
    </>
  );
}
