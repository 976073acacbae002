import {radii} from '@counterfoil/client/theme';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import {createThemedStyles} from '../context/ThemeContext';
import {Card} from './Card';
import {Column, Row} from './layout';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.45}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export const Skeleton = memo(function Skeleton({
  rowCount = 5,
}: {
  rowCount?: number;
}): ReactElement {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={isMotionReduced ? undefined : PULSE_ANIMATION}>
      <Column gap="sm">
        {Array.from({length: rowCount}, (_, index) => (
          <Card key={index}>
            <Row>
              <View style={[styles.block, styles.icon]} />
              <Column flex gap="sm">
                <View style={[styles.block, styles.title]} />
                <View style={[styles.block, styles.subtitle]} />
              </Column>
            </Row>
          </Card>
        ))}
      </Column>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(colors => ({
  block: {borderRadius: radii.control, backgroundColor: colors.raised},
  icon: {width: 40, height: 40},
  title: {width: '70%', height: 14},
  subtitle: {width: '40%', height: 10},
}));
