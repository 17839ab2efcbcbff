import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns every stored value whose key includes `keyPart`. */
export async function listStoredTexts(keyPart = '') {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(keyPart));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
}

export function failNextStorageCall(methodName) {
  AsyncStorage[methodName].mockRejectedValueOnce(new Error('database or disk is full'));
}
