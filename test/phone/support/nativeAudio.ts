// react-native-audio-api's native module and the objects that it installs as globals.
const atRest = () => ({
  permission: 'Granted',
  /** What `permission` becomes once the user is asked. */
  answer: 'Granted',
  questions: 0,
  inputs: [{id: '1', name: 'Built-in'}],
  format: {},
  inCall: false,
  starts: true,
  session: null as string | null,
  observed: false,
  recording: false,
  contexts: 0,
  running: false,
  /** The file, offset and duration of each stretch. */
  played: [] as unknown[][],
});

export const audio = atRest();
export const handlers = new Map<
  string,
  {name: string; handle: (event: unknown) => void}
>();
let subscriptions = 0;
let options = '';

export function resetAudio() {
  Object.assign(audio, atRest());
  handlers.clear();
}

export function emitAudio(event: string, body: unknown = {}) {
  [...handlers.values()]
    .filter(({name}) => name === event)
    .forEach(({handle}) => handle(body));
}

export const nativeBuffer = (samples: Float32Array, sampleRate: number) => ({
  sampleRate,
  numberOfChannels: 1,
  length: samples.length,
  getChannelData: () => samples,
});

export const AudioAPIModule = {
  install() {},
  getDevicePreferredSampleRate: () => 48000,
  getDevicesInfo: async () => ({availableInputs: audio.inputs}),
  checkRecordingPermissions: async () => audio.permission,
  async requestRecordingPermissions() {
    audio.questions++;
    return (audio.permission = audio.answer);
  },
  setAudioSessionOptions: (category: string, mode: string) =>
    (options = `${category}/${mode}`),
  async setAudioSessionActivity(active: boolean) {
    if (active && audio.inCall) {
      throw new Error('Session activation failed');
    }
    audio.session = active ? options : null;
  },
  observeAudioInterruptions: (_focus: string, on: boolean) =>
    (audio.observed = on),
};

Object.assign(globalThis, {
  AudioEventEmitter: {
    addAudioEventListener(name: string, handle: () => void) {
      handlers.set(String(++subscriptions), {name, handle});
      return String(subscriptions);
    },
    removeAudioEventListener: (_name: string, id: string) =>
      handlers.delete(id),
  },
  createAudioRecorder: () => ({
    setOnAudioReady(format: object) {
      audio.format = format;
      return {status: 'success'};
    },
    clearOnAudioReady() {},
    setOnError() {},
    clearOnError() {},
    async start() {
      audio.recording = audio.starts;
      return audio.starts
        ? {status: 'success'}
        : {status: 'error', message: 'No stream'};
    },
    async stop() {
      audio.recording = false;
      return {status: 'success'};
    },
  }),
  createAudioDecoder: () => ({
    decodeWithMemoryBlock: async (bytes: Uint8Array, rate: number) => ({
      ...nativeBuffer(new Float32Array(1), rate),
      file: Buffer.from(bytes).toString(),
    }),
  }),
  createAudioContext(sampleRate: number) {
    audio.contexts++;
    return {
      sampleRate,
      destination: {},
      resume: async () => (audio.running = true),
      suspend: async () => (audio.running = false),
      createBufferSource() {
        let file = '';
        const parameter = {
          value: 0,
          setValueAtTime() {},
          checkCurveExclusion: () => ({status: 'success'}),
        };
        return {
          detune: parameter,
          playbackRate: parameter,
          setBuffer: (buffer: {file: string}) => (file = buffer.file),
          start: (_when: number, ...stretch: number[]) =>
            audio.played.push([file, ...stretch]),
          connect() {},
          disconnect() {},
          stop() {},
        };
      },
    };
  },
});
