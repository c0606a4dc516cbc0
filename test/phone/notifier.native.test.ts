// These tests load the stand-ins afresh, and need no disk.
jest.mock('./support/nativeFiles', () => ({}));

const notice = {title: 'Check complete', body: 'Al-Mulk'};
const press = (id: string) => ({type: 1, detail: {notification: {id}}});

/** Notifee reads the platform as it loads. */
function loadOn(os: string) {
  jest.resetModules();
  const {DeviceEventEmitter, Platform} = require('react-native');
  Platform.OS = os;
  const {natives, runHeadless, settle} = require('./support/natives');
  const {createNotifier} = require('../../phone/notifier');
  return {
    native: natives.NotifeeApiModule,
    createNotifier,
    DeviceEventEmitter,
    runHeadless,
    settle,
  };
}

describe('on Android', () => {
  it('posts on a channel that can neither sound nor vibrate', async () => {
    const {native, createNotifier} = loadOn('android');
    await createNotifier().post(notice, 'one');
    const [channel] = native.createChannel.mock.calls[0];
    expect(channel).toMatchObject({importance: 2, vibration: false});
    expect(native.displayNotification.mock.calls).toMatchObject([
      [{...notice, id: 'one', android: {channelId: channel.id}}],
    ]);
  });

  it('keeps the launching tap for the first listener, and hears taps in the background', async () => {
    const {native, createNotifier, runHeadless, settle} = loadOn('android');
    native.getInitialNotification.mockResolvedValueOnce({
      notification: {id: 'launch'},
    });
    const notifier = createNotifier();
    await settle();
    const open = jest.fn();
    notifier.onOpened(open);
    await runHeadless('app.notifee.notification-event', press('later'));
    expect(open.mock.calls).toEqual([['launch'], ['later']]);
  });
});

describe('on iOS', () => {
  it('neither asks for sound nor posts one', async () => {
    const {native, createNotifier} = loadOn('ios');
    const notifier = createNotifier();
    await notifier.askPermission();
    await notifier.post(notice, 'one');
    expect(native.requestPermission.mock.calls).toMatchObject([
      [{alert: true, sound: false}],
    ]);
    const [{ios}] = native.displayNotification.mock.calls[0];
    expect([ios.sound, ios.foregroundPresentationOptions.sound]).toEqual([
      undefined,
      false,
    ]);
  });

  it('reports a tap once, and no dismissal', () => {
    const {createNotifier, DeviceEventEmitter} = loadOn('ios');
    const notifier = createNotifier();
    const open = jest.fn();
    DeviceEventEmitter.emit('app.notifee.notification-event', press('one'));
    notifier.onOpened(open)();
    notifier.onOpened(open);
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      ...press('two'),
      type: 0,
    });
    expect(open.mock.calls).toEqual([['one']]);
  });
});
