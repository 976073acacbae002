import {useAppStore, type AppStore} from '@counterfoil/client/store';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Provider} from 'react-redux';

/** Returns a view of store that, while isFocused returns false, calls its listeners only after the next frame. */
export function deferUnfocusedUpdates<
  Store extends Pick<AppStore, 'subscribe'>,
>(store: Store, isFocused: () => boolean): Store {
  return {
    ...store,
    subscribe(listener: () => void) {
      let frame: number | undefined;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const cancelDeferredCall = (): void => {
        if (frame !== undefined) {
          cancelAnimationFrame(frame);
          clearTimeout(timer);
          frame = undefined;
        }
      };
      const callListener = (): void => {
        cancelDeferredCall();
        listener();
      };
      const unsubscribe = store.subscribe(() => {
        if (isFocused()) {
          callListener();
        } else {
          frame ??= requestAnimationFrame(() => {
            timer = setTimeout(callListener, 0);
          });
        }
      });
      return () => {
        cancelDeferredCall();
        unsubscribe();
      };
    },
  };
}

const SetIsLeavingContext = createContext<(isLeaving: boolean) => void>(
  () => {},
);

/** While isLeaving is true, store updates reach this screen as if the next screen already covered it. */
export function useDeferredScreenUpdates(isLeaving: boolean): void {
  const setIsLeaving = useContext(SetIsLeavingContext);
  useLayoutEffect(() => {
    setIsLeaving(isLeaving);
    return () => setIsLeaving(false);
  }, [isLeaving, setIsLeaving]);
}

interface ScreenStoreProviderProps {
  navigation: {isFocused(): boolean};
  children: ReactNode;
}

function createScreenStore(
  store: AppStore,
  navigation: ScreenStoreProviderProps['navigation'],
): {screenStore: AppStore; setIsLeaving: (isLeaving: boolean) => void} {
  let isLeaving = false;
  return {
    screenStore: deferUnfocusedUpdates(
      store,
      () => !isLeaving && navigation.isFocused(),
    ),
    setIsLeaving(value) {
      isLeaving = value;
    },
  };
}

/**
 * Keeps covered screens and other tabs from delaying the focused screen's frame.
 * freezeOnBlur does not apply to the screen directly below, which a back gesture reveals.
 */
export function ScreenStoreProvider({
  navigation,
  children,
}: ScreenStoreProviderProps): ReactElement {
  const store = useAppStore();
  const {screenStore, setIsLeaving} = useMemo(
    () => createScreenStore(store, navigation),
    [store, navigation],
  );
  return (
    <Provider store={screenStore}>
      <SetIsLeavingContext value={setIsLeaving}>{children}</SetIsLeavingContext>
    </Provider>
  );
}
