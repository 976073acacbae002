import {useCartStatus} from '@counterfoil/client/features/cart';
import {useState, type ReactElement} from 'react';
import {IoFileTrayFullOutline} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {Badge, Button} from '../../../ui';
import {SHORTCUTS} from '../shortcuts';
import {HeldBillsDialog} from './HeldBillsDialog';

export function HeldBillsButton(): ReactElement {
  const {heldBillCount, heldBillsTitle} = useCartStatus();
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = (): void => setIsOpen(true);
  useShortcuts({[SHORTCUTS.heldBills]: openDialog});
  return (
    <>
      <Button
        icon={IoFileTrayFullOutline}
        shortcut={SHORTCUTS.heldBills}
        onClick={openDialog}>
        <span className="max-sm:sr-only">{heldBillsTitle}</span>
        {heldBillCount > 0 && <Badge tone="accent">{heldBillCount}</Badge>}
      </Button>
      {isOpen && (
        <HeldBillsDialog
          title={heldBillsTitle}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
