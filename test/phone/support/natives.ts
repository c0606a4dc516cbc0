// Stands in for the native half of each library, so that its JavaScript half runs for real.
// Import it before anything from phone/. Each behaves as its native source does, at its strictest.
import {randomBytes} from 'node:crypto';
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  NativeModules,
} from 'react-native';
import {AudioAPIModule} from './nativeAudio';
import {ReactNativeFs} from './nativeFiles';

const emitter = {addListener() {}, removeListeners() {}};
const resolves = (value?: unknown) =>
  jest.fn(async (..._: any[]): Promise<any> => value);

export const phone = {
  battery: 'unplugged',
  languages: ['en'],
  connection: {
    type: 'wifi',
    isConnected: true,
    details: {isConnectionExpensive: false},
  },
};

export const natives = {
  AudioAPIModule,
  ReactNativeFs,
  Onnxruntime: {},
  QuickBase64: {
    base64FromArrayBuffer: (bytes: ArrayBuffer) =>
      Buffer.from(new Uint8Array(bytes)).toString('base64'),
    base64ToArrayBuffer: (text: string) =>
      Uint8Array.from(Buffer.from(text, 'base64')).buffer,
  },
  RNGetRandomValues: {
    getRandomBase64: (count: number) => randomBytes(count).toString('base64'),
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => phone.connection,
  },
  RNDeviceInfo: {
    ...emitter,
    model: 'Pixel 8',
    getTotalMemorySync: () => 3.6e9,
    getPowerStateSync: () => ({batteryState: phone.battery}),
  },
  RNLocalize: {
    getLocales: () =>
      phone.languages.map(code => ({
        languageCode: code,
        countryCode: 'MA',
        languageTag: `${code}-MA`,
      })),
  },
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  OrientationDirector: {lockTo: jest.fn(), unlock: jest.fn()},
  NotifeeApiModule: {
    ...emitter,
    createChannel: resolves(),
    displayNotification: resolves(),
    getInitialNotification: resolves(null),
    requestPermission: resolves({}),
  },
  RNBackgroundActions: {...emitter, start: resolves(), stop: resolves()},
  RNBackgroundFetch: {
    ...emitter,
    status: resolves(2),
    configure: resolves(2),
    scheduleTask: resolves(true),
    stop: resolves(true),
    finish: jest.fn(),
  },
};
Object.assign(NativeModules, natives);

/** The native runtime rejects with a bare string. */
export const loadModel = jest.fn((_path: string) =>
  Promise.reject('Not a model'),
);
Object.assign(globalThis, {
  OrtApi: {
    listSupportedBackends: () => [{name: 'cpu'}],
    initOrtOnce() {},
    createInferenceSession: () => ({loadModel}),
  },
});

const headlessTasks = new Map<string, any>();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provider) => headlessTasks.set(name, provider));

/** What Android does when a service starts. */
export const runHeadless = (name: string, data?: unknown) =>
  headlessTasks.get(name)()(data);

AppState.currentState = 'active';
AppState.addEventListener = (_, listener) =>
  DeviceEventEmitter.addListener('appState', listener);

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appState', state);
}

export const settle = () => new Promise<void>(resolve => setTimeout(resolve));
