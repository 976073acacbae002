import {createScanFilter} from '@counterfoil/client/features/scanner';
import {radii, spacing} from '@counterfoil/client/theme';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewStyle} from 'react-native';
import {IconButton} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {createThemedStyles} from '../../../context/ThemeContext';

const CORNERS: ViewStyle[] = [
  {top: 0, left: 0},
  {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
];

interface ViewfinderProps {
  isActive: boolean;
  /** Called once each time a code enters the view. */
  onScan: (code: ScannedCode) => void;
  onUnavailable: () => void;
}

export function Viewfinder({
  isActive,
  onScan,
  onUnavailable,
}: ViewfinderProps): ReactElement {
  const {t} = useTranslation('scanner');
  const {ScannerView} = usePlatform().camera;
  const styles = useStyles();
  const [filterCodes] = useState(createScanFilter);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleFrame(codes: ScannedCode[]): void {
    // The camera stops asynchronously and can still deliver frames.
    if (isActive) {
      filterCodes(codes, Date.now()).forEach(code => onScan(code));
    }
  }

  return (
    <View style={styles.viewfinder}>
      <ScannerView
        isActive={isActive}
        isTorchOn={isTorchOn}
        onCodesDetected={handleFrame}
        onReady={camera => setHasTorch(camera.hasTorch)}
        onUnavailable={onUnavailable}
      />
      <View style={styles.target}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
      </View>
      {hasTorch && (
        <View style={styles.torch}>
          <IconButton
            variant={isTorchOn ? 'filled' : 'outlined'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewfinder: {
    flex: 1,
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: 'black',
  },
  target: {width: '62%', height: 140, pointerEvents: 'none'},
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
    borderColor: colors.buttonText,
  },
  torch: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
}));
