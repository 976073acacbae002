import {handleItemScan} from '@counterfoil/client/features/items';
import {useAppDispatch} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReturnResult} from '../../navigation';
import {Scanner} from '../scanner/Scanner';

/** Returns the first item that is scanned, or created for an unknown code. */
export function ItemScannerScreen(): ReactElement {
  const {t} = useTranslation('scanner');
  const dispatch = useAppDispatch();
  const returnResult = useReturnResult<'ItemScanner'>();
  return (
    <Scanner
      title={t('title')}
      onItemCreated={returnResult}
      onScan={code =>
        dispatch(
          handleItemScan(code, ({item}) => {
            returnResult(item);
            return {status: 'accepted', message: item.name};
          }),
        )
      }
    />
  );
}
