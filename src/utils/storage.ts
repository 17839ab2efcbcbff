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
