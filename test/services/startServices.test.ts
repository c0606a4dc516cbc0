import {startServices} from '../../src/services/createServices';
import {afterKill, createFakePorts} from '../standins/ports';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an app that is mounted again finds its services running', async () => {
  const ports = createFakePorts();
  expect(await startServices(ports)).toBe(await startServices(ports));
});

test("the language is the phone's until the user chooses one", async () => {
  const first = createFakePorts();
  await (await startServices(first)).settings.change({theme: 'dark'});

  const second = afterKill(first);
  second.device.language = 'ar';
  const {i18n, settings} = await startServices(second);
  expect(i18n.t('settings')).toBe('الإعدادات');
  await settings.change({language: 'en'});

  const third = afterKill(second);
  third.device.language = 'ar';
  expect((await startServices(third)).i18n.t('settings')).toBe('Settings');
});

test('the settings of version 1 open', async () => {
  const ports = createFakePorts();
  const data = {
    language: 'ar',
    theme: 'dark',
    orientation: 'landscape',
    translation: false,
    lastPage: 293,
  };
  await ports.storage.setItem('settings', JSON.stringify({version: 1, data}));
  expect((await startServices(ports)).settings.store.getState()).toMatchObject(
    data,
  );
});

test('the app starts on a broken disk, and says that a change was not saved', async () => {
  const ports = createFakePorts();
  ports.storage.fault = ports.files.fault = 'broken';
  const {settings, documents} = await startServices(ports);

  expect(await settings.change({theme: 'dark'})).toBe(false);
  expect(settings.store.getState().theme).toBe('dark');
  expect(documents.store.getState().unsaved).toContain('settings');
});
