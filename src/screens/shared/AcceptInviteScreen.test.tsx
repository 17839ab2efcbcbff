import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { fillField, openTab, pressButton } from '../../../test/actions';
import { buildSharedPatient } from '../../../test/factories/sharing';
import { renderWithNotifications } from '../../../test/notificationActions';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const ACCEPT_ROUTE = 'POST /invites/accept';

async function renderAcceptance(options = {}) {
  const app = await renderWithNotifications(options);
  await openTab('Account');
  await pressButton('Enter an invite code');
  return app;
}

it('accepts a typed code and opens the readings', async () => {
  const { api } = await renderAcceptance({ sharedPatients: [buildSharedPatient()] });

  await fillField('Invite code', 'k7m 4qx');
  await pressButton('View readings');

  expect(api.getRequests(ACCEPT_ROUTE)).toMatchObject([{ body: { code: 'K7M4QX' } }]);
  expect(screen.getByRole('heading', { name: 'George Tanaka' })).toBeVisible();
});

it('offers notification permission to a new relative', async () => {
  await renderAcceptance({ phone: { permission: 'undetermined' } });

  await fillField('Invite code', 'K7M4QX');

  expect(screen.getByText('Know when they need you')).toBeVisible();
});

it.each([
  ['Please use this code: K7M4QX. Love, Dad', 'You now follow George Tanaka', 1],
  ['Please call me later', 'We found no 6-character code in that text.', 0],
  ['', 'We found no 6-character code in that text.', 0],
])('answers the pasted text %j with %j', async (text, expectedText, requestCount) => {
  getStringAsync.mockResolvedValue(text);
  const { api } = await renderAcceptance();

  await pressButton('Paste');

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(requestCount);
});

it('explains a refusal and clears the input', async () => {
  const { api } = await renderAcceptance();
  api.setError(ACCEPT_ROUTE, 422, 'invite_expired');

  await fillField('Invite code', 'K7M4QX');

  expect(screen.getByText('That code has expired. Ask for a new one.')).toBeVisible();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('');
});

it('keeps the code for a retry while offline', async () => {
  const { api } = await renderAcceptance();
  api.failure = 'offline';
  await fillField('Invite code', 'K7M4QX');
  api.failure = undefined;

  await pressButton('Try again');

  expect(screen.getByText('You now follow George Tanaka')).toBeVisible();
});
