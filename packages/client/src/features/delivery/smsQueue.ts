import type {Bill, SmsState} from '@counterfoil/domain/schemas';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sendRequest, toApiError, type ApiError} from '../../services';
import {
  registerSlice,
  selectIsWriter,
  type AppThunk,
  type RootState,
} from '../../store';
import {syncNow} from '../../sync';
import {selectIsRecordUnsynced} from '../outbox';

interface QueuedSms {
  billId: string;
  customerId: Bill['customerId'];
  /** Makes the server send a bill again, once. */
  resendId?: string;
}

export interface SmsProgress {
  smsState: SmsState | 'sending';
  error?: ApiError;
}

type ProgressAction = PayloadAction<SmsProgress & {billId: string}>;

const smsProgressSlice = createSlice({
  name: 'smsProgress',
  initialState: {} as Record<string, SmsProgress>,
  reducers: {
    smsProgressed(state, {payload: {billId, ...progress}}: ProgressAction) {
      state[billId] = progress;
    },
  },
});
const {smsProgressed} = smsProgressSlice.actions;
const selectProgressByBillId = registerSlice(smsProgressSlice, 'memory');

const smsQueueSlice = createSlice({
  name: 'smsQueue',
  initialState: {} as Record<string, QueuedSms>,
  reducers: {
    smsQueued(state, {payload}: PayloadAction<QueuedSms>) {
      state[payload.billId] ??= payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(smsProgressed, (state, {payload}) => {
      if (payload.smsState === 'sent' || payload.smsState === 'failed') {
        delete state[payload.billId];
      }
    }),
});
const selectSmsQueue = registerSlice(smsQueueSlice, 'store');

const QUEUED: SmsProgress = {smsState: 'queued'};

/** Returns what this device knows beyond the bill's own smsState. */
export function selectSmsProgress(
  state: RootState,
  billId: string,
): SmsProgress | undefined {
  const progress = selectProgressByBillId(state)[billId];
  const isQueued = billId in selectSmsQueue(state);
  return isQueued && progress?.smsState !== 'sending' ? QUEUED : progress;
}

/** The server needs the bill, and the customer's latest phone number. */
function isAwaitingSync(state: RootState, sms: QueuedSms): boolean {
  return [sms.billId, sms.customerId].some(
    id => id && selectIsRecordUnsynced(state, id),
  );
}

/** An unreachable server or an expired session leaves the message queued. */
function isTemporary({status}: ApiError): boolean {
  return status === null || status === 401 || status > 502;
}

function sendIfReady(billId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sms = selectSmsQueue(getState())[billId];
    const isIdle = selectSmsProgress(getState(), billId) === QUEUED;
    if (!sms || !isIdle || isAwaitingSync(getState(), sms)) {
      return;
    }
    dispatch(smsProgressed({billId, smsState: 'sending'}));
    try {
      const {smsState} = await dispatch(
        sendRequest<{smsState: SmsState}>({
          url: `/bills/${billId}/sms`,
          method: 'POST',
          params: {resendId: sms.resendId},
          data: {},
        }),
      );
      dispatch(smsProgressed({billId, smsState}));
    } catch (cause) {
      const error = toApiError(cause);
      // A second browser tab stores no queue, so it must not promise to send later.
      const canQueue = isTemporary(error) && selectIsWriter(getState());
      const smsState = canQueue ? 'queued' : 'failed';
      dispatch(smsProgressed({billId, smsState, error}));
    }
  };
}

/** Queues a bill's SMS and sends it if it can. It never rejects. */
export function requestBillSms(
  bill: Pick<Bill, 'id' | 'customerId'>,
  {isResend = false} = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {createId}) => {
    const sms = {
      billId: bill.id,
      customerId: bill.customerId,
      resendId: isResend ? createId() : undefined,
    };
    dispatch(smsQueueSlice.actions.smsQueued(sms));
    if (isAwaitingSync(getState(), sms)) {
      await dispatch(syncNow());
    }
    await dispatch(sendIfReady(bill.id));
  };
}

/** Sends in parallel, because the next sync waits for this and a gateway can be slow. */
export function sendQueuedSms(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const billIds = Object.keys(selectSmsQueue(getState()));
    await Promise.all(billIds.map(billId => dispatch(sendIfReady(billId))));
  };
}
