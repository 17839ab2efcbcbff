import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeNotificationCenter } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

const REMINDER = {
  title: 'Visit reminder',
  body: 'You have a visit coming up.',
  date: new Date('2027-02-03T13:00:00Z'),
  payload: { appointment_id: 'appointment-1' },
};

let center;

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  center = createNativeNotificationCenter();
});

it("creates the server's channels on Android only", () => {
  const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);

  expect(channelIds).toEqual(
    Platform.select({ android: ['appointments', 'alerts', 'sharing'], ios: [] }),
  );
});

it('suppresses the system banner and sound in the foreground', async () => {
  const [handler] = library.setNotificationHandler.mock.lastCall;

  const behavior = await handler.handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports the permission %s for %j', async (expected, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  library.requestPermissionsAsync.mockResolvedValue(response);

  expect(await center.getPermission()).toBe(expected);
  expect(await center.requestPermission()).toBe(expected);
});

describe('push token', () => {
  it('comes from the platform gateway', async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });

    expect(await center.getPushToken()).toEqual({ platform: Platform.OS, token: 'token-1' });
  });

  it('is reported when it rotates', () => {
    const listener = jest.fn();
    center.subscribeToPushToken(listener);
    const [emitToken] = library.addPushTokenListener.mock.lastCall;

    emitToken({ type: Platform.OS, data: 'token-2' });

    expect(listener).toHaveBeenCalledWith({ platform: Platform.OS, token: 'token-2' });
  });
});

describe('taps', () => {
  it('reports and clears the tap that launched the app', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(buildResponse(REMINDER.payload));

    center.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ appointment_id: 'appointment-1' }]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each([
    [{ type: 'invite_accepted', appointment_id: null }, { type: 'invite_accepted' }],
    [null, {}],
  ])('reports the data %j as %j', (data, expected) => {
    const listener = jest.fn();
    center.subscribeToTaps(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(buildResponse(data));

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});

it.each([
  ['subscribeToTaps', 'addNotificationResponseReceivedListener'],
  ['subscribeToDeliveries', 'addNotificationReceivedListener'],
  ['subscribeToPushToken', 'addPushTokenListener'],
])('%s returns a function that removes the listener', (method, libraryFunction) => {
  const subscription = { remove: jest.fn() };
  library[libraryFunction].mockReturnValue(subscription);
  const removeListener = center[method](jest.fn());

  removeListener();

  expect(subscription.remove).toHaveBeenCalled();
});

describe('reminders', () => {
  let scheduledRequests;

  beforeEach(() => {
    scheduledRequests = [{ content: { title: 'Obsolete reminder' } }];
    library.scheduleNotificationAsync.mockImplementation(async (request) =>
      scheduledRequests.push(request),
    );
    library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
      scheduledRequests = [];
    });
  });

  it('replace the earlier schedule', async () => {
    await center.replaceReminders([REMINDER]);

    expect(scheduledRequests).toMatchObject([
      {
        content: { title: 'Visit reminder', data: { appointment_id: 'appointment-1' } },
        trigger: { type: 'date', date: REMINDER.date, channelId: 'appointments' },
      },
    ]);
  });

  it('are cleared with the delivered notifications, even during a write', async () => {
    await Promise.all([center.replaceReminders([REMINDER, REMINDER]), center.clearNotifications()]);

    expect(scheduledRequests).toEqual([]);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('are written after an earlier write failed', async () => {
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(center.replaceReminders([REMINDER])).rejects.toThrow('Scheduling failed');

    await center.replaceReminders([REMINDER]);

    expect(scheduledRequests).toHaveLength(1);
  });
});
