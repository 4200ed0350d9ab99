import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createPreviewPush } from '@league/preview/preview-push';

/** The preview's Push, plus the functions with which a test plays the operating system. */
export function createFakePush(switches) {
  const events = new EventEmitter();
  const launchTaps = [];
  function subscribeToEvent(eventName, listener) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }
  return {
    ...createPreviewPush(switches, randomUUID()),
    subscribeToTokens: (listener) => subscribeToEvent('token', listener),
    subscribeToPushes: (listener) => subscribeToEvent('push', listener),
    subscribeToTaps(listener) {
      for (const data of launchTaps.splice(0)) listener(data);
      return subscribeToEvent('tap', listener);
    },
    clearNotifications: async () => void launchTaps.splice(0),
    rotateToken: (token) => void events.emit('token', { platform: 'android', token }),
    receivePush: () => void events.emit('push'),
    tapPush(data) {
      const isAppRunning = events.emit('tap', data);
      if (!isAppRunning) launchTaps.push(data);
    },
  };
}
