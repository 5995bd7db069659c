// A phone can talk to any server, so the address is a setting on the sign-in screen.
import Constants from 'expo-constants';
import { deviceValue } from '#src/storage/deviceStore.js';

const saved = deviceValue('server');
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];

export const CAN_CHOOSE_SERVER = true;

export const readServerAddress = async () =>
  (await saved.read()) ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  (developmentHost ? `http://${developmentHost}:8080` : '');

export const rememberServerAddress = (address) => saved.write(address);
