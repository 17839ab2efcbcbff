import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the key of a value that belongs to one user of this phone. */
export function getUserKey(userId: string, name: string): string {
  return `users/${userId}/${name}`;
}

export async function readStoredValue<Value>(key: string): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? undefined : (JSON.parse(json) as Value);
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function listStoredKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Omits each value that is not valid JSON or that has another `version`. */
export async function readVersionedValues<Value>(
  keys: string[],
  version: number,
): Promise<Value[]> {
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs.flatMap(([, json]) => {
    try {
      const stored = JSON.parse(json ?? '') as { version: number; value: Value };
      return stored.version === version ? [stored.value] : [];
    } catch {
      return [];
    }
  });
}

export async function writeVersionedValues(
  pairs: [key: string, value: unknown][],
  version: number,
): Promise<void> {
  // The batch methods of AsyncStorage throw for an empty array.
  if (pairs.length > 0) {
    await AsyncStorage.multiSet(
      pairs.map(([key, value]) => [key, JSON.stringify({ version, value })]),
    );
  }
}

export async function removeStoredValues(keys: string[]): Promise<void> {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}
