import type {Report} from '@counterfoil/client/features/reports';
import type {ReactElement} from 'react';
import {AppText, Card, KeyValueRow} from '../../../components';
import {BarList} from './BarList';
import {DonutChart} from './DonutChart';
import {TimelineChart} from './TimelineChart';

const CHART_COMPONENTS = {
  timeline: TimelineChart,
  bars: BarList,
  donut: DonutChart,
};

/** A report's chart and the sums of its columns. */
export function ReportSummary({
  report: {chart, columns},
}: {
  report: Report;
}): ReactElement {
  const ChartComponent = CHART_COMPONENTS[chart?.kind ?? 'bars'];
  const totalRows = columns.flatMap(({key, label, total, role}) =>
    total ? (
      <KeyValueRow
        key={key}
        label={label}
        value={total}
        isTotal={role === 'value'}
      />
    ) : (
      []
    ),
  );
  return (
    <>
      {chart && (
        <Card>
          <AppText variant="label" color="secondaryText">
            {chart.title}
          </AppText>
          {chart.total && <AppText variant="figure">{chart.total}</AppText>}
          <ChartComponent chart={chart} />
        </Card>
      )}
      {totalRows.length > 0 && <Card>{totalRows}</Card>}
    </>
  );
}
