import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getTint,
  TONE_COLORS,
  useTheme,
  type ColorName,
  type Tone,
} from '../context/ThemeContext';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});

interface IconBoxProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const IconBox = memo(function IconBox({
  name,
  tone = 'accent',
  size = 40,
}: IconBoxProps): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = getTint(colors, tone);
  return (
    <View
      style={[
        styles.box,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor},
      ]}>
      <Icon name={name} size={size / 2} color={TONE_COLORS[tone]} />
    </View>
  );
});

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
