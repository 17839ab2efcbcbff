import { createPage } from './FakeApi';

/** A test delivers a notification by adding it to the start of its `notifications` array. */
export function createNotificationHandlers({ user, notifications = [] }) {
  const listUnread = () => notifications.filter(({ read_at }) => read_at === null);

  return {
    'GET /notifications': () => ({
      ...createPage(notifications),
      unread_count: listUnread().length,
    }),
    'POST /notifications/read': ({ body }) => {
      for (const notification of listUnread()) {
        if (body.ids === undefined || body.ids.includes(notification.id)) {
          notification.read_at = new Date().toISOString();
        }
      }
      return { unread_count: listUnread().length };
    },
    'PUT /me/push-token': () => user,
  };
}
