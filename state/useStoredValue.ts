import { useCallback, useSyncExternalStore } from 'react';

import type { StoredValue } from '@/core/storage/valueStore';

import { useServices } from './services';
import { useShowToast } from './toast';

type SetValue<Value> = (update: Value | ((value: Value) => Value)) => void;

/** Like useState, but stored on the phone and shared by every reader. */
export function useStoredValue<Value>(definition: StoredValue<Value>): [Value, SetValue<Value>] {
  const { store } = useServices();
  const showToast = useShowToast();
  const value = useSyncExternalStore(store.subscribe, () => store.getValue(definition));

  const setValue = useCallback<SetValue<Value>>(
    (update) => {
      store
        .updateValue(definition, update instanceof Function ? update : () => update)
        .catch(() => showToast('Couldn’t save this change. Free up some storage and try again.'));
    },
    [store, definition, showToast],
  );
  return [value, setValue];
}
