import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Page, TabLinks} from '../../ui';

export function SettingsLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation('settings');
  const isOwner = useAppSelector(selectIsOwner);
  const links = [
    {to: '/settings', label: t('sections.device')},
    {to: '/settings/store', label: t('store.title')},
    {to: '/settings/billing', label: t('billing.title')},
    {to: '/settings/features', label: t('features.title')},
    {to: '/settings/tax-rates', label: t('taxRates.title')},
    {to: '/settings/counters', label: t('counters.title')},
    {to: '/settings/team', label: t('team.title')},
    {to: '/settings/sms', label: t('rows.sms')},
  ];
  return (
    <Page title={t('title')} layout="narrow">
      {isOwner && <TabLinks label={t('title')} links={links} />}
      {children}
    </Page>
  );
}
