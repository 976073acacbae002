import {
  useSerialNumberInput,
  type DraftLineEditor,
} from '@counterfoil/client/features/purchases';
import type {DraftLine} from '@counterfoil/domain/purchases';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeyboardScanner} from '../../scanner';
import {Field, Form} from '../../ui';
import {RemoveButton} from '../stock/RemoveButton';

interface SerialNumberEditorProps {
  line: DraftLine;
  editor: DraftLineEditor;
}

/** Enter, leaving the field or a keyboard scanner adds a serial number. */
export function SerialNumberEditor({
  line,
  editor,
}: SerialNumberEditorProps): ReactElement {
  const {t} = useTranslation('purchases');
  const input = useSerialNumberInput(line.id);
  const [isFocused, setIsFocused] = useState(false);
  useKeyboardScanner(({value}) => input.addScanned(value), isFocused);

  return (
    <div className="space-y-2">
      <Form onSubmit={input.submitText}>
        <Field
          label={t('serial.label')}
          hint={editor.reminder}
          errorMessage={input.error ?? editor.errors.serialNumbers}
          className="max-w-sm">
          {attributes => (
            <input
              {...attributes}
              autoComplete="off"
              value={input.text}
              onChange={event => input.setText(event.target.value)}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                input.submitText();
              }}
              className="control tabular-nums"
            />
          )}
        </Field>
      </Form>
      <ul className="flex flex-wrap gap-2">
        {line.serialNumbers.map(serialNumber => (
          <li
            key={serialNumber}
            className="flex items-center gap-1 rounded-control border pl-3 wrap-anywhere tabular-nums">
            {serialNumber}
            <RemoveButton
              name={serialNumber}
              onClick={() => editor.removeSerialNumber(serialNumber)}
            />
          </li>
        ))}
      </ul>
    </div>
  );
}
