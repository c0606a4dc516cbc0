import {loadModel} from './support/natives';
import {readFileSync, writeFileSync} from 'node:fs';
import {Platform} from 'react-native';
import {createPorts} from '../../phone/ports';
import {BUNDLE, DOCUMENTS, ReactNativeFs} from './support/nativeFiles';

const portsFor = (backendAddress?: string) =>
  createPorts({backendAddress, startWithoutScreen: async () => {}});

beforeEach(() => jest.clearAllMocks());

it.each([
  ['android', 2],
  ['ios', 0],
] as const)(
  'hands the runtime this release’s model on %s',
  async (os, copies) => {
    Platform.OS = os;
    writeFileSync(`${DOCUMENTS}/listener.onnx`, 'the last release’s');
    writeFileSync(`${BUNDLE}/listener.onnx`, 'this release’s');
    const {recogniser} = portsFor();
    await expect(recogniser.open()).rejects.toBeDefined();
    await expect(recogniser.open()).rejects.toBeDefined();
    expect(readFileSync(loadModel.mock.calls[0][0], 'utf8')).toBe(
      'this release’s',
    );
    expect(ReactNativeFs.copyFileAssets).toHaveBeenCalledTimes(copies);
  },
);

it.each([undefined, '', ' '])('has no backend at the address %j', address => {
  expect(portsFor(address).backend).toBeNull();
});
