import BackgroundService from 'react-native-background-actions';
import type {Background, Notice} from '../src/ports/Background';
import {createSerial} from '../src/services/serial';
import {NOTIFICATION_COLOUR, NOTIFICATION_ICON} from './notificationLook';

/** Android may still refuse a service that it has begun to start, and the library doesn't say. */
export const GIVE_UP_MS = 60_000;

/** Resolves once the service is up. Android kills an app that stops it any sooner. */
async function startService({title, body}: Notice): Promise<void> {
  let onUp: () => void;
  const up = new Promise<void>(resolve => (onUp = resolve));
  const untilStopped = (): Promise<void> => new Promise(() => onUp());
  await BackgroundService.start(untilStopped, {
    taskName: 'check',
    taskTitle: title,
    taskDesc: body,
    taskIcon: {name: NOTIFICATION_ICON, type: 'drawable'},
    color: NOTIFICATION_COLOUR,
    foregroundServiceType: ['dataSync'],
  });
  const timer = setTimeout(() => onUp(), GIVE_UP_MS);
  await up;
  clearTimeout(timer);
}

/** The library has one service, so jobs that overlap share it. */
export function createKeepAlive(): Background['keepAlive'] {
  const inTurn = createSerial();
  let jobs = 0;

  function matchServiceToJobs(notice: Notice): void {
    inTurn(async () => {
      if (jobs > 0 !== BackgroundService.isRunning()) {
        await (jobs > 0 ? startService(notice) : BackgroundService.stop());
      }
    }).catch(() => {
      // Android refuses the service to an app in the background. The job runs while it is let.
    });
  }

  return async (notice, job) => {
    jobs++;
    matchServiceToJobs(notice);
    try {
      await job();
    } finally {
      jobs--;
      matchServiceToJobs(notice);
    }
  };
}
