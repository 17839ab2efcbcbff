import { screen } from '@testing-library/react-native';
import { fillField, setOnline } from '../../test/actions';
import { launchApp, renderApp, restartApp } from '../../test/renderApp';
import { signOut } from '../../test/sessionActions';

it('sends the stored token as a bearer token', async () => {
  const { api } = await renderApp();

  expect(api.getRequests('GET /me')[0].headers.Authorization).toBe('Bearer session-token-1');
});

it('opens signed in while offline', async () => {
  const { api, adapters } = await renderApp();
  await setOnline(api, false);

  await restartApp(adapters);

  expect(screen.getByText('Find a doctor')).toBeVisible();
});

it('signs out after a 401', async () => {
  const { api } = await renderApp();
  api.setError('GET /doctors', 401, 'unauthenticated');

  await fillField('Name or specialty', 'heart');

  expect(screen.getByText('Sign in or create an account')).toBeVisible();
});

it('stays signed out after a restart', async () => {
  const { adapters } = await renderApp();
  await signOut();

  await restartApp(adapters);

  expect(screen.getByText('Sign in or create an account')).toBeVisible();
});

it('ends the server session at the next launch after an offline sign-out', async () => {
  const { api, adapters } = await renderApp();
  const deleteSession = jest.fn();
  api.setHandler('DELETE /auth/session', ({ headers }) => deleteSession(headers.Authorization));
  await setOnline(api, false);
  await signOut();
  screen.unmount();
  await setOnline(api, true);

  await launchApp(adapters);

  expect(deleteSession.mock.calls).toEqual([['Bearer session-token-1']]);
});
