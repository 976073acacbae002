import {useCartStatus} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, SyncBadge} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {BillMenu} from './BillMenu';

function HeldBillsButton(): ReactElement | null {
  const navigation = useAppNavigation();
  const {heldBillCount, heldBillsTitle} = useCartStatus();
  return heldBillCount > 0 ? (
    <IconButton
      icon="file-tray-full-outline"
      label={heldBillsTitle}
      badgeCount={heldBillCount}
      onPress={() => navigation.navigate('HeldBills')}
    />
  ) : null;
}

export function BillHeaderActions(): ReactElement {
  const {t} = useTranslation('billing');
  const navigation = useAppNavigation();
  return (
    <>
      <HeldBillsButton />
      <IconButton
        icon="receipt-outline"
        label={t('bills')}
        onPress={() => navigation.navigate('Bills')}
      />
      <SyncBadge />
      <BillMenu />
    </>
  );
}
