import {useSignOutPrompt} from '@counterfoil/client/features/account';
import {signOut} from '@counterfoil/client/features/session';
import {useErrorMessage} from '@counterfoil/client/services';
import {useAppDispatch} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {Button, IconButton, useConfirm, useToast} from '../../components';

export function SignOutButton({
  isIconOnly,
}: {
  isIconOnly?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const prompt = useSignOutPrompt();

  async function confirmSignOut(): Promise<void> {
    if (await confirm({...prompt, isDestructive: true})) {
      await dispatch(signOut()).catch(error =>
        showToast(getErrorMessage(error), 'danger'),
      );
    }
  }

  const action = {
    icon: 'log-out-outline',
    label: prompt.confirmLabel,
    onPress: confirmSignOut,
  } as const;
  return isIconOnly ? (
    <IconButton {...action} />
  ) : (
    <Button {...action} variant="danger" />
  );
}
