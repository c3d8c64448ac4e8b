// expo-notifications and the phone behind it, written from the library's Swift and Kotlin sources.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const listeners = { received: new Set(), response: new Set() };
const listenTo = (event) => (listener) => {
  listeners[event].add(listener);
  return { remove: () => listeners[event].delete(listener) };
};
let handler = null;

/** The phone's side: its settings, and the notifications in its tray. */
export const system = {
  reset: () =>
    Object.assign(system, {
      permission: 'undetermined',
      answer: 'granted',
      token: null,
      channels: {},
      tray: [],
      lastResponse: null,
      isAppInFront: false,
    }),

  /** Takes a push in the relay's form. */
  async deliver(push) {
    if (push.tokens[0] !== system.token || push.platform !== (isAndroid ? 2 : 1)) return;
    const content = { title: push.title, data: isAndroid ? push.data : push.data.body };
    const notification = { request: { content } };
    const channel = system.channels[push.android?.notification.channel_id];
    if (isAndroid && !channel) throw new Error('The push names a channel that the app lacks.');
    let isAudible = isAndroid
      ? channel.importance >= AndroidImportance.DEFAULT && channel.sound !== null
      : 'sound' in push;
    if (system.isAppInFront) {
      listeners.received.forEach((listener) => listener(notification));
      const behavior = await handler?.handleNotification(notification);
      if (!behavior?.shouldShowList) return;
      isAudible &&= behavior.shouldPlaySound;
    }
    system.tray.push({ body: push.message, isAudible, notification });
  },

  tap({ notification }) {
    system.lastResponse = { notification };
    listeners.response.forEach((listener) => listener(system.lastResponse));
  },
};

export const AndroidImportance = { MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };

export const setNotificationHandler = (given) => (handler = given);
export const addNotificationReceivedListener = listenTo('received');
export const addNotificationResponseReceivedListener = listenTo('response');
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);
export const dismissAllNotificationsAsync = async () => (system.tray = []);
export const unregisterForNotificationsAsync = async () => (system.token = null);
export const getPermissionsAsync = async () => ({ granted: system.permission === 'granted' });

export async function setNotificationChannelAsync(id, channel) {
  if (isAndroid) system.channels[id] ??= channel;
}

export function requestPermissionsAsync() {
  const canAsk = !isAndroid || Object.keys(system.channels).length > 0;
  if (canAsk && system.permission === 'undetermined') system.permission = system.answer;
  return getPermissionsAsync();
}

export async function getDevicePushTokenAsync() {
  system.token ??= randomUUID();
  return { type: Platform.OS, data: system.token };
}
