import {usePurchaseEntry} from '@counterfoil/client/features/purchases';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, KeyValueRow} from '../../components';
import type {ScreenProps} from '../../navigation';
import {Scanner} from '../scanner/Scanner';

export function PurchaseScannerScreen({
  navigation,
}: ScreenProps<'PurchaseScanner'>): ReactElement {
  const {t} = useTranslation(['purchases', 'common']);
  const {summary, scanCode, addItem} = usePurchaseEntry();
  return (
    <Scanner
      title={t('new')}
      onScan={scanCode}
      onItemCreated={addItem}
      footer={
        <>
          <KeyValueRow {...summary} />
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    />
  );
}
