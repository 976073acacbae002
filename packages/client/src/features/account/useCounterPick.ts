import type {Counter} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useErrorMessage} from '../../services';
import {useAppDispatch, useAppSelector} from '../../store';
import {selectActiveCounters} from '../catalog';
import {claimCounter, selectCounterId, selectIsOwner} from '../session';

export interface CounterPick {
  counters: readonly Counter[];
  currentCounterId: string | null;
  pendingCounterId: string | null;
  canAddCounter: boolean;
  errorMessage: string | null;
  /** Resolves to whether this device now bills on the counter. */
  pickCounter(counterId: string): Promise<boolean>;
}

export function useCounterPick(): CounterPick {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [pendingCounterId, setPendingCounterId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickCounter(counterId: string): Promise<boolean> {
    setPendingCounterId(counterId);
    setErrorMessage(null);
    try {
      await dispatch(claimCounter(counterId));
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return false;
    } finally {
      setPendingCounterId(null);
    }
  }

  return {
    counters: useAppSelector(selectActiveCounters),
    currentCounterId: useAppSelector(selectCounterId),
    canAddCounter: useAppSelector(selectIsOwner),
    pendingCounterId,
    errorMessage,
    pickCounter,
  };
}
