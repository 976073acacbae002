import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  wrap,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        {
          gap: gap === 'none' ? 0 : spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        flex && styles.flex,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  style,
  ...props
}: FlexProps): ReactElement {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

export function Divider(): ReactElement {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.raised}]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  flex: {flex: 1},
  wrap: {flexWrap: 'wrap'},
  divider: {height: 1},
});
