import {radii, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components';
import {createThemedStyles, getTint} from '../../context/ThemeContext';

export function MessageBubble({message}: {message: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText>{message}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: getTint(colors, 'accent'),
  },
}));
