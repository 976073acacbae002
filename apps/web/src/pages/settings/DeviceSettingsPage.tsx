import {useLeaveStore} from '@counterfoil/client/features/account';
import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {
  selectThemePreference,
  themeChanged,
} from '@counterfoil/client/features/preferences';
import {selectEmail, selectRole} from '@counterfoil/client/features/session';
import {
  selectIsWriter,
  useAppDispatch,
  useAppSelector,
} from '@counterfoil/client/store';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDesktopOutline, IoMoonOutline, IoSunnyOutline} from 'react-icons/io5';
import {useNavigate} from 'react-router';
import {usePersistentStorage} from '../../platform/usePersistentStorage';
import {SignOutButton} from '../../shell/SignOutButton';
import {
  Banner,
  Button,
  Card,
  SegmentedControl,
  useConfirm,
  useToast,
} from '../../ui';
import {CounterPicker} from '../account/CounterPicker';
import {TakeoverPrompt} from '../account/TakeoverPrompt';
import {PrintSettings} from '../delivery';
import {LanguageControl} from './LanguageControl';
import {SettingsLayout} from './SettingsLayout';

function SettingRow({
  label,
  children,
}: {
  label: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="flex flex-wrap items-center justify-between gap-x-4 gap-y-2 border-secondary/15 not-first:mt-3 not-first:border-t not-first:pt-3">
      <p className="font-bold wrap-anywhere">{label}</p>
      {children}
    </div>
  );
}

function ThemeControl(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={t('theme.title')}
      options={[
        {value: 'dark', label: t('theme.dark'), icon: IoMoonOutline},
        {value: 'light', label: t('theme.light'), icon: IoSunnyOutline},
        {value: 'system', label: t('theme.system'), icon: IoDesktopOutline},
      ]}
      value={useAppSelector(selectThemePreference)}
      onChange={theme => dispatch(themeChanged(theme))}
    />
  );
}

function LeaveStoreRow(): ReactElement {
  const navigate = useNavigate();
  const showToast = useToast();
  const {label, isLeaving, confirmLeave} = useLeaveStore({
    confirm: useConfirm(),
    showToast: (message, tone) => showToast(message, {tone}),
  });
  return (
    <SettingRow label={useCurrentStore().name}>
      <Button
        variant="danger"
        isLoading={isLeaving}
        onClick={async () => (await confirmLeave()) && navigate('/')}>
        {label}
      </Button>
    </SettingRow>
  );
}

function BillingDeviceSettings(): ReactElement {
  const {t} = useTranslation('web');
  const isWriter = useAppSelector(selectIsWriter);
  const isPersistent = usePersistentStorage();
  return (
    <>
      {isWriter ? <CounterPicker /> : <TakeoverPrompt />}
      {isWriter && <PrintSettings />}
      {isPersistent !== null && (
        <Banner
          tone={isPersistent ? 'success' : 'warning'}
          title={t('storage.title')}>
          {t(isPersistent ? 'storage.persistent' : 'storage.evictable')}
        </Banner>
      )}
    </>
  );
}

export function DeviceSettingsPage(): ReactElement {
  const {t} = useTranslation('settings');
  const email = useAppSelector(selectEmail);
  const role = useAppSelector(selectRole);
  return (
    <SettingsLayout>
      <Card>
        <SettingRow label={t('language')}>
          <LanguageControl />
        </SettingRow>
        <SettingRow label={t('theme.title')}>
          <ThemeControl />
        </SettingRow>
        <SettingRow label={email}>
          <SignOutButton />
        </SettingRow>
        <LeaveStoreRow />
      </Card>
      {role !== 'accountant' && <BillingDeviceSettings />}
    </SettingsLayout>
  );
}
