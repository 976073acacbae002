import {
  useDocumentSharing,
  usePrintSettings,
  type DocumentOutput,
} from '@counterfoil/client/features/delivery';
import {encodeReceipt, THERMAL_PAPERS} from '@counterfoil/domain/thermal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {useAppNavigation} from '../../navigation';
import {PrinterError, type PrinterErrorCode} from '../../platform/types';
import {useTextRasterizer} from './TextRasterizer';
import {useShareFile} from './useShareFile';

export function getPrinterErrorCode(error: unknown): PrinterErrorCode {
  return error instanceof PrinterError ? error.code : 'unreachable';
}

export function useDocumentOutput(): DocumentOutput & {isPrinting: boolean} {
  const {t} = useTranslation('delivery');
  const {printer, sharing} = usePlatform();
  const shareFile = useShareFile();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const rasterize = useTextRasterizer();
  const [{bluetoothPrinter, bluetoothPaper}] = usePrintSettings();
  const [isPrinting, setIsPrinting] = useState(false);

  const documentSharing = useDocumentSharing({
    openWhatsApp: message => sharing.openWhatsApp(message),
    shareFile: ({fileName, bytes, mimeType}) =>
      shareFile(fileName, bytes, mimeType),
    showError: message => showToast(message, 'danger'),
  });

  const print: DocumentOutput['print'] = async content => {
    if (!printer || !bluetoothPrinter) {
      navigation.navigate('PrinterSettings');
      return false;
    }
    setIsPrinting(true);
    try {
      const bytes = await encodeReceipt(
        content,
        THERMAL_PAPERS[bluetoothPaper],
        rasterize,
      );
      await printer.writeBytes(bluetoothPrinter.address, bytes);
      showToast(t('printer.sent'));
      return true;
    } catch (error) {
      showToast(t(`printer.errors.${getPrinterErrorCode(error)}`), 'danger');
      return false;
    } finally {
      setIsPrinting(false);
    }
  };

  return {...documentSharing, canPrint: printer !== null, print, isPrinting};
}
