import {natives, phone} from './support/natives';
import 'react-native-gesture-handler/jestSetup';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import common from '../../src/i18n/ar/common';
import settings from '../../src/i18n/ar/settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../src/assets/mark.svg', () => 'Mark');

const fetch = (globalThis.fetch = jest.fn());
phone.languages = ['ar'];

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

it('boots index.js in the phone’s language, asks once for consent, draws each tab, and makes no request', async () => {
  const [name, provider] = register.mock.calls.at(-1)!;
  expect(name).toBe('Masma');
  const Root = provider();
  const patiently = {timeout: 30_000};

  render(<Root />);
  fireEvent.press(
    await screen.findByText(settings.consent.decline, {}, patiently),
  );
  await screen.findByText(common.tabs.Prayer, {}, patiently);
  expect(natives.OrientationDirector.unlock).toHaveBeenCalled();
  for (const tab of Object.values(common.tabs).reverse()) {
    fireEvent.press(screen.getByRole('tab', {name: tab}));
    await screen.findByRole('tab', {name: tab, selected: true}, patiently);
  }

  // Android mounts the app anew when it recreates the activity.
  screen.unmount();
  render(<Root />);
  await screen.findByText(common.tabs.Prayer, {}, patiently);
  expect(screen.queryByText(settings.consent.decline)).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});
