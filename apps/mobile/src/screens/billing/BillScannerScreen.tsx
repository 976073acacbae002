import {addItemToCart, useCartEntry} from '@counterfoil/client/features/cart';
import {useAppDispatch} from '@counterfoil/client/store';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation';
import {Scanner} from '../scanner/Scanner';
import {SalePill} from './components/SalePill';

export function BillScannerScreen({
  navigation,
}: ScreenProps<'BillScanner'>): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const dispatch = useAppDispatch();
  const {addCode} = useCartEntry();
  const lastCode = useRef<ScannedCode>(undefined);
  return (
    <Scanner
      title={t('scan.title')}
      onScan={code => {
        lastCode.current = code;
        return addCode(code);
      }}
      onItemCreated={item => dispatch(addItemToCart(item.id, lastCode.current))}
      footer={
        <SalePill
          label={t('common:actions.done')}
          onPress={() => navigation.popTo('Bill')}
        />
      }
    />
  );
}
