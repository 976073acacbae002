import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  calculateCompositionTax,
  COMPOSITION_TRADES,
  getTotalTax,
  type CompositionTrade,
  type Turnover,
} from '@counterfoil/domain/gstReturns';
import {negateDecimal, type Decimal} from '@counterfoil/domain/money';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailList, DetailRow, SegmentedControl} from '../../ui';

export function CompositionTab({turnover}: {turnover: Turnover}): ReactElement {
  const {t} = useTranslation('gst');
  const {formatMoney} = useFormatters();
  const {shopType} = useCurrentStore();
  const [trade, setTrade] = useState<CompositionTrade>(
    shopType === 'hotel' ? 'restaurant' : 'trader',
  );
  const tax = calculateCompositionTax(turnover, trade);
  const renderRow = (
    label: string,
    amount: Decimal,
    isTotal = false,
  ): ReactElement => (
    <DetailRow label={label} isTotal={isTotal}>
      {formatMoney(amount, {fixed: true})}
    </DetailRow>
  );
  return (
    <Card
      title={t('composition.title')}
      description={t('composition.description')}
      className="max-w-2xl">
      <SegmentedControl
        label={t('composition.trade')}
        options={COMPOSITION_TRADES.map(value => ({
          value,
          label: t(`composition.trades.${value}`),
        }))}
        value={trade}
        onChange={setTrade}
        className="mb-4 w-full"
      />
      <DetailList>
        {renderRow(t('composition.sales'), turnover.sales)}
        {renderRow(t('composition.returns'), negateDecimal(turnover.returns))}
        {trade === 'trader' &&
          renderRow(t('composition.untaxed'), negateDecimal(turnover.untaxed))}
        {renderRow(t('composition.turnover'), tax.taxableAmount)}
        {renderRow(t('columns.cgstAmount'), tax.cgstAmount)}
        {renderRow(t('columns.sgstAmount'), tax.sgstAmount)}
        {renderRow(t('composition.tax'), getTotalTax(tax), true)}
      </DetailList>
    </Card>
  );
}
