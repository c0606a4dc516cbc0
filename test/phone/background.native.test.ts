import {natives, phone, runHeadless, settle} from './support/natives';
import {readFileSync} from 'node:fs';
import {DeviceEventEmitter, Platform} from 'react-native';
import {createChargingWake} from '../../phone/chargingWake';
import {createDevice} from '../../phone/device';
import {createKeepAlive, GIVE_UP_MS} from '../../phone/keepAlive';

const {RNBackgroundActions: service, RNBackgroundFetch: scheduler} = natives;
const notice = {title: 'Checking', body: 'Al-Mulk'};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  phone.battery = 'charging';
});

describe('keeping alive', () => {
  async function serviceComesUp() {
    await settle();
    runHeadless(service.start.mock.calls[0][0].taskName);
    await settle();
  }

  it('holds one service until the last of two jobs ends', async () => {
    const keepAlive = createKeepAlive();
    let end = () => {};
    const long = keepAlive(
      notice,
      () => new Promise(resolve => (end = resolve)),
    );
    await keepAlive(notice, serviceComesUp);
    await settle();
    expect(service.stop).not.toHaveBeenCalled();
    end();
    await long;
    await settle();
    expect(service.start.mock.calls).toMatchObject([
      [{taskTitle: 'Checking', foregroundServiceType: ['dataSync']}],
    ]);
    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  it('passes a quick failure on, and stops the service only once it is up', async () => {
    const job = () =>
      settle().then(() => Promise.reject(new Error('No engine')));
    await expect(createKeepAlive()(notice, job)).rejects.toThrow('No engine');
    await settle();
    expect(service.stop).not.toHaveBeenCalled();
    await serviceComesUp();
    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  it('runs the job when Android refuses the service', async () => {
    service.start.mockRejectedValueOnce(
      new Error('ForegroundServiceStartNotAllowedException'),
    );
    const job = jest.fn(settle);
    await createKeepAlive()(notice, job);
    expect(job).toHaveBeenCalledTimes(1);
  });

  it('gives the next job a service after one that never came up', async () => {
    jest.useFakeTimers();
    const keepAlive = createKeepAlive();
    const job = () => jest.advanceTimersByTimeAsync(1000);
    for (const starts of [1, 2]) {
      await keepAlive(notice, job);
      await jest.advanceTimersByTimeAsync(GIVE_UP_MS);
      expect(service.start).toHaveBeenCalledTimes(starts);
    }
    jest.useRealTimers();
  });
});

describe('waking on the charger', () => {
  const wake = (start = async () => {}) =>
    createChargingWake(createDevice().charging, start);

  it('starts a closed Android app and runs the job that it hands back in', async () => {
    const job = jest.fn(async () =>
      expect(scheduler.finish).not.toHaveBeenCalled(),
    );
    const whenCharging = wake(() => whenCharging(job));
    await runHeadless('BackgroundFetch', {taskId: 'wake', timeout: false});
    expect(job).toHaveBeenCalledTimes(1);
    expect(scheduler.finish).toHaveBeenCalledWith('wake');
  });

  it('asks iOS for a task that Info.plist permits, and idles off the charger', async () => {
    Platform.OS = 'ios';
    const job = jest.fn(async () => {});
    await wake()(job);
    const [{taskId, requiresCharging}] = scheduler.scheduleTask.mock.calls[0];
    expect(requiresCharging).toBe(true);
    expect(readFileSync('ios/Masma/Info.plist', 'utf8')).toContain(
      `<string>${taskId}</string>`,
    );

    for (phone.battery of ['unplugged', 'charging']) {
      DeviceEventEmitter.emit('fetch', {taskId, timeout: false});
      await settle();
    }
    expect(job).toHaveBeenCalledTimes(1);
    expect(scheduler.finish).toHaveBeenCalledTimes(2);
  });

  it('schedules once, and withdraws', async () => {
    const whenCharging = wake();
    await whenCharging(jest.fn());
    await whenCharging(jest.fn());
    await whenCharging(null);
    expect(scheduler.configure.mock.calls).toMatchObject([
      [{requiresCharging: true}],
    ]);
    expect(scheduler.stop).toHaveBeenCalledTimes(1);
  });

  it('accepts that Background App Refresh is off', async () => {
    scheduler.status.mockResolvedValueOnce(1);
    await wake()(jest.fn());
    expect(scheduler.configure).not.toHaveBeenCalled();
  });
});
