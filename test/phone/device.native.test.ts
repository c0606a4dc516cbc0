import {natives, phone, setAppState, settle} from './support/natives';
import {DeviceEventEmitter} from 'react-native';
import {createDevice} from '../../phone/device';
import type {Watched} from '../../src/ports/Device';

function changesOf<T>(watched: Watched<T>) {
  const changes: T[] = [];
  return {changes, stop: watched.subscribe(value => changes.push(value))};
}

it('follows the network, takes a hotspot for mobile data, and pings nobody', async () => {
  const fetch = (globalThis.fetch = jest.fn());
  const {changes} = changesOf(createDevice().network);
  await settle();
  for (const [type, isConnectionExpensive] of [
    ['wifi', true],
    ['cellular', false],
    ['none', false],
    ['wifi', false],
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type,
      isConnected: type !== 'none',
      details: {isConnectionExpensive},
    });
  }
  expect(changes).toEqual(['wifi', 'cellular', 'offline', 'wifi']);
  expect(fetch).not.toHaveBeenCalled();
});

it('is charging for as long as it is plugged in', () => {
  const {changes} = changesOf(createDevice().charging);
  for (phone.battery of ['charging', 'unknown', 'full', 'unplugged']) {
    DeviceEventEmitter.emit('RNDeviceInfo_powerStateDidChange', {
      batteryState: 'unknown',
    });
  }
  expect(changes).toEqual([true, false]);
});

it('stays in the foreground under a system prompt', () => {
  const {changes, stop} = changesOf(createDevice().foreground);
  setAppState('inactive');
  expect(changes).toEqual([]);
  setAppState('background');
  setAppState('active');
  stop();
  setAppState('background');
  expect(changes).toEqual([false, true]);
});

it.each([
  [['fr', 'ar', 'en'], 'ar'],
  [['en', 'ar'], 'en'],
  [['ur'], 'en'],
])('among %j chooses %s', (languages, language) => {
  phone.languages = languages;
  expect(createDevice().language).toBe(language);
});

it('reaches the screen’s locks and the phone’s facts', () => {
  const device = createDevice();
  expect([device.model, device.memoryBytes()]).toEqual(['Pixel 8', 3.6e9]);
  device.keepAwake(true);
  expect(natives.ReactNativeKCKeepAwake.activate).toHaveBeenCalled();
  device.setOrientation('portrait');
  device.setOrientation('landscape');
  device.setOrientation('auto');
  expect(natives.OrientationDirector.lockTo.mock.calls).toEqual([[1], [5]]);
  expect(natives.OrientationDirector.unlock).toHaveBeenCalledTimes(1);
});
