import {
  useCartCommands,
  type CartFormName,
} from '@counterfoil/client/features/cart';
import {useState, type ReactElement} from 'react';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {Button} from '../../../ui';
import {OrderDialog} from '../orders/OrderDialog';
import {useCounterActions} from '../orders/useCounterActions';
import {SHORTCUTS} from '../shortcuts';
import {BillDiscountDialog} from './BillDiscountDialog';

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
