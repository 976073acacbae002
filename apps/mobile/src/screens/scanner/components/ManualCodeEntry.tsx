import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, LabeledInput} from '../../../components';

const MAX_CODE_LENGTH = 200;

export function ManualCodeEntry({
  onScan,
}: {
  onScan: (code: ScannedCode) => void;
}): ReactElement {
  const {t} = useTranslation('scanner');
  const [text, setText] = useState('');
  const value = text.trim();

  function submitCode(): void {
    if (value) {
      setText('');
      onScan({value, symbology: 'unknown'});
    }
  }

  return (
    <>
      <LabeledInput
        label={t('code')}
        value={text}
        onChangeText={setText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={submitCode}
      />
      <Button
        variant="secondary"
        label={t('submitCode')}
        disabled={!value}
        onPress={submitCode}
      />
    </>
  );
}
