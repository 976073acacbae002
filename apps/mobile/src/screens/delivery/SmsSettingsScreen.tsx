import {
  useGetSmsSettingsQuery,
  useSmsSettingsForm,
  type SmsSettingsForm,
} from '@counterfoil/client/features/delivery';
import type {SmsSettings} from '@counterfoil/domain/sms';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  ErrorState,
  ListRow,
  RowGroup,
  Screen,
  Skeleton,
  SwitchField,
  TextField,
} from '../../components';
import {useAppNavigation} from '../../navigation';
import {SettingsFormScreen} from '../settings/components/SettingsFormScreen';

function DltFields({control, templates}: SmsSettingsForm): ReactElement {
  const {t} = useTranslation('delivery');
  return (
    <>
      <TextField
        control={control}
        name="dlt.senderId"
        label={t('smsSettings.senderId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="dlt.entityId"
        label={t('smsSettings.entityId')}
        inputMode="numeric"
      />
      {templates.map(({kind, title, hint}) => (
        <Card key={kind}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <TextField
            control={control}
            name={`dlt.templates.${kind}.id`}
            label={t('smsSettings.templateId')}
            inputMode="numeric"
          />
          <TextField
            control={control}
            name={`dlt.templates.${kind}.text`}
            label={t('smsSettings.templateText')}
            hint={hint}
            multiline
            autoCorrect={false}
          />
        </Card>
      ))}
    </>
  );
}

function SmsSettingsEditor({settings}: {settings: SmsSettings}): ReactElement {
  const {t} = useTranslation(['delivery', 'offers']);
  const navigation = useAppNavigation();
  const form = useSmsSettingsForm(settings);
  return (
    <SettingsFormScreen title={t('smsSettings.title')} form={form}>
      {form.warning && <Banner tone="warning" message={form.warning} />}
      <RowGroup>
        {form.switches.map(field => (
          <SwitchField key={field.name} control={form.control} {...field} />
        ))}
      </RowGroup>
      {form.usesDlt && <DltFields {...form} />}
      <RowGroup>
        <ListRow
          icon="megaphone-outline"
          title={t('offers:title')}
          onPress={() => navigation.navigate('Offers')}
        />
      </RowGroup>
    </SettingsFormScreen>
  );
}

export function SmsSettingsScreen(): ReactElement {
  const {t} = useTranslation('delivery');
  const {data: settings, error, refetch} = useGetSmsSettingsQuery();
  if (settings) {
    return <SmsSettingsEditor settings={settings} />;
  }
  return (
    <Screen title={t('smsSettings.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
