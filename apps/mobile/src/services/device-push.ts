import { SUMMARY_CHANNEL_ID } from '@weather/core';
import { applicationName, getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Push, PushPermission } from './push';

const isIos = Platform.OS === 'ios';
const platform = isIos ? 'ios' : 'android';

/** Android shows no prompt until a channel exists. Making it again keeps what the user has set for it. */
const ensureChannel = async () =>
  isIos
    ? null
    : Notifications.setNotificationChannelAsync(SUMMARY_CHANNEL_ID, {
        name: applicationName ?? SUMMARY_CHANNEL_ID,
        importance: Notifications.AndroidImportance.DEFAULT,
      });

async function permissionFrom(
  ask: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<PushPermission> {
  const channel = await ensureChannel();
  const { granted, canAskAgain } = await ask();
  if (granted) return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

// Without a handler, a push that comes while the app is in front is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const devicePush: Push = {
  platform,
  permission: () => permissionFrom(Notifications.getPermissionsAsync),
  requestPermission: () => permissionFrom(Notifications.requestPermissionsAsync),
  async target() {
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return {
      platform,
      token,
      sandbox: isIos && (await getIosPushNotificationServiceEnvironmentAsync()) === 'development',
    };
  },
  watchToken(onChange) {
    let last: string | undefined;
    // Reading the token fires this too, so passing on every event would never end.
    const subscription = Notifications.addPushTokenListener(({ data: token }) => {
      if (token !== last) onChange();
      last = token;
    });
    return () => subscription.remove();
  },
  watchTaps(onTap) {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  openSettings: () => void Linking.openSettings(),
};
