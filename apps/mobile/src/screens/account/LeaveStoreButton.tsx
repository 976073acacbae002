import {useLeaveStore} from '@counterfoil/client/features/account';
import type {ReactElement} from 'react';
import {Button, useConfirm, useToast} from '../../components';

export function LeaveStoreButton(): ReactElement {
  const {label, isLeaving, confirmLeave} = useLeaveStore({
    confirm: useConfirm(),
    showToast: useToast(),
  });
  return (
    <Button
      variant="ghost"
      label={label}
      isLoading={isLeaving}
      onPress={confirmLeave}
    />
  );
}
