import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoLogOutOutline} from 'react-icons/io5';
import {Button} from '../ui';
import {useConfirmedSignOut} from './useConfirmedSignOut';

export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const signOut = useConfirmedSignOut();
  return (
    <Button icon={IoLogOutOutline} onClick={signOut}>
      {t('actions.signOut')}
    </Button>
  );
}
