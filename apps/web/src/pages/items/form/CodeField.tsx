import type {ItemCodeField, ItemForm} from '@counterfoil/client/features/items';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoBarcodeOutline} from 'react-icons/io5';
import {CameraScannerDialog, useKeyboardScanner} from '../../../scanner';
import {IconButton, TextField} from '../../../ui';

interface CodeFieldProps {
  itemForm: ItemForm;
  name: ItemCodeField;
  label: string;
  placeholder?: string;
  isOptional?: boolean;
  isLabelHidden?: boolean;
  className?: string;
}

/** While the field has the focus, a keyboard scanner fills it without submitting the form. */
export function CodeField({
  itemForm,
  className,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const {t} = useTranslation('items');
  const [isFocused, setIsFocused] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function acceptCode({value}: ScannedCode): void {
    itemForm.setScannedCode(fieldProps.name, value);
    setIsCameraOpen(false);
  }
  useKeyboardScanner(acceptCode, isFocused);

  return (
    <div
      className={className}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}>
      <TextField
        {...fieldProps}
        control={itemForm.control}
        accessory={
          <IconButton
            icon={IoBarcodeOutline}
            variant="secondary"
            label={t('form.scanCode')}
            onClick={() => setIsCameraOpen(true)}
          />
        }
      />
      {isCameraOpen && (
        <CameraScannerDialog
          onScan={acceptCode}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </div>
  );
}
