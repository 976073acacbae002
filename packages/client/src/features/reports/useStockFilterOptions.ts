import {STOCK_REPORT_STATUSES} from '@counterfoil/domain/reports';
import {useTranslation} from 'react-i18next';

export const STOCK_FILTERS = ['all', ...STOCK_REPORT_STATUSES] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export function useStockFilterOptions(): {value: StockFilter; label: string}[] {
  const {t} = useTranslation('reports');
  return STOCK_FILTERS.map(value => ({
    value,
    label: value === 'all' ? t('allStock') : t(`stockStatus.${value}`),
  }));
}
