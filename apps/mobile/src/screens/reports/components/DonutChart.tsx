import {calculateShare, type Chart} from '@counterfoil/client/features/reports';
import type {ReactElement} from 'react';
import Svg, {Circle} from 'react-native-svg';
import {AppText, Column, Icon, Row} from '../../../components';
import {TONE_COLORS, useTheme} from '../../../context/ThemeContext';

const SIZE = 112;
const CENTER = SIZE / 2;
const RING_WIDTH = 18;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function DonutChart({chart: {points}}: {chart: Chart}): ReactElement {
  const {colors} = useTheme();
  const shares = points.map(point => calculateShare(point, points));
  const getStartAngle = (index: number): number =>
    shares.slice(0, index).reduce((angle, share) => angle + 360 * share, -90);

  return (
    <Row gap="lg">
      <Svg width={SIZE} height={SIZE}>
        {points.map((point, index) => (
          <Circle
            key={point.key}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={colors[TONE_COLORS[point.tone]]}
            strokeWidth={point.value > 0 ? RING_WIDTH : 0}
            strokeDasharray={[
              CIRCUMFERENCE * calculateShare(point, points),
              CIRCUMFERENCE,
            ]}
            transform={`rotate(${getStartAngle(index)} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Column flex gap="sm">
        {points.map(({key, label, text, tone}) => (
          <Row key={key} accessible gap="xs" justify="space-between" wrap>
            <Row gap="xs">
              <Icon name="ellipse" size={10} color={TONE_COLORS[tone]} />
              <AppText variant="caption">{label}</AppText>
            </Row>
            <AppText variant="captionStrong">{text}</AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
}
