import {isIndianStore} from '@counterfoil/domain/india';
import {removeEmpty} from '@counterfoil/domain/receipt';
import {
  SMS_KINDS,
  TEMPLATE_VARIABLES,
  updateSmsSettingsSchema,
  type DltSettings,
  type SmsKind,
  type SmsSettings,
} from '@counterfoil/domain/sms';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useCurrentStore} from '../catalog';
import {useFormatters} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {useUpdateStore} from '../settings';
import {smsApi} from './smsApi';

interface SmsSettingsValues {
  smsEnabled: boolean;
  usesDlt: boolean;
  dlt: DltSettings;
}

const BLANK_TEMPLATE = {id: '', text: ''};

/** Drops the DLT fields when they are switched off, and each template that is left blank. */
function removeUnusedFields({
  smsEnabled,
  usesDlt,
  dlt,
}: SmsSettingsValues): unknown {
  const templates = Object.fromEntries(
    Object.entries(dlt.templates).filter(([, {id, text}]) => id || text),
  );
  return {smsEnabled, dlt: usesDlt ? {...dlt, templates} : null};
}

const formSchema = z.preprocess(
  removeUnusedFields,
  updateSmsSettingsSchema.extend({smsEnabled: z.boolean()}),
);
type SmsSettingsOutput = z.infer<typeof formSchema>;

export interface SmsSettingsForm extends SubmitForm<
  SmsSettingsValues,
  SmsSettingsOutput
> {
  /** Why no SMS can be sent, whatever these settings are. */
  warning: string | null;
  switches: {name: 'smsEnabled' | 'usesDlt'; label: string; hint: string}[];
  usesDlt: boolean;
  templates: {kind: SmsKind; title: string; hint: string}[];
}

export function useSmsSettingsForm(
  settings: SmsSettings,
  onSaved?: () => void,
): SmsSettingsForm {
  const {t} = useTranslation('delivery');
  const {formatCount} = useFormatters();
  const store = useCurrentStore();
  const updateStore = useUpdateStore();
  const [updateSmsSettings] = smsApi.useUpdateSmsSettingsMutation();
  const settingsForm = useSubmitForm<SmsSettingsValues, SmsSettingsOutput>({
    schema: formSchema,
    defaultValues: {
      smsEnabled: store.smsEnabled,
      usesDlt: settings.dlt !== null,
      dlt: {
        senderId: '',
        entityId: '',
        ...settings.dlt,
        templates: {
          bill: BLANK_TEMPLATE,
          reminder: BLANK_TEMPLATE,
          offer: BLANK_TEMPLATE,
          ...settings.dlt?.templates,
        },
      },
    },
    async onSubmit({smsEnabled, dlt}) {
      await updateSmsSettings({dlt}).unwrap();
      await updateStore({smsEnabled});
      onSaved?.();
    },
  });

  const canUseDlt = isIndianStore(store) || settings.dlt !== null;
  const usage = t('smsSettings.usage', {
    used: formatCount(settings.segmentCountToday),
    limit: formatCount(settings.dailySegmentLimit),
  });
  return {
    ...settingsForm,
    warning: store.smsAvailable ? null : t('smsErrors.SMS_UNAVAILABLE'),
    switches: removeEmpty([
      {name: 'smsEnabled', label: t('smsSettings.enabled'), hint: usage},
      canUseDlt && {
        name: 'usesDlt',
        label: t('smsSettings.usesDlt'),
        hint: t('smsSettings.dltHint'),
      },
    ]),
    usesDlt: settingsForm.form.watch('usesDlt'),
    templates: SMS_KINDS.map(kind => ({
      kind,
      title: t(`smsSettings.templates.${kind}`),
      hint: t(
        kind === 'offer'
          ? 'smsSettings.offerTemplateHint'
          : 'smsSettings.templateHint',
        {
          names: TEMPLATE_VARIABLES[kind].map(name => `{${name}}`).join(', '),
        },
      ),
    })),
  };
}
