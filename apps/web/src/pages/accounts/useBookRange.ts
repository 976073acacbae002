import type {DateRange} from '@counterfoil/domain/dates';
import {useUrlDateRange} from '../../hooks/urlState';
import type {AccountTab} from './routes';

interface BookRange {
  range: DateRange;
  setRange(range: DateRange): void;
  /** Links to a tab with the current dates. */
  getTabPath(tab: AccountTab, parameters?: Record<string, string>): string;
}

export function useBookRange(): BookRange {
  const [range, setRange] = useUrlDateRange('thisMonth');
  return {
    range,
    setRange,
    getTabPath: (tab, parameters) =>
      `/accounts/${tab}?${new URLSearchParams({...range, ...parameters})}`,
  };
}
