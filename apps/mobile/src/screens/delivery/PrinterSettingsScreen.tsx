import {
  usePrintSettings,
  useTestPage,
} from '@counterfoil/client/features/delivery';
import {THERMAL_PAPER_NAMES} from '@counterfoil/domain/thermal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  EmptyState,
  RowGroup,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {PrinterPicker} from './PrinterPicker';
import {useDocumentOutput} from './useDocumentOutput';

export function PrinterSettingsScreen(): ReactElement {
  const {t} = useTranslation('delivery');
  const {printer} = usePlatform();
  const {print, isPrinting} = useDocumentOutput();
  const testPage = useTestPage();
  const [settings, changeSettings] = usePrintSettings();

  if (!printer) {
    return (
      <Screen title={t('printer.title')}>
        <EmptyState
          icon="print-outline"
          title={t('printer.unsupportedTitle')}
          message={t('printer.unsupportedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('printer.title')}
      footer={
        <Button
          icon="print-outline"
          label={t('printer.testPrint')}
          disabled={!settings.bluetoothPrinter}
          isLoading={isPrinting}
          onPress={() => print(testPage)}
        />
      }>
      <PrinterPicker transport={printer} />
      <Section title={t('printer.paper')}>
        <SegmentedControl
          options={THERMAL_PAPER_NAMES.map(value => ({
            value,
            label: t(`printer.papers.${value}`),
          }))}
          value={settings.bluetoothPaper}
          onChange={bluetoothPaper => changeSettings({bluetoothPaper})}
        />
        {settings.bluetoothPaper === 'mm80' && (
          <AppText variant="caption">{t('printer.narrowHint')}</AppText>
        )}
      </Section>
      <RowGroup>
        <SwitchRow
          label={t('printer.automatic')}
          value={settings.isAutomatic}
          disabled={!settings.bluetoothPrinter}
          onChange={isAutomatic => changeSettings({isAutomatic})}
        />
      </RowGroup>
    </Screen>
  );
}
