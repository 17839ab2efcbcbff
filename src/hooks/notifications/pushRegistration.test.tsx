import { advanceTime, setOnline } from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import { buildAppointment } from '../../../test/factories/scheduling';
import { renderWithNotifications } from '../../../test/notificationActions';

const FIRST_TOKEN = { platform: 'ios', token: 'token-1' };
const SECOND_TOKEN = { platform: 'ios', token: 'token-2' };

function renderWithPushToken(permission = 'granted') {
  return renderWithNotifications({
    phone: { permission, pushToken: FIRST_TOKEN },
    appointments: [buildAppointment()],
  });
}

function listSentTokens(api) {
  return api.getRequests('PUT /me/push-token').map(({ body }) => body.token);
}

it('registers an unchanged token once', async () => {
  const { api, emitEvent } = await renderWithPushToken();

  await emitEvent('pushToken', { ...FIRST_TOKEN });

  expect(listSentTokens(api)).toEqual(['token-1']);
});

it('registers no token without permission', async () => {
  const { api } = await renderWithPushToken('denied');

  expect(listSentTokens(api)).toEqual([]);
});

it('registers a rotated token', async () => {
  const { api, emitEvent } = await renderWithPushToken();

  await emitEvent('pushToken', SECOND_TOKEN);

  expect(listSentTokens(api)).toEqual(['token-1', 'token-2']);
});

it('repeats a failed registration on reconnection', async () => {
  const { api, emitEvent } = await renderWithPushToken();
  await setOnline(api, false);
  await emitEvent('pushToken', SECOND_TOKEN);

  await setOnline(api, true);

  expect(listSentTokens(api)).toEqual(['token-1', 'token-2', 'token-2']);
});

it('removes the local reminders when a registration enables push', async () => {
  const { api, center, emitEvent } = await renderWithPushToken();
  api.setHandler('GET /me', () => buildPatient({ push_enabled: true }));

  await emitEvent('pushToken', SECOND_TOKEN);
  await advanceTime();

  expect(center.reminders).toEqual([]);
});
