import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoLogOutOutline} from 'react-icons/io5';
import {Button, IconButton} from '../ui';
import {useConfirmedSignOut} from './useConfirmedSignOut';

export function SignOutButton({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const signOut = useConfirmedSignOut();
  const label = t('actions.signOut');
  return isCompact ? (
    <IconButton
      icon={IoLogOutOutline}
      label={label}
      size="small"
      onClick={signOut}
    />
  ) : (
    <Button icon={IoLogOutOutline} onClick={signOut}>
      {label}
    </Button>
  );
}
