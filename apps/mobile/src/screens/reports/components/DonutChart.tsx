import {
  calculateShare,
  CHART_COLORS,
  type Chart,
} from '@counterfoil/client/features/reports';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText, Column, Row} from '../../../components';

const DOT_RADIUS = 5;
const LEGEND_MIN_WIDTH = 150;
const SIZE = 112;
const CENTER = SIZE / 2;
const RING_WIDTH = 18;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function DonutChart({chart: {points}}: {chart: Chart}): ReactElement {
  const {fontScale} = useWindowDimensions();
  const shares = points.map(point => calculateShare(point, points));
  const getStartAngle = (index: number): number =>
    shares.slice(0, index).reduce((angle, share) => angle + 360 * share, -90);

  return (
    <Row gap="lg" justify="center" wrap>
      <Svg width={SIZE} height={SIZE}>
        {points.map((point, index) => (
          <Circle
            key={point.key}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={CHART_COLORS[point.tone]}
            strokeWidth={point.value > 0 ? RING_WIDTH : 0}
            strokeDasharray={[
              CIRCUMFERENCE * calculateShare(point, points),
              CIRCUMFERENCE,
            ]}
            transform={`rotate(${getStartAngle(index)} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Column
        gap="sm"
        style={[styles.legend, {flexBasis: LEGEND_MIN_WIDTH * fontScale}]}>
        {points.map(({key, label, text, tone}) => (
          <Row key={key} accessible gap="sm">
            <Svg width={2 * DOT_RADIUS} height={2 * DOT_RADIUS}>
              <Circle
                cx={DOT_RADIUS}
                cy={DOT_RADIUS}
                r={DOT_RADIUS}
                fill={CHART_COLORS[tone]}
              />
            </Svg>
            <Column flex>
              <AppText variant="caption">{label}</AppText>
            </Column>
            <AppText variant="captionStrong">{text}</AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({legend: {flexGrow: 1}});
