import Constants from 'expo-constants';
import { App } from '../App';
import { createNativeAdapters } from '../src/adapters/native';
import { getDevApiUrl } from './apiUrl';
import { createFakeBluetoothTransport } from './bluetooth/fakeTransport';

const adapters = createNativeAdapters();
if (process.env.EXPO_PUBLIC_METERS !== 'real') {
  adapters.bluetooth = createFakeBluetoothTransport({ pacing: 'realistic' });
}
const apiUrl = getDevApiUrl(Constants.expoConfig?.hostUri ?? 'localhost');

export default function PhoneRoot() {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}
