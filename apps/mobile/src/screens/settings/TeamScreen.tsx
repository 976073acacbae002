import {useInviteForm, useTeam} from '@counterfoil/client/features/settings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  ErrorBanner,
  FormSheet,
  IconButton,
  List,
  ListCard,
  Screen,
  SelectField,
  TextField,
  useConfirm,
  useToast,
} from '../../components';
import {EMAIL_INPUT_PROPS} from '../../components/fields/TextField';

const ROLE_ICONS = {
  owner: 'key-outline',
  biller: 'receipt-outline',
  accountant: 'book-outline',
} as const;

export function TeamScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const team = useTeam(useConfirm());
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      scroll={false}
      title={t('team.title')}
      toolbar={<ErrorBanner error={team.removeErrorMessage} />}
      footer={
        <Button
          icon="person-add-outline"
          label={t('team.invite')}
          onPress={() => setIsInviting(true)}
        />
      }>
      <List
        data={team.members}
        keyExtractor={member => member.id}
        isLoading={team.isLoading}
        error={team.error}
        onRetry={team.refetch}
        empty={{icon: 'people-outline', title: t('team.summary')}}
        renderItem={({item: member}) => (
          <ListCard
            icon={ROLE_ICONS[member.role]}
            title={t(`common:roles.${member.role}`)}
            subtitle={member.email}
            trailing={
              member.id !== team.currentMemberId && (
                <IconButton
                  variant="plain"
                  icon="person-remove-outline"
                  color="dangerText"
                  label={t('team.remove', {email: member.email})}
                  onPress={() => team.removeMember(member)}
                />
              )
            }>
            {member.id === team.currentMemberId && (
              <Badge label={t('team.you')} />
            )}
          </ListCard>
        )}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

function InviteSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const form = useInviteForm(({email}) => {
    onClose();
    showToast(t('team.invited', {email}));
  });
  return (
    <FormSheet
      title={t('team.invite')}
      form={form}
      submitLabel={t('team.sendInvitation')}
      onClose={onClose}>
      <TextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('common:fields.email')}
        hint={t('team.emailHint')}
      />
      <SelectField
        control={form.control}
        name="role"
        label={t('team.role')}
        hint={form.roleHint}
        options={form.roleOptions}
      />
    </FormSheet>
  );
}
