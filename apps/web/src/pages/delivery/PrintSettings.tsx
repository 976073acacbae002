import {
  usePrintSettings,
  useTestPage,
} from '@counterfoil/client/features/delivery';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPrintOutline} from 'react-icons/io5';
import type {PaperName} from '../../printing';
import {Button, Card, SegmentedControl, Switch, type Option} from '../../ui';
import {usePrintDocument} from './useDocumentOutput';

export function usePaperOptions(): Option<PaperName>[] {
  const {t} = useTranslation('delivery');
  return [
    {value: '58mm', label: t('printer.papers.mm58')},
    {value: '80mm', label: t('printer.papers.mm80')},
    {value: 'a4', label: t('printer.papers.a4')},
  ];
}

export function PrintSettings(): ReactElement {
  const {t} = useTranslation('delivery');
  const [settings, changeSettings] = usePrintSettings();
  const paperOptions = usePaperOptions();
  const print = usePrintDocument();
  const testPage = useTestPage();
  return (
    <Card
      title={t('printer.title')}
      actions={
        <Button icon={IoPrintOutline} onClick={() => print(testPage)}>
          {t('printer.testPrint')}
        </Button>
      }>
      <div className="mb-3 flex flex-wrap items-center justify-between gap-2">
        <p className="font-bold">{t('printer.paper')}</p>
        <SegmentedControl
          label={t('printer.paper')}
          options={paperOptions}
          value={settings.browserPaper}
          onChange={browserPaper => changeSettings({browserPaper})}
        />
      </div>
      <Switch
        label={t('printer.automatic')}
        checked={settings.isAutomatic}
        onChange={isAutomatic => changeSettings({isAutomatic})}
      />
    </Card>
  );
}
