import {selectHasCashDrawer} from '@counterfoil/client/features/shifts';
import {useAppSelector} from '@counterfoil/client/store';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconType} from 'react-icons';
import {
  IoArrowUndoOutline,
  IoCashOutline,
  IoGrid,
  IoGridOutline,
} from 'react-icons/io5';
import {useNavigate} from 'react-router';
import {useShortcuts} from '../../hooks/useShortcuts';
import {Button} from '../../ui';
import {HeldBillsButton} from './orders/HeldBillsButton';
import {SHORTCUTS} from './shortcuts';

interface PageButtonProps {
  path: string;
  icon: IconType;
  shortcut: string;
  label: string;
  className?: string;
}

function PageButton({path, label, ...props}: PageButtonProps): ReactElement {
  const navigate = useNavigate();
  useShortcuts({[props.shortcut]: () => navigate(path)});
  return (
    <Button {...props} title={label} onClick={() => navigate(path)}>
      <span className="max-xl:sr-only">{label}</span>
    </Button>
  );
}

interface CounterActionsProps {
  showsTiles: boolean;
  onToggleTiles: () => void;
}

export const CounterActions = memo(function CounterActions({
  showsTiles,
  onToggleTiles,
}: CounterActionsProps): ReactElement {
  const {t} = useTranslation(['returns', 'shifts', 'billing']);
  const hasCashDrawer = useAppSelector(selectHasCashDrawer);
  useShortcuts({[SHORTCUTS.tiles]: onToggleTiles});
  return (
    <>
      <Button
        icon={showsTiles ? IoGrid : IoGridOutline}
        shortcut={SHORTCUTS.tiles}
        aria-expanded={showsTiles}
        onClick={onToggleTiles}>
        <span className="max-sm:sr-only">{t('billing:quickPick.title')}</span>
      </Button>
      <HeldBillsButton />
      <PageButton
        path="/returns/new"
        icon={IoArrowUndoOutline}
        shortcut={SHORTCUTS.newReturn}
        label={t('shortAction')}
        className="max-sm:hidden"
      />
      {hasCashDrawer && (
        <PageButton
          path="/shifts/current"
          icon={IoCashOutline}
          shortcut={SHORTCUTS.cashDrawer}
          label={t('shifts:drawer')}
        />
      )}
    </>
  );
});
