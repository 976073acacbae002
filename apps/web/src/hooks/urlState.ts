import {
  getPresetRange,
  type DateRangePreset,
} from '@counterfoil/client/features/dateRanges';
import {useToday} from '@counterfoil/client/features/session';
import type {DateRange} from '@counterfoil/domain/dates';
import {useSearchParams} from 'react-router';
import {isValidDateRange} from '../ui/DateRangeControl';
import type {Sort} from '../ui/table/sorting';
import {useDraftValue} from './useDraftValue';

type State<Value> = [Value, (value: Value) => void];
type SetFilters<Name extends string> = (
  changes: Partial<Record<Name, string>>,
  options?: {replace: boolean},
) => void;

const BLANK_RANGE = {from: '', to: ''};

/** Keeps string filters in the query string. A value that equals its default is left out. */
export function useUrlFilters<Name extends string>(
  defaults: Record<Name, string>,
): [Record<Name, string>, SetFilters<Name>] {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = {...defaults};
  for (const name in defaults) {
    filters[name] = searchParams.get(name) ?? defaults[name];
  }

  const setFilters: SetFilters<Name> = (changes, options) => {
    // searchParams is stale when one event changes two filters.
    const nextParams = new URLSearchParams(location.search);
    for (const name in changes) {
      const value = changes[name] ?? defaults[name];
      if (value === defaults[name]) {
        nextParams.delete(name);
      } else {
        nextParams.set(name, value);
      }
    }
    setSearchParams(nextParams, {preventScrollReset: true, ...options});
  };

  return [filters, setFilters];
}

/** Search text. Typing replaces the history entry, so that Back does not undo single letters. */
export function useUrlQuery(): State<string> {
  const [{q}, setFilters] = useUrlFilters({q: ''});
  // The router updates in a transition, which is too late for a controlled input.
  const [query, setDraft] = useDraftValue(q);
  return [
    query,
    nextQuery => {
      setDraft(nextQuery);
      setFilters({q: nextQuery}, {replace: true});
    },
  ];
}

/** One of `choices`. The first is the default, and also replaces an unknown value. */
export function useUrlChoice<Choice extends string>(
  name: string,
  choices: readonly [Choice, ...Choice[]],
): State<Choice> {
  const [filters, setFilters] = useUrlFilters<string>({[name]: choices[0]});
  return [
    choices.find(choice => choice === filters[name]) ?? choices[0],
    choice => setFilters({[name]: choice}),
  ];
}

/** Without defaultPreset, the default range has blank bounds. */
export function useUrlDateRange(
  defaultPreset?: DateRangePreset,
): State<DateRange> {
  const today = useToday();
  const [range, setRange] = useUrlFilters(BLANK_RANGE);
  const defaultRange = defaultPreset
    ? getPresetRange(defaultPreset, today)
    : BLANK_RANGE;
  return [isValidDateRange(range) ? range : defaultRange, setRange];
}

export function useUrlSort(defaultSort: Sort): State<Sort> {
  const [{sort, direction}, setFilters] = useUrlFilters({
    sort: defaultSort.columnId,
    direction: defaultSort.direction,
  });
  return [
    {columnId: sort, direction: direction === 'desc' ? 'desc' : 'asc'},
    nextSort =>
      setFilters({sort: nextSort.columnId, direction: nextSort.direction}),
  ];
}
