import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, setOnline } from '../../test/actions';
import { bookSlot } from '../../test/bookingActions';
import { buildPatient } from '../../test/factories/accounts';
import { buildReading } from '../../test/factories/readings';
import { buildAppointment, buildSearchResult, buildSlot } from '../../test/factories/scheduling';
import { delayResponse } from '../../test/fakeApi/FakeApi';
import { renderHealth } from '../../test/readingActions';
import { launchApp, renderApp, restartApp } from '../../test/renderApp';
import { signIn, signOut } from '../../test/sessionActions';

function signInAsOtherUser(api) {
  const user = buildPatient({ id: 'patient-2' });
  api.setHandler('POST /auth/verify', () => ({ token: 'session-token-2', user }));
  return signIn('george@example.com');
}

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

it('ends the server session at the next sign-in after an offline sign-out', async () => {
  const { api } = await renderApp();
  const deleteSession = jest.fn();
  api.setHandler('DELETE /auth/session', ({ headers }) => deleteSession(headers.Authorization));
  await setOnline(api, false);
  await signOut();

  await setOnline(api, true);
  await signInAsOtherUser(api);

  expect(deleteSession.mock.calls).toEqual([['Bearer session-token-1']]);
});

it('closes a dialog that shows a reading after a 401', async () => {
  const { api } = await renderHealth({ readings: [buildReading()] });
  await pressButton(/^Glucose, 110/);
  await pressButton('Delete reading');
  api.setError('GET /notifications', 401, 'unauthenticated');

  await advanceTime(15_000);
  await advanceTime();

  expect(screen.queryByText(/110 mg\/dL/)).toBeNull();
  expect(screen.getByText('Sign in or create an account')).toBeVisible();
});

it('does not show the next user a booking that completed after sign-out', async () => {
  const { api } = await renderApp({ doctors: [buildSearchResult()], slots: [buildSlot()] });
  api.setHandler('POST /appointments', () => delayResponse(5000, buildAppointment()));
  await bookSlot();
  await pressButton('Back');
  await signOut();
  await advanceTime(5000);

  await signInAsOtherUser(api);

  expect(screen.queryByText('Visit booked')).toBeNull();
});
