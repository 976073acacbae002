import {useInviteForm, useTeam} from '@counterfoil/client/features/settings';
import type {Member} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPersonAddOutline, IoTrashOutline} from 'react-icons/io5';
import {
  Badge,
  Banner,
  Button,
  Card,
  DataTable,
  FormDialog,
  IconButton,
  SelectField,
  TextField,
  TwoLineCell,
  useConfirm,
  useToast,
  type Column,
} from '../../ui';
import {SettingsLayout} from './SettingsLayout';

function InviteDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const {control, submit, errorMessage, roleOptions, roleHint, ...formState} =
    useInviteForm(({email}) => {
      showToast(t('team.invited', {email}));
      onClose();
    });
  return (
    <FormDialog
      title={t('team.invite')}
      submitLabel={t('team.sendInvitation')}
      size="small"
      formState={formState}
      errorMessage={errorMessage}
      onSubmit={submit}
      onClose={onClose}>
      <TextField
        control={control}
        name="email"
        label={t('common:fields.email')}
        hint={t('team.emailHint')}
        type="email"
      />
      <SelectField
        control={control}
        name="role"
        label={t('team.role')}
        hint={roleHint}
        options={roleOptions}
      />
    </FormDialog>
  );
}

export function TeamPage(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const team = useTeam(useConfirm());
  const [isInviting, setIsInviting] = useState(false);

  const columns: Column<Member>[] = [
    {
      id: 'email',
      header: t('common:fields.email'),
      renderCell: ({email, role}) => (
        <TwoLineCell primary={email} secondary={t(`common:roles.${role}`)} />
      ),
    },
    {
      id: 'remove',
      header: <span className="sr-only">{t('common:actions.remove')}</span>,
      width: 104,
      renderCell: member => (
        <div className="flex justify-end">
          {member.id === team.currentMemberId ? (
            <Badge tone="accent">{t('team.you')}</Badge>
          ) : (
            <IconButton
              icon={IoTrashOutline}
              label={t('team.remove', {email: member.email})}
              size="small"
              onClick={() => team.removeMember(member)}
            />
          )}
        </div>
      ),
    },
  ];

  return (
    <SettingsLayout>
      {team.removeErrorMessage && (
        <Banner tone="danger">{team.removeErrorMessage}</Banner>
      )}
      <Card
        title={t('team.title')}
        isPadded={false}
        actions={
          <Button
            variant="primary"
            icon={IoPersonAddOutline}
            onClick={() => setIsInviting(true)}>
            {t('team.invite')}
          </Button>
        }>
        <DataTable
          label={t('team.title')}
          columns={columns}
          rows={team.isLoading ? undefined : team.members}
          getRowKey={({id}) => id}
          error={team.error}
          onRetry={team.refetch}
          empty={null}
        />
      </Card>
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </SettingsLayout>
  );
}
