import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "../../domain/ports/key-value-store";

async function readAlone(key: string): Promise<[string, string | null]> {
  return [key, await AsyncStorage.getItem(key).catch(() => null)];
}

export const deviceStorage: KeyValueStore = {
  async readAll() {
    const keys = await AsyncStorage.getAllKeys();
    // One unreadable value fails the whole batch.
    return AsyncStorage.multiGet(keys).catch(() => Promise.all(keys.map(readAlone)));
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
