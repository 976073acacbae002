import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientError, sendRequest, useErrorMessage} from '../../services';
import {selectIsWriter, useAppDispatch, type AppThunk} from '../../store';
import {syncNow} from '../../sync';
import {selectUnsyncedCount} from '../outbox';
import {endSession} from '../session/signOut';

interface LeaveStoreFeedback {
  confirm(question: {
    title: string;
    message: string;
    confirmLabel: string;
    isDestructive: boolean;
  }): Promise<boolean>;
  showToast(message: string, tone: 'danger'): void;
}

interface LeaveStore {
  label: string;
  isLeaving: boolean;
  /** Resolves to whether the member left. It never rejects. */
  confirmLeave(): Promise<boolean>;
}

/** Uploads the queue first, because the server accepts no push from a former member. */
function leaveStore(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsWriter(getState())) {
      throw new ClientError('NOT_WRITER', 'another tab holds the queue');
    }
    await dispatch(syncNow());
    const unsyncedCount = selectUnsyncedCount(getState());
    if (unsyncedCount > 0) {
      throw new ClientError(
        'UNSYNCED_ROWS',
        `unsyncedCount must be 0; received ${unsyncedCount}`,
      );
    }
    await dispatch(sendRequest({url: '/membership', method: 'DELETE'}));
    await dispatch(endSession('removed'));
  };
}

export function useLeaveStore({
  confirm,
  showToast,
}: LeaveStoreFeedback): LeaveStore {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmLeave(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    setIsLeaving(true);
    try {
      await dispatch(leaveStore());
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
      setIsLeaving(false);
      return false;
    }
  }

  return {label: t('leave.action'), isLeaving, confirmLeave};
}
