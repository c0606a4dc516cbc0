import * as runtime from 'onnxruntime-react-native';
import {createChecker} from '../speech/checker';
import {createRecogniser} from '../speech/recogniser';
import type {Ports} from '../src/ports';
import type {Recogniser} from '../src/ports/Recogniser';
import {createSerial} from '../src/services/serial';
import {unpackBundled} from './bundled';

/** Unpacks the model at its first use, so that launching doesn't wait for it. */
function createBundledRecogniser(): Recogniser {
  const inTurn = createSerial();
  let recogniser: Recogniser | undefined;
  return {
    open: () =>
      inTurn(async () => {
        recogniser ??= createRecogniser(
          runtime,
          await unpackBundled('listener.onnx'),
        );
        return recogniser.open();
      }),
  };
}

export function createModels(): Pick<Ports, 'recogniser' | 'checker'> {
  return {
    recogniser: createBundledRecogniser(),
    checker: createChecker(runtime),
  };
}
