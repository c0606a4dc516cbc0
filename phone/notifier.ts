import notifee, {
  AndroidImportance,
  type Event,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notice} from '../src/ports/Background';
import type {Notifier} from '../src/ports/Notifier';
import {NOTIFICATION_COLOUR, NOTIFICATION_ICON} from './notificationLook';

async function post({title, body}: Notice, sessionId: string): Promise<void> {
  // Creating the channel again renames it, so its name follows the app's language.
  await notifee.createChannel({
    id: 'checks',
    name: title,
    importance: AndroidImportance.LOW,
    vibration: false,
  });
  await notifee.displayNotification({
    id: sessionId,
    title,
    body,
    android: {
      channelId: 'checks',
      smallIcon: NOTIFICATION_ICON,
      color: NOTIFICATION_COLOUR,
      pressAction: {id: 'default'},
    },
    ios: {foregroundPresentationOptions: {sound: false, badge: false}},
  });
}

export function createNotifier(): Notifier {
  const listeners = new Set<(sessionId: string) => void>();
  // The tap that launches the app comes before any screen listens.
  let waiting: string | undefined;

  function report(sessionId: string | undefined): void {
    if (sessionId) {
      waiting = listeners.size === 0 ? sessionId : undefined;
      listeners.forEach(open => open(sessionId));
    }
  }

  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      report(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS sends the launching tap as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(launch => report(launch?.notification.id));
  }

  return {
    post,
    async askPermission() {
      await notifee.requestPermission({
        sound: false,
        badge: false,
        carPlay: false,
      });
    },
    onOpened(open) {
      listeners.add(open);
      report(waiting);
      return () => {
        listeners.delete(open);
      };
    },
  };
}
