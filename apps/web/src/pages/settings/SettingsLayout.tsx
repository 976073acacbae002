import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoBusinessOutline,
  IoCalculatorOutline,
  IoChatbubbleOutline,
  IoDesktopOutline,
  IoOptionsOutline,
  IoPeopleOutline,
  IoReceiptOutline,
  IoStorefrontOutline,
} from 'react-icons/io5';
import {Page, TabLinks} from '../../ui';

const SECTIONS = [
  {to: '/settings', key: 'sections.device', icon: IoDesktopOutline},
  {to: '/settings/store', key: 'store.title', icon: IoBusinessOutline},
  {to: '/settings/billing', key: 'billing.title', icon: IoReceiptOutline},
  {to: '/settings/features', key: 'features.title', icon: IoOptionsOutline},
  {to: '/settings/tax-rates', key: 'taxRates.title', icon: IoCalculatorOutline},
  {to: '/settings/counters', key: 'counters.title', icon: IoStorefrontOutline},
  {to: '/settings/team', key: 'team.title', icon: IoPeopleOutline},
  {to: '/settings/sms', key: 'rows.sms', icon: IoChatbubbleOutline},
] as const;

export function SettingsLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation('settings');
  const isOwner = useAppSelector(selectIsOwner);
  const links = SECTIONS.map(({key, ...link}) => ({...link, label: t(key)}));
  return (
    <Page title={t('title')}>
      <div className="flex gap-x-6 gap-y-4 max-xl:flex-col">
        {isOwner && (
          <TabLinks label={t('title')} links={links} isVerticalWhenWide />
        )}
        <div className="flex max-w-4xl min-w-0 flex-1 flex-col gap-4">
          {children}
        </div>
      </div>
    </Page>
  );
}
