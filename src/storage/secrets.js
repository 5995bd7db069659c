import * as SecureStore from 'expo-secure-store';

export const readSecret = (key) => SecureStore.getItemAsync(key);

export const writeSecret = (key, text) =>
  text === null ? SecureStore.deleteItemAsync(key) : SecureStore.setItemAsync(key, text);
