import {
  selectActiveCounters,
  selectItemCount,
  selectTaxRates,
  useCurrentStore,
} from '@counterfoil/client/features/catalog';
import {useAppSelector} from '@counterfoil/client/store';
import clsx from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoCalculatorOutline,
  IoCheckmark,
  IoCubeOutline,
  IoReceiptOutline,
  IoStorefrontOutline,
} from 'react-icons/io5';
import {Badge, ButtonLink, Card, IconBox, Progress} from '../../ui';

/** Leads the owner of a store without bills to the first one. */
export function SetupGuide(): ReactElement {
  const {t} = useTranslation('dashboard');
  const store = useCurrentStore();
  const hasTaxRate = useAppSelector(selectTaxRates).length > 0;
  const hasItem = useAppSelector(selectItemCount) > 0;
  const hasCounter = useAppSelector(selectActiveCounters).length > 0;
  const steps = [
    {
      name: 'taxRate',
      icon: IoCalculatorOutline,
      path: '/settings/tax-rates',
      isDone: hasTaxRate,
    },
    {name: 'item', icon: IoCubeOutline, path: '/items', isDone: hasItem},
    {
      name: 'counter',
      icon: IoStorefrontOutline,
      path: '/settings/counters',
      isDone: hasCounter,
    },
    {name: 'bill', icon: IoReceiptOutline, path: '/counter', isDone: false},
  ] as const;
  const nextStep = steps.find(step => !step.isDone);
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <Card className="mx-auto w-full max-w-3xl space-y-5 sm:p-8 lg:mt-6">
      <div>
        <h2 className="text-2xl font-black tracking-tight wrap-anywhere">
          {t('setup.title', {storeName: store.name})}
        </h2>
        <p className="mt-1 text-base text-secondary">{t('setup.message')}</p>
      </div>
      <Progress
        label={t('setup.progress', {doneCount, stepCount: steps.length})}
        value={doneCount}
        max={steps.length}
      />
      <ol className="space-y-3">
        {steps.map(step => (
          <li
            key={step.name}
            className={clsx(
              'flex flex-wrap items-center gap-3 rounded-2xl border p-4',
              step === nextStep ? 'border-accent' : 'border-secondary/20',
            )}>
            <IconBox
              icon={step.icon}
              tone={step.isDone ? 'success' : 'accent'}
            />
            <div className="min-w-0 flex-1 basis-44">
              <h3 className="font-bold">{t(`setup.${step.name}.title`)}</h3>
              <p className="text-secondary">
                {t(`setup.${step.name}.message`)}
              </p>
            </div>
            {step.isDone ? (
              <Badge tone="success" icon={IoCheckmark}>
                {t('setup.done')}
              </Badge>
            ) : (
              <ButtonLink
                to={step.path}
                variant={step === nextStep ? 'primary' : 'secondary'}
                className="max-sm:w-full">
                {t(`setup.${step.name}.action`)}
              </ButtonLink>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
