import {useFixForm, type Fix} from '@counterfoil/client/features/gst';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {
  formatNumberRange,
  type GstReturn,
} from '@counterfoil/domain/gstReturns';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoShieldCheckmarkOutline} from 'react-icons/io5';
import {Banner, Card, EmptyState, FormDialog, TextField} from '../../ui';
import {AttentionCard} from '../attention/AttentionCard';
import {useFindingGroups} from './useFindingGroups';

function getFixSubject(fix: Fix): string {
  switch (fix.kind) {
    case 'missingHsn':
      return fix.item.name;
    case 'buyerGstin':
      return fix.customer.name;
    case 'numberGap':
      return formatNumberRange(fix.gap);
  }
}

function FixDialog({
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

export function CheckTab({gstReturn}: {gstReturn: GstReturn}): ReactElement {
  const {t} = useTranslation('gst');
  const isOwner = useAppSelector(selectIsOwner);
  const [fix, setFix] = useState<Fix | null>(null);
  const groups = useFindingGroups(gstReturn, setFix);
  return (
    <>
      {groups.length === 0 ? (
        <Card>
          <EmptyState
            icon={IoShieldCheckmarkOutline}
            tone="success"
            title={t('check.clear')}
            message={t('check.clearHint')}
          />
        </Card>
      ) : (
        !isOwner && <Banner>{t('check.ownerOnly')}</Banner>
      )}
      {groups.map(group => (
        <AttentionCard key={group.id} group={group} />
      ))}
      {fix && <FixDialog fix={fix} onClose={() => setFix(null)} />}
    </>
  );
}
