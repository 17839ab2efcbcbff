import { EventEmitter } from 'node:events';

/** `promptResult` is the user's answer to the system prompt; `launchPayload` is a cold-start tap. */
export function createTestNotificationCenter({
  permission = 'denied',
  promptResult = 'granted',
  pushToken,
  launchPayload,
} = {}) {
  const emitter = new EventEmitter();

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return () => void emitter.off(eventName, listener);
  }

  const center = {
    permission,
    reminders: [],
    /** Emits `pushToken`, `delivery` or `tap`. */
    emitEvent: (eventName, value?) => void emitter.emit(eventName, value),

    getPermission: async () => center.permission,
    requestPermission: jest.fn(async () => {
      center.permission = promptResult;
      return promptResult;
    }),
    getPushToken: async () => pushToken ?? Promise.reject(new Error('pushToken is not set')),
    subscribeToPushToken: (listener) => addListener('pushToken', listener),
    subscribeToDeliveries: (listener) => addListener('delivery', listener),
    subscribeToTaps(listener) {
      if (launchPayload) {
        listener(launchPayload);
      }
      return addListener('tap', listener);
    },
    async replaceReminders(reminders) {
      center.reminders = reminders;
    },
    clearNotifications: jest.fn(() => center.replaceReminders([])),
  };
  return center;
}
