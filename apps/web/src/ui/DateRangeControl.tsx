import {useDateRangePresets} from '@counterfoil/client/features/dateRanges';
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
}

/** Reports only valid ranges; a partly typed date stays in the control. */
export function DateRangeControl({
  value,
  onChange,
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

  return (
    <div className="grid grid-cols-2 items-center gap-2 max-sm:w-full sm:flex sm:flex-wrap">
      <Select
        aria-label={t('web:period')}
        {...presets}
        className="col-span-full"
      />
      {(['from', 'to'] as const).map(bound => (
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
