import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text kept on this device. The first three methods are those that zustand's `persist` takes. */
export interface Storage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  setItems: (items: [key: string, value: string][]) => Promise<void>;
  removeItems: (keys: string[]) => Promise<void>;
  /** Every key that starts with the prefix, with its value. */
  entries: (prefix?: string) => Promise<[string, string][]>;
  clear: (prefix?: string) => Promise<void>;
}

function storageUnder(root: string): Storage {
  const storedKeys = async (prefix: string): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(root + prefix));

  return {
    getItem: (key) => AsyncStorage.getItem(root + key),
    setItem: (key, value) => AsyncStorage.setItem(root + key, value),
    removeItem: (key) => AsyncStorage.removeItem(root + key),
    // The library refuses an empty list on phones.
    setItems: async (items) => {
      if (items.length > 0)
        await AsyncStorage.multiSet(items.map(([key, value]) => [root + key, value]));
    },
    removeItems: async (keys) => {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => root + key));
    },
    entries: async (prefix = '') =>
      (await AsyncStorage.multiGet(await storedKeys(prefix))).flatMap<[string, string]>(
        ([key, value]) => (value === null ? [] : [[key.slice(root.length), value]]),
      ),
    clear: async (prefix = '') => AsyncStorage.multiRemove(await storedKeys(prefix)),
  };
}

export const deviceStorage: Storage = storageUnder('device/');

/** One account's data. It outlives a sign-in, so that queued work waits for the next one. */
export function accountStorage(userId: string): Storage {
  return storageUnder(`account/${userId}/`);
}
