import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  FLOATING_SHADOW,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '../../context/ThemeContext';
import {AppText} from '../AppText';
import {TONE_ICONS} from '../Banner';
import {Card} from '../Card';
import {IconBox} from '../Icon';
import {Row} from '../layout';

export interface ToastProps {
  message: string;
  tone: Tone;
}

/** Shown at the top, where it covers neither the keyboard nor the main action. */
export function Toast({message, tone}: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const borderColor = useTheme().colors[TONE_COLORS[tone]];
  return (
    <Card style={[styles.toast, {top: insets.top + spacing.sm, borderColor}]}>
      <Row>
        <IconBox name={TONE_ICONS[tone]} tone={tone} size={36} />
        <AppText variant="captionStrong">{message}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    padding: spacing.sm,
    pointerEvents: 'none',
    boxShadow: FLOATING_SHADOW,
  },
});
