import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { TOKEN_KEY, USER_KEY } from '../src/store/sessionThunks';
import { writeStoredValue } from '../src/utils/storage';
import { advanceTime } from './actions';
import { createTestAdapters } from './adapters';
import { buildPatient } from './factories/accounts';
import { installFakeApi } from './fakeApi';
import { SESSION_TOKEN } from './fakeApi/accountHandlers';

/** Monday 10:10 AM on the phone. */
const START_TIME = new Date('2027-02-01T15:10:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

/** Starts the app with whatever the phone has stored. */
export async function launchApp(adapters, initialUrl = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  render(<App adapters={adapters} apiUrl="https://api.example.com" />);
  await advanceTime();
}

export function restartApp(adapters) {
  screen.unmount();
  return launchApp(adapters);
}

/**
 * Renders the whole app, signed in as `user` unless that is null.
 * Options other than `user`, `adapters` and `initialUrl` are the fake API's data.
 */
export async function renderApp({
  user = buildPatient(),
  adapters: overrides,
  initialUrl,
  ...data
} = {}) {
  const api = installFakeApi({ user, ...data });
  const adapters = { ...createTestAdapters(), ...overrides };
  if (user !== null) {
    await adapters.secureStorage.setItem(TOKEN_KEY, SESSION_TOKEN);
    await writeStoredValue(USER_KEY, user);
  }
  await launchApp(adapters, initialUrl);
  return { api, adapters };
}
