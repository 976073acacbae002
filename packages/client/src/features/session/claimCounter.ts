import type {CounterSeries} from '@counterfoil/domain/schemas';
import {replicaUpdated, type Installation} from '../../replica';
import {ClientError, createNotWriterError} from '../../services';
import {selectIsWriter, type AppThunk} from '../../store';

/** The server has not seen this device's unsynced numbers, so its answer never lowers a sequence. */
function mergeSeries(
  held: CounterSeries | undefined,
  claimed: CounterSeries,
): CounterSeries {
  if (held?.counterCode !== claimed.counterCode) {
    return claimed;
  }
  return {
    counterCode: claimed.counterCode,
    nextBillSeq: Math.max(held.nextBillSeq, claimed.nextBillSeq),
    nextCreditNoteSeq: Math.max(
      held.nextCreditNoteSeq,
      claimed.nextCreditNoteSeq,
    ),
  };
}

/** Claims this installation's number series on a counter, and saves the counter as the device's. */
export function claimCounter(counterId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {createId, http, persistence}) => {
    if (!selectIsWriter(getState())) {
      throw createNotWriterError();
    }
    const {storeId} = getState().replica;
    const updateInstallation = (
      getChanges: (installation: Installation) => Partial<Installation>,
    ): Promise<void> =>
      persistence.commit(({replica}) => {
        if (replica.storeId !== storeId) {
          throw new ClientError('SIGNED_OUT', 'storeId changed during a claim');
        }
        const {installation} = replica.data;
        return [
          replicaUpdated({
            ...replica.data,
            installation: {...installation, ...getChanges(installation)},
          }),
        ];
      });

    // The id is stored first, so that a retry after a lost response gets the same series.
    await updateInstallation(({id}) => ({
      id: id ?? createId(),
      deviceMarker: getState().session.deviceMarker,
    }));
    const {installation} = getState().replica.data;
    const {data: claimed} = await http.post<CounterSeries>(
      `/counters/${counterId}/claim`,
      {
        installationId: installation.id,
        ...installation.seriesByCounterId[counterId],
      },
    );
    await updateInstallation(({seriesByCounterId}) => ({
      counterId,
      needsRegistration: false,
      seriesByCounterId: {
        ...seriesByCounterId,
        [counterId]: mergeSeries(seriesByCounterId[counterId], claimed),
      },
    }));
  };
}
