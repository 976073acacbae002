import type {AppThunk} from '../../store';
import {deviceMarked} from './sessionSlice';

/**
 * Detects a first launch, where the keychain may hold an earlier install's token,
 * and state restored from another phone. Both start signed out and without a series.
 */
export function verifyDevice(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {createId, persistence, secretStore}) => {
    if (!secretStore) {
      return;
    }
    const deviceMarker = await secretStore.get('deviceMarker');
    if (deviceMarker && deviceMarker === getState().session.deviceMarker) {
      return;
    }
    const newMarker = createId();
    await secretStore.remove('refreshToken');
    await secretStore.set('deviceMarker', newMarker);
    await persistence.changeSession(deviceMarked(newMarker));
  };
}
