import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  AppState,
  Linking,
  NativeEventEmitter,
  NativeModules,
} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {findBestLanguageTag} from 'react-native-localize';
import OrientationDirector, {
  Orientation,
} from 'react-native-orientation-director';
import type {Device, Network, Watched} from '../src/ports/Device';

/** The system's events say that something may have changed. Only real changes are passed on. */
function watch<T>(
  get: () => T,
  listen: (onEvent: () => void) => {remove(): void},
): Watched<T> {
  return {
    get,
    subscribe(onChange) {
      let last = get();
      const subscription = listen(() => {
        const value = get();
        if (value !== last) {
          last = value;
          onChange(value);
        }
      });
      return () => subscription.remove();
    },
  };
}

/** A hotspot or other metered Wi-Fi costs what mobile data costs. */
function networkOf({isConnected, type, details}: NetInfoState): Network {
  if (!isConnected) {
    return 'offline';
  }
  return type === 'cellular' || details?.isConnectionExpensive !== false
    ? 'cellular'
    : 'wifi';
}

function watchNetwork(): Watched<Network> {
  // By default NetInfo polls a Google address to see whether the internet answers.
  NetInfo.configure({reachabilityShouldRun: () => false});
  let network: Network = 'offline';
  NetInfo.addEventListener(state => {
    network = networkOf(state);
  });
  return watch(
    () => network,
    onEvent => ({remove: NetInfo.addEventListener(onEvent)}),
  );
}

function watchCharging(): Watched<boolean> {
  const power = new NativeEventEmitter(NativeModules.RNDeviceInfo);
  return watch(
    // On its charger a phone may also be 'full', or 'unknown' while Android holds it at 80%.
    () => DeviceInfo.getPowerStateSync().batteryState !== 'unplugged',
    onEvent => power.addListener('RNDeviceInfo_powerStateDidChange', onEvent),
  );
}

function watchForeground(): Watched<boolean> {
  return watch(
    // iOS is 'inactive' under a permission prompt or Control Centre, and still on screen.
    () => AppState.currentState !== 'background',
    onEvent => AppState.addEventListener('change', onEvent),
  );
}

export function createDevice(): Device {
  return {
    model: DeviceInfo.getModel(),
    language: findBestLanguageTag(['en', 'ar'])?.languageTag ?? 'en',
    memoryBytes: () => DeviceInfo.getTotalMemorySync(),
    network: watchNetwork(),
    charging: watchCharging(),
    foreground: watchForeground(),
    keepAwake: on => (on ? activateKeepAwake() : deactivateKeepAwake()),
    setOrientation: orientation =>
      orientation === 'auto'
        ? OrientationDirector.unlock()
        : OrientationDirector.lockTo(Orientation[orientation]),
    openSettings: () => Linking.openSettings(),
  };
}
