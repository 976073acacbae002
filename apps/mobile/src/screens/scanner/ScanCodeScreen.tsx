import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReturnResult} from '../../navigation';
import {Scanner} from './Scanner';

/** Returns the first scanned or typed code to the screen that opened it. */
export function ScanCodeScreen(): ReactElement {
  const {t} = useTranslation('scanner');
  const returnResult = useReturnResult<'ScanCode'>();
  return (
    <Scanner
      title={t('title')}
      onScan={code => {
        returnResult(code);
        return {status: 'accepted', message: code.value};
      }}
    />
  );
}
