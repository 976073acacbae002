import {
  joinDetails,
  useFormatters,
} from '@counterfoil/client/features/formatting';
import {
  useShiftView,
  type ShiftView,
} from '@counterfoil/client/features/shifts';
import type {ShiftDetail} from '@counterfoil/domain/shifts';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoCashOutline,
  IoDownloadOutline,
  IoLogoWhatsapp,
  IoPrintOutline,
  IoReceiptOutline,
} from 'react-icons/io5';
import {
  Badge,
  Button,
  Card,
  FigureCard,
  FigureGrid,
  KeyValueList,
  Page,
} from '../../ui';
import {AmountList} from '../bills/AmountList';
import {useDocumentOutput} from '../delivery';
import {ENTRY_ICONS} from './entryIcons';

interface ShiftSummaryPageProps {
  title: string;
  backTo: string;
  shift: ShiftDetail;
  actions?: ReactNode;
}

function OutputButtons({
  getContent,
}: Pick<ShiftView, 'getContent'>): ReactElement {
  const {t} = useTranslation(['shifts', 'delivery']);
  const output = useDocumentOutput();
  return (
    <div className="flex flex-wrap gap-2 pt-4 *:grow">
      <Button icon={IoPrintOutline} onClick={() => output.print(getContent())}>
        {t('printSummary')}
      </Button>
      <Button
        icon={IoLogoWhatsapp}
        onClick={() => output.sendWhatsApp(getContent())}>
        {t('delivery:actions.whatsApp')}
      </Button>
      {output.canShareContentPdf && (
        <Button
          icon={IoDownloadOutline}
          isLoading={output.isPreparingPdf}
          onClick={() => output.sharePdf(getContent())}>
          {t('delivery:actions.downloadPdf')}
        </Button>
      )}
    </div>
  );
}

function ShiftFigures({
  shift,
  status,
}: {shift: ShiftDetail} & Pick<ShiftView, 'status'>): ReactElement {
  const {t} = useTranslation('shifts');
  const {formatMoney} = useFormatters();
  return (
    <FigureGrid>
      <FigureCard
        icon={IoReceiptOutline}
        label={t('figures.sales')}
        value={formatMoney(shift.salesTotal)}
      />
      <FigureCard
        icon={ENTRY_ICONS.open}
        label={t('figures.openingCash')}
        value={formatMoney(shift.openingCash)}
      />
      <FigureCard
        icon={IoCashOutline}
        label={t('figures.expectedCash')}
        value={formatMoney(shift.expectedCash)}
      />
      <FigureCard
        icon={ENTRY_ICONS.close}
        tone={status.tone}
        label={t('entries.close')}
        value={shift.countedCash ? formatMoney(shift.countedCash) : '–'}
        detail={shift.countedCash && status.label}
      />
    </FigureGrid>
  );
}

export function ShiftSummaryPage({
  shift,
  ...pageProps
}: ShiftSummaryPageProps): ReactElement {
  const {t} = useTranslation('shifts');
  const view = useShiftView(shift);
  const {status, modes, entries, cancelledBills} = view;
  return (
    <Page
      {...pageProps}
      description={joinDetails([view.counterName, view.date, view.hours])}
      badge={<Badge tone={status.tone}>{status.label}</Badge>}>
      <ShiftFigures shift={shift} status={status} />
      <div className="grid items-start gap-4 md:grid-cols-2">
        <div className="min-w-0 space-y-4">
          <Card title={t('sections.cash')}>
            <KeyValueList rows={view.drawerRows} />
            <OutputButtons getContent={view.getContent} />
          </Card>
          <Card title={t('sections.entries')}>
            <AmountList
              rows={entries.map(entry => ({
                ...entry,
                icon: ENTRY_ICONS[entry.kind],
              }))}
            />
          </Card>
        </div>
        <div className="min-w-0 space-y-4">
          <Card title={t('figures.sales')}>
            <KeyValueList rows={view.salesRows} />
          </Card>
          {modes.length > 0 && (
            <Card title={t('sections.modes')}>
              <AmountList rows={modes} />
            </Card>
          )}
          {cancelledBills.length > 0 && (
            <Card
              title={t('sections.cancelled')}
              description={t('cancelledHint')}>
              <AmountList
                rows={cancelledBills.map(bill => ({
                  ...bill,
                  path: `/bills/${bill.id}`,
                }))}
              />
            </Card>
          )}
        </div>
      </div>
    </Page>
  );
}
