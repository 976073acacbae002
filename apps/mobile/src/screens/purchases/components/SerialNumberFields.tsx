import type {
  DraftLineEditor,
  SerialNumberInput,
} from '@counterfoil/client/features/purchases';
import type {DraftLine} from '@counterfoil/domain/purchases';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconButton,
  LabeledInput,
  ListRow,
  RowGroup,
} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {RemoveButton} from '../../items/components/RemoveButton';

interface SerialNumberFieldsProps {
  line: DraftLine;
  editor: DraftLineEditor;
  input: SerialNumberInput;
}

export function SerialNumberFields({
  line,
  editor,
  input,
}: SerialNumberFieldsProps): ReactElement {
  const {t} = useTranslation('purchases');
  const navigation = useAppNavigation();
  return (
    <>
      <LabeledInput
        label={t('serial.label')}
        hint={editor.reminder ?? undefined}
        error={input.error ?? editor.errors.serialNumbers}
        value={input.text}
        onChangeText={input.setText}
        autoCapitalize="characters"
        autoCorrect={false}
        submitBehavior="submit"
        onSubmitEditing={input.submitText}
        trailing={
          <IconButton
            variant="plain"
            icon="add-circle"
            color="accentText"
            label={t('serial.add')}
            onPress={input.submitText}
          />
        }
      />
      <Button
        variant="secondary"
        icon="barcode-outline"
        label={t('serial.scan')}
        onPress={() =>
          navigation.navigate('SerialNumberScanner', {lineId: line.id})
        }
      />
      {line.serialNumbers.length > 0 && (
        <RowGroup>
          {line.serialNumbers.map(name => (
            <ListRow
              key={name}
              title={name}
              trailing={
                <RemoveButton
                  name={name}
                  onPress={() => editor.removeSerialNumber(name)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
