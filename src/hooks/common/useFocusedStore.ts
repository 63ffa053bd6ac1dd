import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand';

/**
 * Like zustand's `useStore`, but a hidden screen does not re-render; it rereads
 * the store when it regains focus. Use it for any state that a tap changes.
 */
export function useFocusedStore<State, Slice>(
  store: StoreApi<State>,
  selectSlice: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selectSlice(store.getState()));
}
