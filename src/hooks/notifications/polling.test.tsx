import { advanceTime, openTab, setForeground } from '../../../test/actions';
import { buildCancellation } from '../../../test/factories/notifications';
import { renderWithNotifications } from '../../../test/notificationActions';

it('does not poll in the background', async () => {
  const { api } = await renderWithNotifications();

  await setForeground(false);
  await advanceTime(60_000);

  expect(api.getRequests('GET /notifications')).toHaveLength(1);
});

it('refetches the appointments when a notification concerns one', async () => {
  const { api, deliverByPoll } = await renderWithNotifications();
  await openTab('Visits');
  const requestCount = api.getRequests('GET /appointments').length;

  await deliverByPoll(buildCancellation());

  expect(api.getRequests('GET /appointments').length).toBeGreaterThan(requestCount);
});
