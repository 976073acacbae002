import {useStockCount} from '@counterfoil/client/features/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, useConfirm, useToast} from '../../components';
import type {ScreenProps} from '../../navigation';
import {Scanner} from '../scanner/Scanner';

export function StockCountScannerScreen({
  navigation,
}: ScreenProps<'StockCountScanner'>): ReactElement {
  const {t} = useTranslation(['stock', 'common']);
  const {reason, rows, scanCode} = useStockCount({
    confirm: useConfirm(),
    showToast: useToast(),
  });
  return (
    <Scanner
      title={t(`reasons.${reason}`)}
      onScan={scanCode}
      footer={
        <>
          <AppText variant="strong" align="center">
            {t('count.itemCount', {count: rows.length})}
          </AppText>
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    />
  );
}
