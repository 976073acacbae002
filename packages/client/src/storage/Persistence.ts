import type {UnknownAction} from '@reduxjs/toolkit';
import {coalesceCalls, createMutex} from '../concurrency';
import type {KeyValueStorage} from '../platform';
import {api} from '../services/api';
import {ClientError, createNotWriterError} from '../services/errors';
import {
  bootStatusChanged,
  writeErrorChanged,
  writerChanged,
} from '../store/bootSlice';
import {rootReducer} from '../store/rootReducer';
import type {RootState} from '../store/types';
import {
  createDeviceLoadActions,
  createStoreLoadActions,
  selectDeviceFields,
  selectStoreFields,
  type DeviceFields,
  type StoreFields,
} from './documents';
import {openDocument, type DocumentWriter} from './openDocument';
import {DEVICE_FORMAT, STORE_FORMAT} from './storageFormat';

type Actions = readonly UnknownAction[];

interface StateContainer {
  getState(): RootState;
  dispatch(action: UnknownAction): unknown;
}

/** Keeps the state and its two documents, the device's and the current store's, in step under one lock. */
export class Persistence {
  private readonly runExclusively = createMutex();
  private writeDeviceFields: DocumentWriter<DeviceFields> | null = null;
  private writeStoreFields: DocumentWriter<StoreFields> | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly store: StateContainer,
  ) {}

  /** Replaces the state with what storage holds. If a read fails, nothing is written until a later load succeeds. */
  load(isWriter: boolean): Promise<void> {
    return this.runExclusively(async () => {
      const wasOpen = this.writeDeviceFields !== null;
      const wasWriter = this.store.getState().boot.isWriter;
      this.writeDeviceFields = null;
      const {storedFields, writeFields} = await openDocument<DeviceFields>(
        this.storage,
        'device',
        DEVICE_FORMAT,
      );
      const actions = [
        ...createDeviceLoadActions(this.store.getState(), storedFields),
        writerChanged(isWriter),
      ];
      if (wasOpen && wasWriter === isWriter && !this.changesStore(actions)) {
        this.dispatchActions(actions);
      } else {
        await this.loadStore(actions);
      }
      this.writeDeviceFields = writeFields;
    });
  }

  /** Writes the state that the actions lead to, and dispatches them only if that succeeds. */
  commit(createActions: (state: RootState) => Actions): Promise<void> {
    return this.runExclusively(async () => {
      const state = this.store.getState();
      const actions = createActions(state);
      if (actions.length === 0) {
        return;
      }
      const nextState = actions.reduce(rootReducer, state);
      if (
        !state.boot.isWriter &&
        nextState.slices.store !== state.slices.store
      ) {
        throw createNotWriterError();
      }
      try {
        await this.writeState(nextState);
      } catch (error) {
        void this.saveState();
        throw error;
      }
      this.dispatchActions(actions);
    });
  }

  /** Applies a session action together with the stored data of the store that it leads to. */
  changeSession(action: UnknownAction): Promise<void> {
    return this.runExclusively(async () => {
      if (this.changesStore([action])) {
        await this.tryWriteState();
        await this.loadStore([action]).catch(() => {
          this.writeStoreFields = null;
          this.dispatchActions([bootStatusChanged('storageError'), action]);
        });
      } else {
        this.store.dispatch(action);
      }
      await this.tryWriteState();
    });
  }

  /** Writes changes that were dispatched without commit, such as the cart's. A failure sets hasWriteError. */
  readonly saveState = coalesceCalls(() =>
    this.runExclusively(() => this.tryWriteState()),
  );

  /** Saves the state, then refuses writes until the next load. */
  close(): Promise<void> {
    return this.runExclusively(async () => {
      await this.tryWriteState();
      this.writeDeviceFields = null;
    });
  }

  private changesStore(actions: Actions): boolean {
    const {session, replica} = actions.reduce(
      rootReducer,
      this.store.getState(),
    );
    return (session.member?.storeId ?? null) !== replica.storeId;
  }

  private async loadStore(actions: Actions): Promise<void> {
    const state = actions.reduce(rootReducer, this.store.getState());
    const {member} = state.session;
    const opened =
      member &&
      (await openDocument<StoreFields>(
        this.storage,
        `store-${member.storeId}`,
        STORE_FORMAT,
      ));
    this.writeStoreFields =
      opened && state.boot.isWriter ? opened.writeFields : null;
    this.dispatchActions([
      ...actions,
      ...createStoreLoadActions(state, opened?.storedFields ?? {}),
      ...(this.changesStore(actions) ? [api.util.resetApiState()] : []),
    ]);
  }

  private async writeState(state: RootState): Promise<void> {
    if (!this.writeDeviceFields) {
      throw new ClientError('STORAGE_WRITE', 'Stored state is not loaded');
    }
    await this.writeDeviceFields(selectDeviceFields(state));
    await this.writeStoreFields?.(selectStoreFields(state));
  }

  private async tryWriteState(): Promise<void> {
    if (!this.writeDeviceFields) {
      return;
    }
    const hasWriteError = await this.writeState(this.store.getState()).then(
      () => false,
      () => true,
    );
    if (hasWriteError !== this.store.getState().boot.hasWriteError) {
      this.store.dispatch(writeErrorChanged(hasWriteError));
    }
  }

  private dispatchActions(actions: Actions): void {
    actions.forEach(action => this.store.dispatch(action));
  }
}
