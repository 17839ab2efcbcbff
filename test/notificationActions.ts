import { act } from '@testing-library/react-native';
import { advanceTime } from './actions';
import { createTestNotificationCenter } from './adapters/notifications';
import { renderApp } from './renderApp';

/** Like `renderApp`. `phone` holds the options of the notification adapter. */
export async function renderWithNotifications({ phone, notifications = [], ...options } = {}) {
  const center = createTestNotificationCenter(phone);
  const app = await renderApp({ ...options, notifications, adapters: { notifications: center } });

  return {
    ...app,
    center,
    notifications,

    /** Adds `items` to the server's inbox and waits for the next poll. */
    async deliverByPoll(...items) {
      notifications.unshift(...items);
      await advanceTime(15_000);
      await advanceTime();
    },

    async emitEvent(eventName, value?) {
      act(() => center.emitEvent(eventName, value));
      await advanceTime();
    },
  };
}
