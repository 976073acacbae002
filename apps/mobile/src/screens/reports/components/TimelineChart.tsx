import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {
  calculateAxisTicks,
  formatAxisAmount,
  type Chart,
} from '@counterfoil/client/features/reports';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {AppText, Column, Row} from '../../../components';
import {useTheme} from '../../../context/ThemeContext';
import {AxisLabels} from './AxisLabels';

const HEIGHT = 150;
const TICK_LABEL_HEIGHT = 16;
const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.7;

export function TimelineChart({
  chart: {title, points},
}: {
  chart: Chart;
}): ReactElement {
  const {t} = useTranslation('reports');
  const {colors} = useTheme();
  const {currency} = useCurrentStore();
  const [width, setWidth] = useState(0);
  const ticks = calculateAxisTicks(points.map(point => point.value)).reverse();
  const maxValue = Math.max(...ticks);
  const pixelsPerUnit =
    (HEIGHT - TICK_LABEL_HEIGHT) / (maxValue - Math.min(...ticks));
  const getY = (value: number): number =>
    TICK_LABEL_HEIGHT / 2 + (maxValue - value) * pixelsPerUnit;
  const bandWidth = width / points.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, bandWidth * BAR_WIDTH_RATIO);

  return (
    <Row
      accessible
      role="img"
      aria-label={t('chartLabel', {label: title})}
      gap="sm"
      align="flex-start">
      <Column
        gap="none"
        align="flex-end"
        justify="space-between"
        style={styles.ticks}>
        {ticks.map(tick => (
          <AppText key={tick} variant="caption" style={styles.tickLabel}>
            {formatAxisAmount(tick, currency)}
          </AppText>
        ))}
      </Column>
      <View
        style={styles.plot}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {ticks.map(tick => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.secondaryText}
              strokeOpacity={0.2}
            />
          ))}
          {points.map(({key, value}, index) => (
            <Rect
              key={key}
              x={(index + 0.5) * bandWidth - barWidth / 2}
              y={getY(Math.max(value, 0))}
              width={barWidth}
              height={Math.abs(value) * pixelsPerUnit}
              rx={barWidth / 6}
              fill={value < 0 ? colors.dangerText : colors.accent}
            />
          ))}
        </Svg>
        <AxisLabels points={points} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  ticks: {height: HEIGHT},
  tickLabel: {fontSize: 11, lineHeight: TICK_LABEL_HEIGHT},
  plot: {flex: 1},
});
