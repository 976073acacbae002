import {radii, spacing} from '@counterfoil/client/theme';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  getTint,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '../context/ThemeContext';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Row} from './layout';
import {Touchable} from './Touchable';

interface SwipeActionsProps {
  /** Shortcuts only: they are hidden from screen readers, so offer each by a tap as well. */
  actions: (Required<Action> & {tone?: Tone})[];
  children: ReactNode;
}

export function SwipeActions({
  actions,
  children,
}: SwipeActionsProps): ReactElement {
  const {colors} = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);

  const renderActions = (): ReactElement => (
    <Row aria-hidden gap="sm" align="stretch" style={styles.actions}>
      {actions.map(({label, icon, tone = 'accent', onPress}) => (
        <Touchable
          key={label}
          style={[styles.action, {backgroundColor: getTint(colors, tone)}]}
          onPress={() => {
            swipeable.current?.close();
            onPress();
          }}>
          <Icon name={icon} color={TONE_COLORS[tone]} />
          <AppText variant="captionStrong">{label}</AppText>
        </Touchable>
      ))}
    </Row>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: {paddingLeft: spacing.sm},
  action: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
});
