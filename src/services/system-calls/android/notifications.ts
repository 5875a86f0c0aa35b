import { lightPalette } from '@farline/common/theme';
import {
  AndroidCategory,
  AndroidForegroundServiceType as ServiceType,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';

import type { IncomingSystemCall, OngoingSystemCall } from '../systemCalls';

export const RING_CHANNEL = 'incoming-calls';
export const ONGOING_CHANNEL = 'ongoing-calls';

const OPEN_APP = { id: 'open', launchActivity: 'default' };

const ANY_CALL: NotificationAndroid = {
  category: AndroidCategory.CALL,
  visibility: AndroidVisibility.PUBLIC,
  smallIcon: 'ic_notification',
  color: lightPalette.accent,
  ongoing: true,
  autoCancel: false,
  pressAction: OPEN_APP,
};

/** Notifee reads titles and bodies as HTML, and callers choose their own names. */
const asPlainText = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

export function incomingNotification(call: IncomingSystemCall): Notification {
  return {
    id: call.callId,
    title: asPlainText(call.caller),
    body: asPlainText(call.texts.body),
    data: { callId: call.callId },
    android: {
      ...ANY_CALL,
      channelId: RING_CHANNEL,
      fullScreenAction: OPEN_APP,
      loopSound: true,
      timeoutAfter: call.ringForMs,
      actions: [
        { title: call.texts.decline, pressAction: { id: 'end' } },
        { title: call.texts.answer, pressAction: { ...OPEN_APP, id: 'answer' } },
      ],

      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'content://settings/system/ringtone',
    },
  };
}

export function ongoingNotification(call: OngoingSystemCall): Notification {
  return {
    // Notifee has one service, which ignores every id but the one that started it.
    id: 'ongoing-call',
    title: asPlainText(call.title),
    body: asPlainText(call.texts.body),
    data: { callId: call.callId },
    android: {
      ...ANY_CALL,
      channelId: ONGOING_CHANNEL,
      onlyAlertOnce: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        ServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
        ...(call.microphone ? [ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE] : []),
        ...(call.camera ? [ServiceType.FOREGROUND_SERVICE_TYPE_CAMERA] : []),
      ],
      actions: [{ title: call.texts.hangUp, pressAction: { id: 'end' } }],
    },
  };
}
