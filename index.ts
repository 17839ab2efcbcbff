import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createNativeAdapters } from './src/adapters/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl === undefined) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
