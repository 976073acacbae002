import {useSignOutPrompt} from '@counterfoil/client/features/account';
import {signOut} from '@counterfoil/client/features/session';
import {useAppDispatch} from '@counterfoil/client/store';
import {useNavigate} from 'react-router';
import {useConfirm} from '../ui';

export function useConfirmedSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const confirm = useConfirm();
  const prompt = useSignOutPrompt();
  return async () => {
    if (await confirm(prompt)) {
      await dispatch(signOut());
      // The next member may not have access to the current page.
      await navigate('/');
    }
  };
}
