import {usePrintSettings} from '@counterfoil/client/features/delivery';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  Skeleton,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import type {PrinterTransport} from '../../platform/types';
import {useAsyncResult} from './useAsyncResult';
import {getPrinterErrorCode} from './useDocumentOutput';

function PrinterErrorBanner({error}: {error: unknown}): ReactElement {
  const {t} = useTranslation('delivery');
  const platform = usePlatform();
  const code = getPrinterErrorCode(error);
  const openSettings = {
    label: t('printer.openSettings'),
    onPress: () => platform.openAppSettings(),
  };
  return (
    <Banner
      tone="warning"
      message={t(`printer.errors.${code}`)}
      action={code === 'permissionDenied' ? openSettings : undefined}
    />
  );
}

export function PrinterPicker({
  transport,
}: {
  transport: PrinterTransport;
}): ReactElement {
  const {t} = useTranslation('delivery');
  const [{bluetoothPrinter}, changeSettings] = usePrintSettings();
  const listPrinters = useCallback(
    () => transport.listPairedPrinters(),
    [transport],
  );
  const {value: printers, error, reload} = useAsyncResult(listPrinters);

  function renderPrinters(): ReactElement {
    if (!printers) {
      return error ? (
        <PrinterErrorBanner error={error} />
      ) : (
        <Skeleton rowCount={2} />
      );
    }
    if (printers.length === 0) {
      return <Banner icon="bluetooth" message={t('printer.nonePaired')} />;
    }
    return (
      <RowGroup>
        {printers.map(printer => (
          <ListRow
            key={printer.address}
            icon="print-outline"
            title={printer.name}
            subtitle={printer.address}
            isSelected={printer.address === bluetoothPrinter?.address}
            onPress={() => changeSettings({bluetoothPrinter: printer})}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section
      title={t('printer.choose')}
      trailing={
        <IconButton
          variant="plain"
          icon="refresh"
          label={t('printer.refresh')}
          onPress={reload}
        />
      }>
      {renderPrinters()}
    </Section>
  );
}
