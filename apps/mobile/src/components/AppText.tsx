import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {createThemedStyles, type ColorName} from '../context/ThemeContext';

const variants = StyleSheet.create({
  display: {fontSize: 32, fontWeight: '900', letterSpacing: -0.5},
  figure: {fontSize: 22, fontWeight: '900'},
  title: {fontSize: 20, fontWeight: '900'},
  heading: {fontSize: 17, fontWeight: '800'},
  strong: {fontSize: 15, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 22},
  caption: {fontSize: 13, lineHeight: 19},
  captionStrong: {fontSize: 13, fontWeight: '700'},
  label: {fontSize: 12, fontWeight: '800', textTransform: 'uppercase'},
});

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'secondaryText' : 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        variants[variant],
        colorStyles[color],
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
