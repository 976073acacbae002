import {createScanFilter} from '@counterfoil/client/features/scanner';
import {radii, spacing} from '@counterfoil/client/theme';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {createThemedStyles} from '../../../context/ThemeContext';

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
      <View style={styles.target} />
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
  target: {
    width: '74%',
    height: 140,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.buttonText,
    pointerEvents: 'none',
  },
  torch: {position: 'absolute', right: spacing.md, bottom: spacing.md},
}));
