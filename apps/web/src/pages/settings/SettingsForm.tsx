import type {SubmitForm} from '@counterfoil/client/features/forms';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Banner, Button, DiscardGuard, Form, useToast} from '../../ui';
import {SettingsLayout} from './SettingsLayout';

interface SettingsFormProps {
  form: Omit<SubmitForm<object>, 'form' | 'control'>;
  children: ReactNode;
}

export function useSavedToast(): () => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return () => showToast(t('states.saved'));
}

export function SettingsForm({
  form: {submit, isDirty, isSubmitting, errorMessage},
  children,
}: SettingsFormProps): ReactElement {
  const {t} = useTranslation(['common', 'web']);
  return (
    <SettingsLayout>
      <Form onSubmit={submit}>
        {children}
        <div className="sticky bottom-0 -my-3 flex flex-col gap-3 bg-background py-3">
          {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
          <div className="flex items-center justify-end gap-3">
            {isDirty && (
              <Badge tone="warning">{t('web:settings.unsaved')}</Badge>
            )}
            <Button
              type="submit"
              variant="primary"
              isLoading={isSubmitting}
              className="min-w-32 max-sm:grow">
              {t('actions.save')}
            </Button>
          </div>
        </div>
      </Form>
      {isDirty && <DiscardGuard />}
    </SettingsLayout>
  );
}
