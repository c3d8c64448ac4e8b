// PushChannel: register() gives the device's native token or null, and unregister() ends its pushes.
// onReceive and onOpen take a handler of the push's data ({ teamId, taskId? }) and give the function
// that removes it.
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner without this. The digest stays quiet by its channel and its payload.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const dataOf = (notification) => notification.request.content.data ?? {};

// Android asks for permission only once a channel exists. On iOS these calls do nothing.
async function createChannels() {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync('tasks', {
    name: 'Tasks and reminders',
    importance: HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync('digest', {
    name: 'Morning digest',
    importance: LOW,
    sound: null,
  });
}

export const pushChannel = {
  async register({ mayAsk = true } = {}) {
    // Expo Go has no token on Android, and on iOS only its own, which the relay cannot send to.
    if (isRunningInExpoGo()) return null;
    await createChannels();
    const { granted } = await (mayAsk
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },

  unregister: () =>
    Promise.all([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]),

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handler(dataOf(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    const open = (response) => {
      Notifications.clearLastNotificationResponse();
      handler(dataOf(response.notification));
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
