import {useToday} from '@counterfoil/client/features/session';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {IsoDate} from '@counterfoil/domain/dates';
import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {IconButton} from '../IconButton';
import {Column, Row} from '../layout';
import {Touchable} from '../Touchable';
import {
  FieldFrame,
  ValueBox,
  type BoundFieldProps,
  type FieldFrameProps,
} from './FieldFrame';

interface DateInputProps extends FieldFrameProps {
  value: IsoDate | null | undefined;
  onChange: (date: IsoDate) => void;
  /** Adds a clear button. */
  onClear?: () => void;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

export function DateInput({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...frameProps
}: DateInputProps): ReactElement {
  const {t} = useTranslation('common');
  const {DatePicker} = usePlatform();
  const {formatDate} = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value) : undefined;

  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        <Column flex>
          <Touchable
            aria-label={frameProps.label}
            aria-valuetext={text}
            onPress={() => setIsOpen(true)}>
            <ValueBox
              text={text}
              placeholder={t(onClear ? 'fields.optional' : 'fields.choose')}
              icon="calendar-outline"
              isInvalid={Boolean(frameProps.error)}
            />
          </Touchable>
        </Column>
        {onClear && value ? (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="secondaryText"
            label={t('actions.clear')}
            onPress={onClear}
          />
        ) : null}
      </Row>
      {isOpen && (
        <DatePicker
          value={value || today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onSelect={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </FieldFrame>
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  optional,
  ...inputProps
}: BoundFieldProps<DateInputProps, Values, Output> & {
  optional?: boolean;
}): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <DateInput
      {...inputProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={optional ? () => field.onChange(null) : undefined}
    />
  );
}
