import {
  useGetSmsSettingsQuery,
  useSmsSettingsForm,
  type SmsSettingsForm,
} from '@counterfoil/client/features/delivery';
import type {SmsSettings} from '@counterfoil/domain/sms';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  ErrorState,
  FieldGrid,
  SkeletonRows,
  SwitchField,
  TextField,
} from '../../ui';
import {SettingsForm, useSavedToast} from '../settings/SettingsForm';
import {SettingsLayout} from '../settings/SettingsLayout';

function DltCards({control, templates}: SmsSettingsForm): ReactElement {
  const {t} = useTranslation('delivery');
  return (
    <>
      <Card>
        <FieldGrid>
          <TextField
            control={control}
            name="dlt.senderId"
            label={t('smsSettings.senderId')}
          />
          <TextField
            control={control}
            name="dlt.entityId"
            label={t('smsSettings.entityId')}
            inputMode="numeric"
          />
        </FieldGrid>
      </Card>
      {templates.map(({kind, title, hint}) => (
        <Card key={kind} title={title}>
          <FieldGrid>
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
              rows={2}
              className="col-span-full"
            />
          </FieldGrid>
        </Card>
      ))}
    </>
  );
}

function SmsSettingsEditor({settings}: {settings: SmsSettings}): ReactElement {
  const form = useSmsSettingsForm(settings, useSavedToast());
  return (
    <SettingsForm form={form}>
      {form.warning && <Banner tone="warning">{form.warning}</Banner>}
      <Card className="space-y-3">
        {form.switches.map(field => (
          <SwitchField key={field.name} control={form.control} {...field} />
        ))}
      </Card>
      {form.usesDlt && <DltCards {...form} />}
    </SettingsForm>
  );
}

export function SmsSettingsPage(): ReactElement {
  const {data: settings, error, refetch} = useGetSmsSettingsQuery();
  if (settings) {
    return <SmsSettingsEditor settings={settings} />;
  }
  return (
    <SettingsLayout>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows />
      )}
    </SettingsLayout>
  );
}
