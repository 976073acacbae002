import {
  useEffect,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OfflineBanner,
  Screen,
  SubmitFooter,
  useDiscardGuard,
  useToast,
} from '../../../components';
import {useAppNavigation} from '../../../navigation';

interface SettingsFormScreenProps {
  title: string;
  form: ComponentProps<typeof SubmitFooter>['form'] & {isSaved: boolean};
  children: ReactNode;
}

/** A form that guards unsaved changes, and closes once it is saved. */
export function SettingsFormScreen({
  title,
  form,
  children,
}: SettingsFormScreenProps): ReactElement {
  const {t} = useTranslation('common');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {isDirty, isSaved} = form;
  useDiscardGuard(isDirty && !isSaved);

  useEffect(() => {
    if (isSaved && navigation.isFocused()) {
      showToast(t('states.saved'));
      navigation.goBack();
    }
  }, [isSaved, navigation, showToast, t]);

  return (
    <Screen title={title} footer={<SubmitFooter form={form} />}>
      <OfflineBanner />
      {children}
    </Screen>
  );
}
