import {selectSetupStep} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoAdd,
  IoBarcodeOutline,
  IoCalculatorOutline,
  IoCubeOutline,
} from 'react-icons/io5';
import {Button, ButtonLink, EmptyState} from '../../../ui';

export function EmptyCart({
  onCreateItem,
}: {
  onCreateItem: () => void;
}): ReactElement {
  const {t} = useTranslation('billing');
  const step = useAppSelector(selectSetupStep);
  if (!step || step === 'bill') {
    const key = step ? 'setup.bill' : 'empty';
    return (
      <EmptyState
        icon={IoBarcodeOutline}
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
      />
    );
  }
  const actionsByStep = {
    taxRate: (
      <ButtonLink variant="primary" icon={IoAdd} to="/settings/tax-rates">
        {t('setup.taxRate.action')}
      </ButtonLink>
    ),
    item: (
      <Button variant="primary" icon={IoAdd} onClick={onCreateItem}>
        {t('setup.item.action')}
      </Button>
    ),
    askOwner: null,
  };
  return (
    <EmptyState
      icon={step === 'taxRate' ? IoCalculatorOutline : IoCubeOutline}
      title={t(`setup.${step}.title`)}
      message={t(`setup.${step}.message`)}
      action={actionsByStep[step]}
    />
  );
}
