import AsyncStorage from '@react-native-async-storage/async-storage';

// What must not be lost: the session, queued notes and drafts. Cached answers have a store of
// their own, so a full cache never blocks these.

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : JSON.parse(text);
}

export const writeStored = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const removeStored = (key: string): Promise<void> => AsyncStorage.removeItem(key);

export async function storedKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
}
