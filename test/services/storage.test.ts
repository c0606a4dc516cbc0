import {z} from 'zod';
import {createDocuments} from '../../src/services/storage';
import {RETRY_MS} from '../../src/services/storage/writeQueue';
import {FakeStorage} from '../standins/storage';

const FORMAT = {
  version: 2,
  schema: z.object({page: z.int()}),
  upgrade: (page: unknown) => ({page}),
};

function open(stored?: string) {
  const storage = new FakeStorage(
    stored === undefined ? [] : [['place', stored]],
  );
  const documents = createDocuments(storage);
  return {
    storage,
    documents,
    place: documents.at('place', FORMAT),
    health: documents.store.getState,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a value is stored with its version and read at the next launch', async () => {
  const {storage, place} = open();
  expect(await place.read()).toBeNull();
  expect(await place.write({page: 5})).toBe(true);
  expect(storage.items.get('place')).toBe('{"version":2,"data":{"page":5}}');
  expect(await open(storage.items.get('place')).place.read()).toEqual({
    page: 5,
  });
});

test('an earlier version is upgraded', async () => {
  expect(await open('{"version":1,"data":7}').place.read()).toEqual({page: 7});
});

test.each([
  ['{"version":2,"da', 'damaged'],
  ['', 'damaged'],
  ['null', 'damaged'],
  ['{"page":5}', 'damaged'],
  ['{"version":2,"data":{"page":"five"}}', 'damaged'],
  ['{"version":3,"data":{"page":5}}', 'newer'],
])('%j is reported as %s, and outlives a new value', async (stored, fault) => {
  const {storage, place, health} = open(stored);
  expect(await place.read()).toBeNull();
  expect(health().unreadable).toEqual({place: fault});
  expect(storage.items.get('place')).toBe(stored);

  await place.write({page: 1});
  expect(await place.read()).toEqual({page: 1});
  expect(storage.items.get(`kept/place/${Date.now()}`)).toBe(stored);
});

test('a value that the storage failed to give is not lost to the default that replaces it', async () => {
  const stored = '{"version":2,"data":{"page":300}}';
  const {storage, place, health} = open(stored);
  storage.fault = 'broken';
  expect(await place.read()).toBeNull();
  expect(health().unreadable).toEqual({place: 'failed'});
  storage.fault = null;
  await place.write({page: 1});
  expect([...storage.items.values()]).toContain(stored);
});

test('a full disk is reported, destroys nothing, and the latest value is saved once there is room', async () => {
  const {storage, place, health} = open();
  await place.write({page: 1});
  storage.fault = 'full';
  expect(await place.write({page: 2})).toBe(false);
  expect(await place.write({page: 3})).toBe(false);
  await jest.advanceTimersByTimeAsync(3 * RETRY_MS);
  expect(health().unsaved).toEqual(['place']);
  expect(storage.items.get('place')).toContain('"page":1');
  expect(await place.read()).toEqual({page: 3});

  storage.fault = null;
  await jest.advanceTimersByTimeAsync(RETRY_MS);
  expect(health().unsaved).toEqual([]);
  expect(storage.items.get('place')).toContain('"page":3');
  expect(jest.getTimerCount()).toBe(0);
});

test('a retry doesn’t bring back what was removed meanwhile', async () => {
  const {storage, documents, place} = open();
  storage.fault = 'full';
  await place.write({page: 1});
  await place.remove();
  storage.fault = null;
  expect(await documents.flush()).toBe(true);
  expect(storage.items.size).toBe(0);
});

test('on a slow disk, writes land in order and the overtaken are skipped', async () => {
  const {storage, place} = open();
  const written: number[] = [];
  storage.setItem = (_key, value) =>
    new Promise(resolve => setTimeout(resolve, 100)).then(() => {
      written.push(JSON.parse(value).data.page);
    });
  for (let page = 1; page <= 9; page++) {
    place.write({page});
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.runAllTimersAsync();
  expect(written).toEqual([1, 9]);
});
