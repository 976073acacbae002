import {useSerialNumberInput} from '@counterfoil/client/features/purchases';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import type {ScreenProps} from '../../navigation';
import {Scanner} from '../scanner/Scanner';

export function SerialNumberScannerScreen({
  route,
  navigation,
}: ScreenProps<'SerialNumberScanner'>): ReactElement {
  const {t} = useTranslation(['purchases', 'common']);
  const {addScanned} = useSerialNumberInput(route.params.lineId);
  return (
    <Scanner
      title={t('serial.scan')}
      onScan={({value}) => addScanned(value)}
      footer={
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      }
    />
  );
}
