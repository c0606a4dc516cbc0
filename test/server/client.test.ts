import {createBackend} from '../../server/client';
import {anUpload, clientOf, send} from './support/uploads';

const server = {address: 'https://masma.invalid'};
const fetched = jest.spyOn(globalThis, 'fetch');

function neverAnswer() {
  fetched.mockImplementation(
    (_, init) =>
      new Promise(
        (_resolve, reject) =>
          (init!.signal!.onabort = () => reject(new Error('Aborted'))),
      ),
  );
}

beforeEach(() => fetched.mockReset());
afterEach(() => jest.useRealTimers());

it.each([
  'http://masma.invalid',
  'masma.invalid',
  'http://localhost.invalid',
  'https://',
  '',
])('refuses the address "%s"', address => {
  expect(() => clientOf({address})).toThrow('https://');
});

it('takes an address with a path, a last slash and a line break', async () => {
  fetched.mockResolvedValue(new Response(null, {status: 204}));
  await clientOf({address: 'https://masma.invalid/api/\n'}).uploads.deleteAll(
    'a&b',
  );
  expect(fetched.mock.calls[0][0]).toBe(
    'https://masma.invalid/api/uploads?installId=a%26b',
  );
});

it("doesn't take a web page for the server's word", async () => {
  fetched.mockImplementation(async () => new Response('<h1>Welcome</h1>'));
  const {uploads, engine} = clientOf(server);
  const {signal} = new AbortController();
  await expect(send(server, anUpload())).rejects.toThrow(
    "isn't from Masma's server",
  );
  await expect(uploads.deleteAll('id')).rejects.toThrow('answered 200');
  await expect(engine.latest(signal)).rejects.toThrow('JSON');
  await expect(
    engine.read({version: '1', bytes: 99, sha256: 'a'}, 0, 16, signal),
  ).rejects.toThrow('answered 200');
});

it('gives up on a server that never answers', async () => {
  jest.useFakeTimers();
  neverAnswer();
  const deleting = clientOf(server).uploads.deleteAll('id');
  jest.advanceTimersByTime(20_000);
  await expect(deleting).rejects.toThrow('Aborted');
});

it('breaks off a request when its signal says so', async () => {
  neverAnswer();
  const controller = new AbortController();
  const asking = clientOf(server).engine.latest(controller.signal);
  controller.abort();
  await expect(asking).rejects.toThrow('Aborted');
});

it('sends nothing when it is cancelled while the recording is being opened', async () => {
  const controller = new AbortController();
  const {uploads} = createBackend({
    ...server,
    async audioPart() {
      controller.abort();
      return new Blob();
    },
  });
  await expect(
    uploads.send({...anUpload(), audioPath: 'a'}, controller.signal),
  ).rejects.toThrow('cancelled');
  expect(fetched).not.toHaveBeenCalled();
});
