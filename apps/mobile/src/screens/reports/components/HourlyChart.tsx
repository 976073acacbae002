import type {HourlyPoint} from '@counterfoil/client/features/dashboard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line, Polygon, Polyline} from 'react-native-svg';
import {AppText, Row} from '../../../components';
import {useTheme} from '../../../context/ThemeContext';
import {AxisLabels} from './AxisLabels';

const WIDTH = 300;
const HEIGHT = 72;
const STROKE_WIDTH = 2;

export function HourlyChart({points}: {points: HourlyPoint[]}): ReactElement {
  const {t} = useTranslation('dashboard');
  const {colors} = useTheme();
  const maxValue = Math.max(
    1,
    ...points.flatMap(point => [point.today ?? 0, point.lastWeek]),
  );
  const todayValues = points.flatMap(point => point.today ?? []);
  const strokes = {
    today: {stroke: colors.accent, strokeWidth: STROKE_WIDTH},
    lastWeek: {stroke: colors.secondaryText, strokeDasharray: '4 4'},
  };

  const getX = (index: number): number => (WIDTH * index) / (points.length - 1);
  const formatCoordinates = (values: number[]): string =>
    values
      .map(
        (value, index) =>
          `${getX(index)},${STROKE_WIDTH + (HEIGHT - 2 * STROKE_WIDTH) * (1 - value / maxValue)}`,
      )
      .join(' ');

  return (
    <View accessible role="img" aria-label={t('hourly.title')}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none">
        <Polyline
          points={formatCoordinates(points.map(point => point.lastWeek))}
          fill="none"
          {...strokes.lastWeek}
        />
        {todayValues.length > 0 && (
          <>
            <Polygon
              points={`0,${HEIGHT} ${formatCoordinates(todayValues)} ${getX(todayValues.length - 1)},${HEIGHT}`}
              fill={colors.accent}
              fillOpacity={0.2}
            />
            <Polyline
              points={formatCoordinates(todayValues)}
              fill="none"
              strokeLinejoin="round"
              {...strokes.today}
            />
          </>
        )}
      </Svg>
      <AxisLabels points={points} />
      <Row justify="center" wrap>
        {(['today', 'lastWeek'] as const).map(series => (
          <Row key={series} gap="xs">
            <Svg width={14} height={4}>
              <Line x1={0} y1={2} x2={14} y2={2} {...strokes[series]} />
            </Svg>
            <AppText variant="caption">{t(`hourly.${series}`)}</AppText>
          </Row>
        ))}
      </Row>
    </View>
  );
}
