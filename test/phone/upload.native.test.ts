import {settle} from './support/natives';
import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';
import {createFiles} from '../../phone/files';
import {createPorts} from '../../phone/ports';
import {DOCUMENTS, ReactNativeFs} from './support/nativeFiles';

const {uploadFiles, stopUpload} = ReactNativeFs;
const fetched = jest.spyOn(globalThis, 'fetch');
const files = createFiles();
const audio = randomBytes(600_000);
const upload = {
  remoteKey: 'key',
  installId: 'install',
  audioPath: 'recordings/one',
  recognisedText: 'قُلۡ هُوَ\r\n"--',
  passages: [{surah: 112, fromAyah: 1, toAyah: 1}],
  phoneModel: 'Pixel 8',
};

function launch(os: 'android' | 'ios') {
  Platform.OS = os;
  const {backend} = createPorts({
    backendAddress: 'https://masma.invalid',
    startWithoutScreen: async () => {},
  });
  const controller = new AbortController();
  return {
    send: () => backend!.uploads.send(upload, controller.signal),
    cancel: () => controller.abort(),
  };
}

beforeAll(() => files.append(upload.audioPath, Uint8Array.from(audio)));
beforeEach(() => {
  uploadFiles.mockReset();
  fetched.mockReset().mockResolvedValue(new Response('', {status: 201}));
});

it('hands Android the recording’s URI, which it streams', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await launch('android').send();
  expect(fetched.mock.calls[0][0]).toBe('https://masma.invalid/uploads/key');
  expect(append).toHaveBeenCalledWith(
    'audio',
    expect.objectContaining({uri: `file://${DOCUMENTS}/masma/recordings/one`}),
  );
});

describe('on iOS', () => {
  afterEach(async () => {
    expect(await files.list('outgoing')).toEqual([]);
    expect(fetched).not.toHaveBeenCalled();
  });

  it('streams a whole form from the disk, with the audio last', async () => {
    let form: any;
    uploadFiles.mockImplementation(async ({files: [{filepath, filetype}]}) => {
      const headers = {'content-type': filetype};
      form = await new Response(readFileSync(filepath), {headers}).formData();
      return {statusCode: 201, body: ''};
    });
    await launch('ios').send();
    expect(uploadFiles).toHaveBeenCalledWith(
      expect.objectContaining({
        toUrl: 'https://masma.invalid/uploads/key',
        method: 'PUT',
        binaryStreamOnly: true,
        fields: {},
      }),
    );
    expect([...form]).toEqual([
      ['installId', upload.installId],
      ['recognisedText', upload.recognisedText],
      ['passages', JSON.stringify(upload.passages)],
      ['phoneModel', upload.phoneModel],
      ['audio', expect.anything()],
    ]);
    const sent = Buffer.from(await form.get('audio').arrayBuffer());
    expect(sent.equals(audio)).toBe(true);
  });

  it.each([
    [{body: ''}, "didn't answer"],
    [{statusCode: 429, body: ''}, 'Too Many Requests'],
    [{statusCode: 200, body: '<h1>Welcome</h1>'}, "isn't from Masma's"],
  ])('fails on the answer %j', async (answer, message) => {
    uploadFiles.mockResolvedValue(answer);
    await expect(launch('ios').send()).rejects.toThrow(message);
  });

  it('sends nothing when cancelled while the form is written', async () => {
    const {send, cancel} = launch('ios');
    const sending = send();
    cancel();
    await expect(sending).rejects.toThrow('cancelled');
    expect(uploadFiles).not.toHaveBeenCalled();
  });

  it('stops an upload in flight', async () => {
    const {send, cancel} = launch('ios');
    uploadFiles.mockReturnValue(
      new Promise(end => stopUpload.mockImplementation(() => end({body: ''}))),
    );
    const sending = send();
    await settle();
    cancel();
    await expect(sending).rejects.toThrow("didn't answer");
    expect(stopUpload).toHaveBeenCalledWith(uploadFiles.mock.calls[0][0].jobId);
  });

  it('removes at launch the form that a killed app left', async () => {
    await files.append('outgoing/form', Uint8Array.of(1));
    launch('ios');
    await settle();
    expect(await files.size('outgoing/form')).toBeNull();
  });
});
