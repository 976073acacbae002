import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {
  calculateAxisTicks,
  CHART_COLORS,
  formatAxisAmount,
} from '@counterfoil/client/features/reports';
import type {YAxisProps} from 'recharts';

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: {fill: 'var(--color-secondary)', fontSize: 12},
};

export const LABEL_AXIS_PROPS = {
  ...AXIS_PROPS,
  dataKey: 'label',
  interval: 'equidistantPreserveStart',
  minTickGap: 12,
  tickMargin: 8,
} as const;
export const GRID_PROPS = {
  vertical: false,
  stroke: CHART_COLORS.neutral,
  strokeOpacity: 0.15,
};

export function useAmountAxisProps(
  values: readonly number[],
): Pick<YAxisProps, 'ticks' | 'domain' | 'tickFormatter'> {
  const {currency} = useCurrentStore();
  const ticks = calculateAxisTicks(values);
  return {
    ...AXIS_PROPS,
    ticks,
    domain: [Math.min(...ticks), Math.max(...ticks)],
    tickFormatter: tick => formatAxisAmount(tick, currency),
  };
}
