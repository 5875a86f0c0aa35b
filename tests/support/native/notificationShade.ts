import type { Notification } from '@notifee/react-native';
import { AppState, DeviceEventEmitter, type TaskProvider } from 'react-native';

import { ringer } from './ownModules';
import { settle } from './settle';

// Names and numbers from Notifee's NotifeeEventSubscriber.java and its EventType.
const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const ACTION_PRESS = 2;
const DELIVERED = 3;

const tasks = new Map<string, TaskProvider>();
const runningTasks = new Set<Promise<void>>();
const channels = new Set<string>();
const notifications = new Map<string, Notification>();
let lastPress: object | null = null;

async function runTask(name: string, data: object) {
  const task = tasks.get(name)()(data);

  runningTasks.add(task);
  await task.finally(() => runningTasks.delete(task));
}

async function sendEvent(type: number, detail: object) {
  if (AppState.currentState === 'active') DeviceEventEmitter.emit(EVENT, { type, detail });
  else await runTask(EVENT, { type, detail });
}

const shown = () => Array.from(notifications.values());
const ringing = () => shown().find(({ android }) => android.fullScreenAction);
const ongoing = () => shown().find(({ android }) => android.asForegroundService);

async function displayNotification(notification: Notification) {
  const { channelId, asForegroundService } = notification.android;

  if (!channels.has(channelId) && !ringer.channels.has(channelId)) {
    throw new Error(`No channel ${channelId}`);
  }
  if (asForegroundService && AppState.currentState !== 'active') {
    throw new Error('A foreground service cannot start from the background');
  }

  if (!asForegroundService) void sendEvent(DELIVERED, { notification });
  else if (!ongoing()) void runTask(SERVICE_TASK, { notification });

  notifications.set(notification.id, notification);
}

/** Android's notifications, behind Notifee. */
export const notificationShade = {
  shown,
  ringing,
  ongoing,

  /** Whether a headless task is keeping JavaScript's timers running. */
  keepsAppAwake: () => runningTasks.size > 0,

  /** With the app in the background, this runs Notifee's background handler to its end. */
  async press(title: string) {
    const buttonOf = ({ android }: Notification) =>
      android.actions.find((action) => action.title === title);
    const notification = shown().find(buttonOf);
    if (!notification) throw new Error(`No notification has a "${title}" button`);

    lastPress = { notification, pressAction: buttonOf(notification).pressAction };
    await sendEvent(ACTION_PRESS, lastPress);
    await settle();
  },

  /** A press that opened the app, and whose event was lost because nothing listened yet. */
  pressBeforeLaunch(id: 'answer' | 'end', callId: string) {
    lastPress = { notification: { id: callId, data: { callId } }, pressAction: { id } };
  },

  runTask,

  registerHeadlessTask(name: string, provider: TaskProvider) {
    tasks.set(name, provider);
  },

  nativeModule: {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    displayNotification,
    isChannelBlocked: async () => false,

    async createChannel({ id }: { id: string }) {
      channels.add(id);
    },
    async cancelAllNotificationsWithIds(ids: string[]) {
      ids.forEach((id) => notifications.delete(id));
    },
    async stopForegroundService() {
      notifications.delete(ongoing()?.id);
    },
    async getInitialNotification() {
      const press = lastPress;
      lastPress = null;

      return press;
    },
  },

  reset() {
    runningTasks.clear();
    channels.clear();
    notifications.clear();
    lastPress = null;

    // The app never stops listening, so an earlier test's app would hear this test's events.
    jest
      .requireActual('@notifee/react-native/dist/NotifeeJSEventEmitter')
      .default.removeAllListeners();
    DeviceEventEmitter.removeAllListeners('onAudioFocusChange');
  },
};
