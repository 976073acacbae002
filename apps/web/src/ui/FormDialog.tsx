import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';
import {Button} from './Button';
import {Dialog, type DialogProps} from './Dialog';
import {DiscardGuard, useConfirmDiscard} from './DiscardGuard';
import {Form} from './Form';

interface FormDialogProps extends Omit<DialogProps, 'footer' | 'role'> {
  formState: {isDirty: boolean; isSubmitting: boolean};
  submitLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The translated reason of a failed save. */
  errorMessage?: string | null;
  onSubmit: () => unknown;
}

/** A dialog with a form, Cancel and Save. It asks before it discards typed text. */
export function FormDialog({
  formState: {isDirty, isSubmitting},
  submitLabel,
  cancelLabel,
  isDestructive = false,
  errorMessage,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps): ReactElement {
  const {t} = useTranslation();
  const formId = useId();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={requestClose}
      footer={
        <>
          {errorMessage && (
            <div className="w-full">
              <Banner tone="danger">{errorMessage}</Banner>
            </div>
          )}
          <Button onClick={requestClose}>
            {cancelLabel ?? t('actions.cancel')}
          </Button>
          <Button
            type="submit"
            form={formId}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isSubmitting}>
            {submitLabel ?? t('actions.save')}
          </Button>
        </>
      }>
      <Form id={formId} onSubmit={onSubmit}>
        {children}
      </Form>
      {isDirty && !isSubmitting && <DiscardGuard />}
    </Dialog>
  );
}
