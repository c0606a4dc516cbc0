import * as runtime from 'onnxruntime-react-native';
import {createChecker} from '../speech/checker';
import {createRecogniser} from '../speech/recogniser';
import type {Ports} from '../src/ports';
import {unpackBundled} from './bundled';

export function createModels(): Pick<Ports, 'recogniser' | 'checker'> {
  return {
    recogniser: createRecogniser(runtime, () => unpackBundled('listener.onnx')),
    checker: createChecker(runtime),
  };
}
