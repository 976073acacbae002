import {useDateRangePresets} from '@counterfoil/client/features/dateRanges';
import {useToday} from '@counterfoil/client/features/session';
import type {DateRange} from '@counterfoil/domain/dates';
import {dateSchema} from '@counterfoil/domain/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDraftValue} from '../hooks/useDraftValue';
import {Select} from './Select';

export function isValidDateRange({from, to}: DateRange): boolean {
  return (
    from <= to && [from, to].every(date => dateSchema.safeParse(date).success)
  );
}

interface DateRangeControlProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** Adds the choice of all dates, which is a range with blank bounds. */
  isOptional?: boolean;
}

/** Reports only valid ranges; a partly typed date stays in the control. */
export function DateRangeControl({
  value,
  onChange,
  isOptional = false,
}: DateRangeControlProps): ReactElement {
  const {t} = useTranslation(['common', 'web']);
  const [from, setFrom] = useDraftValue(value.from);
  const [to, setTo] = useDraftValue(value.to);
  const draft = {from, to};
  const isValid = isValidDateRange(draft);

  function changeDraft(range: DateRange): void {
    setFrom(range.from);
    setTo(range.to);
    if (isValidDateRange(range)) {
      onChange(range);
    }
  }

  const presets = useDateRangePresets(value, changeDraft);
  const today = useToday();

  function changePeriod(selected: string): void {
    const choice = presets.options.find(
      option => option.value === selected,
    )?.value;
    if (!choice) {
      onChange({from: '', to: ''});
      return;
    }
    if (choice === 'custom' && !value.from) {
      onChange({from: today, to: today});
    }
    presets.onChange(choice);
  }

  const bounds = value.from ? (['from', 'to'] as const) : [];

  return (
    <div className="grid grid-cols-2 items-center gap-2 max-sm:w-full sm:flex sm:flex-wrap">
      <Select
        aria-label={t('web:period')}
        placeholder={isOptional ? t('web:allDates') : undefined}
        options={presets.options}
        value={value.from && presets.value}
        onChange={changePeriod}
        className="col-span-full"
      />
      {bounds.map(bound => (
        <input
          key={bound}
          type="date"
          aria-label={t(`dateRange.${bound}`)}
          aria-invalid={!isValid}
          value={draft[bound]}
          onChange={event =>
            changeDraft({...draft, [bound]: event.target.value})
          }
          className="control tabular-nums sm:w-auto"
        />
      ))}
      {to !== '' && from > to && (
        <p
          role="alert"
          className="col-span-full text-xs font-semibold text-danger">
          {t('web:reversedDateRange')}
        </p>
      )}
    </div>
  );
}
