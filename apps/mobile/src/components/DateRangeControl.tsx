import {useDateRangePresets} from '@counterfoil/client/features/dateRanges';
import type {DateRange} from '@counterfoil/domain/dates';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from './Chips';
import {DateInput} from './fields/DateField';
import {FieldRow} from './fields/FieldFrame';
import {Column} from './layout';

interface DateRangeControlProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export const DateRangeControl = memo(function DateRangeControl({
  value,
  onChange,
}: DateRangeControlProps): ReactElement {
  const {t} = useTranslation('common');
  const presets = useDateRangePresets(value, onChange);
  return (
    <Column gap="sm">
      <ChipGroup {...presets} />
      {presets.value === 'custom' && (
        <FieldRow>
          <DateInput
            flex
            label={t('dateRange.from')}
            value={value.from}
            maximumDate={value.to}
            onChange={from => onChange({...value, from})}
          />
          <DateInput
            flex
            label={t('dateRange.to')}
            value={value.to}
            minimumDate={value.from}
            onChange={to => onChange({...value, to})}
          />
        </FieldRow>
      )}
    </Column>
  );
});
