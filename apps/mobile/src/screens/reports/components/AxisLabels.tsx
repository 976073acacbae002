import type {ReactElement} from 'react';
import {AppText, Row} from '../../../components';

/** Labels the two ends of a chart's horizontal axis. */
export function AxisLabels({
  points,
}: {
  points: readonly {label: string}[];
}): ReactElement {
  const ends = points.filter(
    (_point, index) => index === 0 || index === points.length - 1,
  );
  return (
    <Row justify={ends.length > 1 ? 'space-between' : 'center'}>
      {ends.map(({label}) => (
        <AppText key={label} variant="caption">
          {label}
        </AppText>
      ))}
    </Row>
  );
}
