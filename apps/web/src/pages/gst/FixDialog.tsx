import {useFixForm, type Fix} from '@counterfoil/client/features/gst';
import {formatNumberRange} from '@counterfoil/domain/gstReturns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormDialog, TextField} from '../../ui';

function getFixSubject(fix: Fix): string {
  switch (fix.kind) {
    case 'missingHsn':
    case 'wrongHsn':
      return fix.item.name;
    case 'buyerGstin':
      return fix.customer.name;
    case 'numberGap':
      return formatNumberRange(fix.gap);
  }
}

export function FixDialog({
  fix,
  onClose,
}: {
  fix: Fix;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('gst');
  const {form, errorMessage, submit} = useFixForm(fix, onClose);
  const title = t(`findings.${fix.kind}.fix`);
  const isDestructive = fix.kind === 'numberGap';
  return (
    <FormDialog
      size="small"
      title={title}
      description={getFixSubject(fix)}
      isDestructive={isDestructive}
      submitLabel={isDestructive ? title : undefined}
      formState={form.formState}
      errorMessage={errorMessage}
      onSubmit={submit}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="value"
        label={t(`findings.${fix.kind}.field`)}
        hint={t(`findings.${fix.kind}.fieldHint`)}
      />
    </FormDialog>
  );
}
