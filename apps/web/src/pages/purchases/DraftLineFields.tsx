import {useDraftLine} from '@counterfoil/client/features/purchases';
import type {DraftLine} from '@counterfoil/domain/purchases';
import {
  memo,
  useEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, Select} from '../../ui';
import {RemoveButton} from '../stock/RemoveButton';
import {SerialNumberEditor} from './SerialNumberEditor';

interface DraftLineFieldsProps {
  line: DraftLine;
  areErrorsVisible: boolean;
  /** Focuses qty when the line appears. */
  autoFocus: boolean;
  /** Scrolls the line into view when it becomes true. */
  isLastScanned: boolean;
}

export const DraftLineFields = memo(function DraftLineFields({
  line,
  areErrorsVisible,
  autoFocus,
  isLastScanned,
}: DraftLineFieldsProps): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const editor = useDraftLine(line);
  const groupRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (isLastScanned) {
      groupRef.current?.scrollIntoView({block: 'nearest'});
    }
  }, [isLastScanned]);

  function renderInput(
    name: 'qty' | 'cost' | 'batchNo' | 'expiryDate',
    label: string,
    inputProps?: ComponentProps<'input'>,
  ): ReactElement {
    return (
      <Field
        label={label}
        hint={name === 'cost' ? editor.costHint : undefined}
        errorMessage={areErrorsVisible ? editor.errors[name] : null}>
        {attributes => (
          <input
            {...attributes}
            {...inputProps}
            autoComplete="off"
            value={line[name]}
            onFocus={event => event.target.select()}
            onChange={event => editor.changeLine({[name]: event.target.value})}
            className="control tabular-nums"
          />
        )}
      </Field>
    );
  }

  return (
    <div
      ref={groupRef}
      role="group"
      aria-label={editor.name}
      className="space-y-2 border-t border-secondary/15 pt-3">
      <div className="flex items-center gap-3">
        <p className="min-w-0 flex-1 font-bold wrap-anywhere">{editor.name}</p>
        <p className="font-extrabold tabular-nums">{editor.total}</p>
        <RemoveButton name={editor.name} onClick={editor.removeLine} />
      </div>
      <div className="grid grid-cols-2 gap-x-3 gap-y-2 sm:grid-cols-4">
        {renderInput('qty', t('common:fields.qty'), {
          inputMode: 'decimal',
          autoFocus,
        })}
        <Field label={t('fields.unit')}>
          {attributes => (
            <Select
              {...attributes}
              disabled={editor.unitOptions.length === 1}
              options={editor.unitOptions}
              value={line.pack?.size ?? ''}
              onChange={editor.setPackSize}
            />
          )}
        </Field>
        {renderInput('cost', editor.costLabel, {inputMode: 'decimal'})}
        <Field label={t('common:fields.tax')}>
          {attributes => (
            <Select
              {...attributes}
              options={editor.taxOptions}
              value={line.taxPercent}
              onChange={taxPercent => editor.changeLine({taxPercent})}
            />
          )}
        </Field>
        {editor.hasBatch && renderInput('batchNo', t('fields.batchNo'))}
        {editor.hasBatch &&
          renderInput('expiryDate', t('fields.expiryDate'), {type: 'date'})}
      </div>
      {editor.hasSerialNumbers && (
        <SerialNumberEditor line={line} editor={editor} />
      )}
    </div>
  );
});
