import Constants from 'expo-constants';
import { App } from '../App';
import { createNativeAdapters } from '../src/adapters/native';
import { getDevApiUrl } from './apiUrl';

const adapters = createNativeAdapters();
const apiUrl = getDevApiUrl(Constants.expoConfig?.hostUri ?? 'localhost');

export default function PhoneRoot() {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}
