import {joinDetails} from '@counterfoil/client/features/formatting';
import type {ReturnLineField} from '@counterfoil/client/features/returns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoArrowUndo} from 'react-icons/io5';
import {Badge, Checkbox, Field} from '../../ui';
import {ChoiceField} from './ChoiceField';

export function ReturnLineRow({line}: {line: ReturnLineField}): ReactElement {
  const {t} = useTranslation('returns');
  const {qty} = line;
  return (
    <li className="py-3 first:pt-0 last:pb-0">
      <div className="flex items-center justify-between gap-4 wrap-anywhere">
        <Checkbox
          label={line.name}
          checked={line.isSelected}
          disabled={!line.isReturnable}
          onChange={line.toggleSelection}
        />
        <p className="font-bold whitespace-nowrap tabular-nums">
          {line.refund}
        </p>
      </div>
      <div className="flex flex-wrap items-center gap-x-2 pl-7 text-secondary tabular-nums">
        {joinDetails([line.pricing, line.discount])}
        {line.returnedQty && (
          <Badge tone="warning" icon={IoArrowUndo}>
            {line.returnedQty}
          </Badge>
        )}
      </div>
      <div className="flex flex-wrap items-start gap-x-6 gap-y-2 pt-3 pl-7 empty:hidden">
        {line.serialNumbers.map(
          ({serialNumber, isSelected, toggleSelection}) => (
            <Checkbox
              key={serialNumber}
              label={serialNumber}
              checked={isSelected}
              onChange={toggleSelection}
            />
          ),
        )}
        {qty && (
          <Field
            label={t('fields.qty')}
            errorMessage={line.error}
            className="w-56"
            accessory={
              <span className="shrink-0 self-center text-secondary">
                {qty.limit}
              </span>
            }>
            {attributes => (
              <input
                {...attributes}
                aria-label={qty.label}
                inputMode="decimal"
                autoComplete="off"
                value={qty.text}
                onFocus={event => event.target.select()}
                onChange={event => qty.setText(event.target.value)}
                className="control min-w-0 tabular-nums"
              />
            )}
          </Field>
        )}
        {line.choices.map(choice => (
          <ChoiceField key={choice.label} {...choice} />
        ))}
      </div>
    </li>
  );
}
