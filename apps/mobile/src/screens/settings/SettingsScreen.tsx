import {selectAttentionCount} from '@counterfoil/client/features/attention';
import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {
  selectCurrentCounter,
  selectIsOwner,
  selectMember,
} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  IconBox,
  ListCard,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SyncBadge,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import type {ScreenProps} from '../../navigation';
import {LeaveStoreButton} from '../account/LeaveStoreButton';
import {SignOutButton} from '../account/SignOutButton';
import {LanguageControl, ThemeControl} from './components/PreferenceControls';
import {StoreSettingsRows} from './components/StoreSettingsRows';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {printer} = usePlatform();
  const store = useCurrentStore();
  const member = useAppSelector(selectMember);
  const isOwner = useAppSelector(selectIsOwner);
  const counter = useAppSelector(selectCurrentCounter);
  const attentionCount = useAppSelector(selectAttentionCount);

  return (
    <Screen title={t('title')} actions={<SyncBadge />}>
      <ListCard
        leading={<IconBox name="storefront" size={56} />}
        title={store.name}
        subtitle={member?.email}>
        {member && <Badge label={t(`common:roles.${member.role}`)} />}
      </ListCard>
      {(isOwner || attentionCount > 0) && (
        <ListCard
          icon={
            attentionCount > 0
              ? 'alert-circle-outline'
              : 'checkmark-done-outline'
          }
          tone={attentionCount > 0 ? 'warning' : 'success'}
          title={t('rows.attention')}
          subtitle={attentionCount > 0 ? null : t('rows.nothingToFix')}
          trailing={
            attentionCount > 0 && (
              <Badge tone="warning" label={String(attentionCount)} />
            )
          }
          onPress={() => navigation.navigate('Attention')}
        />
      )}
      {isOwner && (
        <Section title={t('sections.store')}>
          <StoreSettingsRows />
        </Section>
      )}
      <Section title={t('sections.device')}>
        <RowGroup>
          <ListRow
            icon="swap-horizontal-outline"
            title={t('rows.counter')}
            subtitle={counter?.name}
            onPress={() => navigation.navigate('ChangeCounter')}
          />
          {printer && (
            <ListRow
              icon="print-outline"
              title={t('rows.printer')}
              onPress={() => navigation.navigate('PrinterSettings')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('language')}>
        <LanguageControl />
      </Section>
      <Section title={t('theme.title')}>
        <ThemeControl />
      </Section>
      <SignOutButton />
      <LeaveStoreButton />
    </Screen>
  );
}
