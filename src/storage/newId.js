import { fromByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';

// 72 random bits are ample within one account, and take a third of a UUID's room on the device.
export const newId = () =>
  fromByteArray(getRandomValues(new Uint8Array(9)))
    .replaceAll('+', '-')
    .replaceAll('/', '_');
