import {
  counterSeriesSchema,
  type CounterSeries,
} from '@counterfoil/domain/schemas';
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

/** Claims this installation's number series on a counter, and stores it in one write with changes. */
export function claimSeries(
  counterId: string,
  changes: Partial<Installation> = {},
): AppThunk<Promise<void>> {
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
    const response = await http.post(`/counters/${counterId}/claim`, {
      installationId: installation.id,
      ...installation.seriesByCounterId[counterId],
    });
    const claimed = counterSeriesSchema.parse(response.data);
    await updateInstallation(({seriesByCounterId, unregisteredCounterIds}) => ({
      ...changes,
      unregisteredCounterIds: unregisteredCounterIds.filter(
        id => id !== counterId,
      ),
      seriesByCounterId: {
        ...seriesByCounterId,
        [counterId]: mergeSeries(seriesByCounterId[counterId], claimed),
      },
    }));
  };
}

/** Claims a series on the counter, and saves the counter as the device's. */
export function claimCounter(counterId: string): AppThunk<Promise<void>> {
  return claimSeries(counterId, {counterId});
}
