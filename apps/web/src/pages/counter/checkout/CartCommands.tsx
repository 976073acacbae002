import {
  useCartCommands,
  type CartFormName,
} from '@counterfoil/client/features/cart';
import {useState, type ReactElement} from 'react';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {Button, createLazyComponent} from '../../../ui';
import {useCounterActions} from '../orders/useCounterActions';
import {SHORTCUTS} from '../shortcuts';

const BillDiscountDialog = createLazyComponent(
  async () => (await import('./BillDiscountDialog')).BillDiscountDialog,
);
const OrderDialog = createLazyComponent(
  async () => (await import('../orders/OrderDialog')).OrderDialog,
);

export function CartCommands(): ReactElement {
  const [formName, setFormName] = useState<CartFormName | null>(null);
  const closeForm = (): void => setFormName(null);
  const commands = useCartCommands(useCounterActions(), setFormName);
  useShortcuts(
    Object.fromEntries(
      commands.map(({name, isEnabled, run}) => [
        SHORTCUTS[name],
        () => isEnabled && run(),
      ]),
    ),
  );

  return (
    <div className="flex flex-wrap gap-1.5 *:grow">
      {commands.map(({name, label, isEnabled, run}) => (
        <Button
          key={name}
          size="small"
          shortcut={SHORTCUTS[name]}
          disabled={!isEnabled}
          onClick={run}>
          {label}
        </Button>
      ))}
      {formName === 'discount' ? (
        <BillDiscountDialog onClose={closeForm} />
      ) : (
        formName && <OrderDialog kind={formName} onClose={closeForm} />
      )}
    </div>
  );
}
