/** The real models, off the page's thread as they are off the phone's. */
import {expose, proxy} from 'comlink';
import wasm from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import * as runtime from 'onnxruntime-web/wasm';
import {createChecker} from '../../speech/checker';
import {createRecogniser} from '../../speech/recogniser';
import listenerUrl from '../../speech/weights/listener.onnx?url';
import {fileAt} from './privateFolder';

runtime.env.wasm.wasmPaths = {wasm};
runtime.env.wasm.numThreads = 1;

const recogniser = createRecogniser(runtime, async () => listenerUrl);
const checker = createChecker(runtime);

const speech = {
  openRecogniser: async () => proxy(await recogniser.open()),
  async openChecker(engine: string) {
    const url = URL.createObjectURL(await fileAt(engine));
    return proxy(
      await checker.open(url).finally(() => URL.revokeObjectURL(url)),
    );
  },
};

export type Speech = typeof speech;

expose(speech);
