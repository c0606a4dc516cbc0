import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {Background} from '../src/ports/Background';
import type {Watched} from '../src/ports/Device';
import {createSerial} from '../src/services/serial';

/** Info.plist lists it. The library registers only names with its own prefix. */
const IOS_TASK = 'com.transistorsoft.checks';
/** The shortest interval that either system allows. */
const MINUTES = 15;

async function schedule(onWake: (taskId: string) => void): Promise<void> {
  // With Background App Refresh turned off, checks wait until the app is open.
  if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
    return;
  }
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: MINUTES,
      requiresCharging: true,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    onWake,
    taskId => BackgroundFetch.finish(taskId),
  );
  // That wake ignores the charger on iOS and lasts 30 s. A processing task gets minutes.
  if (Platform.OS === 'ios') {
    await BackgroundFetch.scheduleTask({
      taskId: IOS_TASK,
      delay: MINUTES * 60_000,
      periodic: true,
      requiresCharging: true,
    });
  }
}

export function createChargingWake(
  charging: Watched<boolean>,
  startWithoutScreen: () => Promise<unknown>,
): Background['whenCharging'] {
  const inTurn = createSerial();
  let job: (() => Promise<void>) | null = null;
  // Unknown at launch: the system keeps a schedule while the app is closed.
  let scheduled: boolean | undefined;

  async function onWake(taskId: string): Promise<void> {
    try {
      // Starting is what hands a waiting job back in.
      await startWithoutScreen();
      if (charging.get()) {
        await job?.();
      }
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : onWake(taskId),
  );

  return next => {
    job = next;
    return inTurn(async () => {
      const wanted = job !== null;
      if (wanted !== scheduled) {
        await (wanted ? schedule(onWake) : BackgroundFetch.stop());
        scheduled = wanted;
      }
    });
  };
}
