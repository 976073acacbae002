import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

const STUB_PATH = 'M21 28h12v40H21a6 6 0 0 1-6-6V34a6 6 0 0 1 6-6z';
const BILL_PATH =
  'M38 28h37a6 6 0 0 1 6 6v28a6 6 0 0 1-6 6H38v-5.5a3 3 0 0 0 0-6V51a3 3 0 0 0 0-6v-5.5a3 3 0 0 0 0-6z';
const TEXT_LINES_PATH = 'M50 39h21M50 48h21M61 57h10';

export function Logo({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.button} />
      <Path d={STUB_PATH} fill={colors.buttonText} opacity={0.6} />
      <Path d={BILL_PATH} fill={colors.buttonText} />
      <Path
        d={TEXT_LINES_PATH}
        stroke={colors.button}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
