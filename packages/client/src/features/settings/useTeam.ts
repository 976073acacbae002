import {
  inviteMemberSchema,
  type InviteMemberRequest,
  type Member,
  type Role,
} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../services';
import {useAppSelector} from '../../store';
import {useSubmitForm, type SubmitForm} from '../forms';
import type {Confirm} from '../prompts';
import {selectMember} from '../session';
import {settingsApi} from './settingsApi';
import type {SelectOption} from './storeFields';

const INVITED_ROLES: Role[] = ['biller', 'accountant', 'owner'];

export interface Team {
  members: Member[];
  currentMemberId: string | undefined;
  isLoading: boolean;
  error: unknown;
  refetch(): void;
  removeErrorMessage: string | null;
  /** Asks for confirmation first. */
  removeMember(member: Member): Promise<void>;
}

export function useTeam(confirm: Confirm): Team {
  const {t} = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const {data, isLoading, error, refetch} = settingsApi.useGetMembersQuery();
  const [removeMember, removal] = settingsApi.useRemoveMemberMutation();
  return {
    members: data?.rows.filter(member => member.active) ?? [],
    currentMemberId: useAppSelector(selectMember)?.id,
    isLoading,
    error,
    refetch,
    removeErrorMessage: removal.error ? getErrorMessage(removal.error) : null,
    async removeMember({id, email}) {
      const isConfirmed = await confirm({
        title: t('team.removeTitle'),
        message: t('team.removeMessage', {email}),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeMember(id);
      }
    },
  };
}

export interface InviteForm extends SubmitForm<InviteMemberRequest> {
  roleOptions: SelectOption<Role>[];
  roleHint: string;
}

export function useInviteForm(onInvited: (member: Member) => void): InviteForm {
  const {t} = useTranslation(['settings', 'common']);
  const [inviteMember] = settingsApi.useInviteMemberMutation();
  const inviteForm = useSubmitForm<InviteMemberRequest>({
    schema: inviteMemberSchema,
    defaultValues: {email: '', role: 'biller'},
    onSubmit: invitation => inviteMember(invitation).unwrap().then(onInvited),
  });
  return {
    ...inviteForm,
    roleOptions: INVITED_ROLES.map(value => ({
      value,
      label: t(`common:roles.${value}`),
    })),
    roleHint: t(`team.roleHints.${inviteForm.form.watch('role')}`),
  };
}
