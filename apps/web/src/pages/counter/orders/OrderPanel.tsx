import {useCartStatus} from '@counterfoil/client/features/cart';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSwapHorizontal} from 'react-icons/io5';
import {Banner, Button, createLazyComponent} from '../../../ui';
import {ORDER_ICONS} from './orderIcons';
import {useCounterActions} from './useCounterActions';

const KitchenTicketButton = createLazyComponent(
  async () => (await import('./orderButtons')).KitchenTicketButton,
  {isOptional: true},
);
const QuotationButtons = createLazyComponent(
  async () => (await import('./orderButtons')).QuotationButtons,
  {isOptional: true},
);

const ACTIONS_BY_ORDER_KIND = {
  held: null,
  table: <KitchenTicketButton />,
  quotation: <QuotationButtons />,
};

export const OrderPanel = memo(function OrderPanel(): ReactElement {
  const {t} = useTranslation();
  const {order, exchangeText} = useCartStatus();
  const {cancelExchange} = useCounterActions();
  return (
    <>
      {exchangeText && (
        <Banner
          icon={IoSwapHorizontal}
          title={exchangeText}
          action={
            <Button size="small" onClick={cancelExchange}>
              {t('actions.remove')}
            </Button>
          }
        />
      )}
      {order && (
        <Banner
          icon={ORDER_ICONS[order.kind]}
          title={order.title}
          action={ACTIONS_BY_ORDER_KIND[order.kind]}
        />
      )}
    </>
  );
});
