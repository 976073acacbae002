import {
  calculateBarPercent,
  type Chart,
} from '@counterfoil/client/features/reports';
import type {ReactElement} from 'react';
import Svg, {Rect} from 'react-native-svg';
import {AppText, Column, Row} from '../../../components';
import {useTheme} from '../../../context/ThemeContext';

const BAR_HEIGHT = 8;
const MAX_BAR_COUNT = 5;

export function BarList({chart}: {chart: Chart}): ReactElement {
  const {colors} = useTheme();
  const points = chart.points.slice(0, MAX_BAR_COUNT);
  const barShape = {height: BAR_HEIGHT, rx: BAR_HEIGHT / 2};
  return (
    <Column>
      {points.map(point => (
        <Column key={point.key} accessible gap="xs">
          <Row>
            <Column flex>
              <AppText variant="caption" color="text" numberOfLines={1}>
                {point.label}
              </AppText>
            </Column>
            <AppText variant="captionStrong">{point.text}</AppText>
          </Row>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect {...barShape} width="100%" fill={colors.raised} />
            <Rect
              {...barShape}
              width={`${calculateBarPercent(point, points)}%`}
              fill={colors.accent}
            />
          </Svg>
        </Column>
      ))}
    </Column>
  );
}
