import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, getBearerToken } from '../../http/route.js';
import { userSchema } from '../users/schemas.js';
import { getAccount } from '../users/service.js';
import { listNotifications, markNotificationsRead } from './inbox.js';
import { savePushToken } from './push-tokens.js';
import {
  inboxPageSchema,
  markReadInputSchema,
  pushTokenInputSchema,
  unreadCountSchema,
} from './schemas.js';

export const notificationRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/notifications',
      summary: "List the caller's notifications, newest first",
      input: { query: pageQuerySchema },
      output: inboxPageSchema,
      status: 200,
    },
    (context, { query }) => listNotifications(context, query.cursor),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/notifications/read',
      summary: 'Mark some or all notifications as read',
      input: { body: markReadInputSchema },
      output: unreadCountSchema,
      status: 200,
    },
    (context, { body }) => markNotificationsRead(context, body.ids),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/me/push-token',
      summary: "Attach the phone's APNs or FCM token to this session",
      input: { body: pushTokenInputSchema },
      output: userSchema,
      status: 200,
    },
    async (context, { body, request }) => {
      const sessionToken = getBearerToken(request);
      await savePushToken(context, sessionToken, body);
      return getAccount(context, sessionToken);
    },
  ),
];
