import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getTint,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** The label has the main text color, because a tone's color on its own tint is below 4.5:1. */
export function Badge({
  label,
  tone = 'accent',
  icon,
}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const color = TONE_COLORS[tone];
  return (
    <Row>
      <Row style={[styles.badge, {backgroundColor: getTint(colors, tone)}]}>
        {icon ? (
          <Icon name={icon} size={13} color={color} />
        ) : (
          <View style={[styles.dot, {backgroundColor: colors[color]}]} />
        )}
        <AppText variant="captionStrong" style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 8,
  },
  dot: {width: 6, height: 6, borderRadius: 3},
  label: {fontSize: 12},
});
