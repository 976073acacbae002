import {
  useUpiQrCode,
  type UpiPayment,
} from '@counterfoil/client/features/delivery';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {AppText, Column} from '../../components';

const SIZE_DP = 196;

export function UpiQrCode(payment: UpiPayment): ReactElement | null {
  const qrCode = useUpiQrCode(payment);
  if (!qrCode) {
    return null;
  }
  const {size, path, label, upiId, hint} = qrCode;
  return (
    <Column gap="xs" align="center">
      <View accessible role="img" aria-label={label}>
        <Svg width={SIZE_DP} height={SIZE_DP} viewBox={`0 0 ${size} ${size}`}>
          <Rect width={size} height={size} rx={2} fill="white" />
          <Path d={path} fill="black" />
        </Svg>
      </View>
      <AppText variant="strong" align="center">
        {upiId}
      </AppText>
      <AppText variant="caption" align="center">
        {hint}
      </AppText>
    </Column>
  );
}
