import type {ItemCodeField, ItemForm} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, TextField} from '../../../components';
import {useOpenForResult} from '../../../navigation';

interface CodeFieldProps {
  itemForm: ItemForm;
  name: ItemCodeField;
  label: string;
  /** Defaults to "Optional". */
  placeholder?: string;
}

export function CodeField({
  itemForm,
  name,
  label,
  placeholder,
}: CodeFieldProps): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const openForResult = useOpenForResult();

  async function scanCode(): Promise<void> {
    const code = await openForResult('ScanCode');
    if (code) {
      itemForm.setScannedCode(name, code.value);
    }
  }

  return (
    <TextField
      control={itemForm.control}
      name={name}
      label={label}
      placeholder={placeholder ?? t('common:fields.optional')}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon="barcode-outline"
          color="accentText"
          label={t('form.scanCode')}
          onPress={scanCode}
        />
      }
    />
  );
}
