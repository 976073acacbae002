import {
  useCompletedSale,
  type CompletedSale,
} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoCheckmarkCircle} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {
  Badge,
  Banner,
  Button,
  Card,
  createLazyComponent,
  IconBox,
} from '../../../ui';
import {Figure} from './Figure';

const BillDoneDetails = createLazyComponent(
  async () => (await import('./BillDoneDetails')).BillDoneDetails,
  {isOptional: true},
);

interface BillDonePanelProps {
  sale: CompletedSale;
  onClose: () => void;
}

function scrollHeadingIntoView(heading: HTMLElement | null): void {
  heading?.scrollIntoView({block: 'center'});
}

/** It is not modal: the next scan or search starts the next bill. */
export function BillDonePanel({
  sale,
  onClose,
}: BillDonePanelProps): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const view = useCompletedSale(sale);
  useShortcuts({Escape: onClose});

  return (
    <div className="flex min-h-0 grow flex-col gap-3 max-lg:order-first">
      {view && (
        <Card className="min-h-0 grow space-y-4 overflow-y-auto">
          <div
            role="status"
            className="flex flex-wrap items-center gap-x-3 gap-y-2">
            <IconBox icon={IoCheckmarkCircle} tone="success" />
            <div className="grow">
              <h2
                ref={scrollHeadingIntoView}
                className="text-base font-extrabold">
                {t('done.title')}
              </h2>
              <p className="text-secondary tabular-nums">{view.bill.billNo}</p>
            </div>
            <Badge
              tone={view.bill.syncState === 'synced' ? 'success' : 'accent'}>
              {view.syncLabel}
            </Badge>
          </div>
          <div className="flex flex-wrap justify-between gap-x-4 gap-y-2 rounded-card bg-background p-4">
            <Figure label={t('common:fields.total')} value={view.total} />
            {view.payout && (
              <Figure {...view.payout} className="text-success" />
            )}
          </div>
          {view.warning && <Banner tone="warning">{view.warning}</Banner>}
          <BillDoneDetails sale={sale} view={view} />
        </Card>
      )}
      <Button
        variant="primary"
        size="large"
        icon={IoAdd}
        shortcut="Esc"
        onClick={onClose}>
        {t('done.newBill')}
      </Button>
    </div>
  );
}
