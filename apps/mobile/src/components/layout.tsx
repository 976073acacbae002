import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';

const gapStyles = StyleSheet.create({
  none: {gap: 0},
  xs: {gap: spacing.xs},
  sm: {gap: spacing.sm},
  md: {gap: spacing.md},
  lg: {gap: spacing.lg},
  xl: {gap: spacing.xl},
});
const alignStyles = StyleSheet.create({
  'flex-start': {alignItems: 'flex-start'},
  center: {alignItems: 'center'},
  'flex-end': {alignItems: 'flex-end'},
  stretch: {alignItems: 'stretch'},
});
const justifyStyles = StyleSheet.create({
  center: {justifyContent: 'center'},
  'space-between': {justifyContent: 'space-between'},
});

interface FlexProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of the parent. */
  flex?: boolean;
  wrap?: boolean;
}

function renderFlexView(
  {gap = 'md', align, justify, flex, wrap, style, ...viewProps}: FlexProps,
  baseStyle?: ViewStyle,
): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        baseStyle,
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        flex && styles.flex,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Column(props: FlexProps): ReactElement {
  return renderFlexView(props);
}

export function Row(props: FlexProps): ReactElement {
  return renderFlexView(props, styles.row);
}

export function Divider(): ReactElement {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.raised}]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  flex: {flex: 1},
  wrap: {flexWrap: 'wrap'},
  divider: {height: 1},
});
