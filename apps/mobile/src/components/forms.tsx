import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from './Banner';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';

interface SubmitFooterProps {
  /** The result of useSubmitForm. */
  form: {
    isDirty: boolean;
    isSubmitting: boolean;
    errorMessage: string | null;
    submit(): void;
  };
  /** Defaults to "Save". */
  submitLabel?: string;
}

/** The submit button, below the error of a failed submission. */
export function SubmitFooter({
  form,
  submitLabel,
}: SubmitFooterProps): ReactElement {
  const {t} = useTranslation('common');
  return (
    <>
      <ErrorBanner error={form.errorMessage} />
      <Button
        label={submitLabel ?? t('actions.save')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

interface FormSheetProps extends SubmitFooterProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  form,
  submitLabel,
  ...sheetProps
}: FormSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      isDirty={form.isDirty}
      footer={<SubmitFooter form={form} submitLabel={submitLabel} />}
    />
  );
}
