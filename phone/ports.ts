import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {createBackend} from '../server/client';
import type {Backend, Ports} from '../src/ports';
import type {Files} from '../src/ports/Files';
import {createAudioSession} from './audioSession';
import {createChargingWake} from './chargingWake';
import {createDevice} from './device';
import {createFiles} from './files';
import {createPutFromDisk} from './formFromDisk';
import {createKeepAlive} from './keepAlive';
import {createMicrophone} from './microphone';
import {createModels} from './models';
import {createNotifier} from './notifier';
import {createPlayer} from './player';

export interface PhoneOptions {
  backendAddress: string | undefined;
  /** Android may wake the app for a check without mounting it. */
  startWithoutScreen(): Promise<unknown>;
}

function connect(address: string, files: Files): Backend {
  if (Platform.OS === 'ios') {
    return createBackend({address, putForm: createPutFromDisk(files)});
  }
  return createBackend({
    address,
    audioPart: async path => ({
      uri: await files.locate(path),
      name: 'audio',
      type: 'application/octet-stream',
    }),
  });
}

export function createPorts({
  backendAddress,
  startWithoutScreen,
}: PhoneOptions): Ports {
  const audioSession = createAudioSession();
  const device = createDevice();
  const files = createFiles();
  return {
    ...createModels(),
    microphone: createMicrophone(audioSession),
    player: createPlayer(audioSession, device.foreground),
    storage: AsyncStorage,
    files,
    device,
    notifier: createNotifier(),
    background: {
      keepAlive: createKeepAlive(),
      whenCharging: createChargingWake(device.charging, startWithoutScreen),
    },
    backend: backendAddress?.trim() ? connect(backendAddress, files) : null,
    random: Math.random,
  };
}
