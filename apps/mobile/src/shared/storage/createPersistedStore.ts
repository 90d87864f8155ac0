import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  archiveStoredValue,
  readStoredValue,
  writeStoredValue,
  type StorageFormat,
} from './storedValue';

/**
 * - `unsaved`: the last write failed, so memory is newer than storage.
 * - `unreadable`, `newer_version`: the stored text is preserved, and changes stay in memory.
 */
export type StoreStatus = 'loading' | 'ready' | 'unsaved' | 'unreadable' | 'newer_version';

interface StoreOptions<Value> extends StorageFormat<Value> {
  initialValue: Value;
  /** A cache can be fetched again, so an unreadable one is overwritten. */
  isCache?: boolean;
}

/** The operations that do not depend on the type of the value. */
export interface StoreControls {
  key: string;
  useStatus(): StoreStatus;
  hydrateValue(): Promise<void>;
  /** Resolves to false when the value was not written. */
  saveValue(): Promise<boolean>;
  /** Archives the stored text that could not be read, then saves the value in memory. */
  replaceUnreadableValue(): Promise<void>;
}

export interface PersistedStore<Value> extends StoreControls {
  useStore: UseBoundStore<StoreApi<{ value: Value; status: StoreStatus }>>;
  useValue(): Value;
  getValue(): Value;
  /** Applies the change in memory at once. Resolves to false when it was not written. */
  updateValue(getNextValue: (value: Value) => Value): Promise<boolean>;
}

export function createPersistedStore<Value>(options: StoreOptions<Value>): PersistedStore<Value> {
  const { key, initialValue, isCache = false } = options;
  const useStore = create(() => ({ value: initialValue, status: 'loading' as StoreStatus }));
  const { getState, setState } = useStore;

  async function hydrateValue(): Promise<void> {
    if (getState().status !== 'loading') return;
    const { status, value = initialValue } = await readStoredValue(options);
    // A concurrent call can have finished, and its value changed, during the read.
    if (getState().status === 'loading') setState({ value, status: isCache ? 'ready' : status });
  }

  async function saveValue(): Promise<boolean> {
    const { status, value } = getState();
    if (status !== 'ready' && status !== 'unsaved') return false;
    try {
      await writeStoredValue(options, value);
      setState({ status: 'ready' });
      return true;
    } catch {
      setState({ status: 'unsaved' });
      return false;
    }
  }

  return {
    key,
    useStore,
    useValue: () => useStore((state) => state.value),
    useStatus: () => useStore((state) => state.status),
    getValue: () => getState().value,
    hydrateValue,
    saveValue,
    async updateValue(getNextValue) {
      if (getState().status === 'loading') await hydrateValue();
      setState({ value: getNextValue(getState().value) });
      return saveValue();
    },
    async replaceUnreadableValue() {
      await archiveStoredValue(key);
      setState({ status: 'ready' });
      await saveValue();
    },
  };
}
