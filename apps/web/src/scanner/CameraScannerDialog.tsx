import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Field, Form} from '../ui';
import {CameraView} from './CameraView';
import {useKeyboardScanner} from './useKeyboardScanner';

interface CameraScannerDialogProps {
  onScan: (code: ScannedCode) => void;
  onClose: () => void;
  /** Feedback on the last scan. */
  children?: ReactNode;
}

export function CameraScannerDialog({
  onScan,
  onClose,
  children,
}: CameraScannerDialogProps): ReactElement {
  const {t} = useTranslation('scanner');
  const [typedCode, setTypedCode] = useState('');
  useKeyboardScanner(onScan);

  function submitTypedCode(): void {
    onScan({value: typedCode.trim(), symbology: 'unknown'});
    setTypedCode('');
  }

  return (
    <Dialog title={t('title')} onClose={onClose}>
      <CameraView onScan={onScan} />
      {children}
      <Form onSubmit={submitTypedCode}>
        <Field
          label={t('typeCode')}
          accessory={
            <Button type="submit" disabled={typedCode.trim() === ''}>
              {t('submitCode')}
            </Button>
          }>
          {attributes => (
            <input
              {...attributes}
              autoComplete="off"
              value={typedCode}
              onChange={event => setTypedCode(event.target.value)}
              className="control"
            />
          )}
        </Field>
      </Form>
    </Dialog>
  );
}
