import {Script} from '../../standins/script';
import {aPrayer, aRecitation, storeSessions} from '../../standins/sessions';
import {chosen} from '../reciteScreens';
import {stopListening, tap, type Tour} from './tour';

const cutShort = () =>
  aPrayer('p', ['112:1-4', '113:1-5 114:1-6', {silent: true}], {
    recovered: true,
    khatmaUpdate: {
      kind: 'tarawih',
      from: {surah: 78, ayah: 1},
      jumpedTo: {surah: 112, ayah: 1},
      to: {surah: 2, ayah: 1},
      completed: true,
      undone: false,
    },
  });

export const troubles: Tour = {
  name: 'what can go wrong',
  launch: {
    microphone: 'denied',
    async seed(documents, storage) {
      await chosen('67:1-4')!(documents, storage);
      await storeSessions(documents, [cutShort(), aRecitation('r', '112:1-4')]);
      await documents.flush();
      await storage.setItem('recitation/r', 'damaged');
    },
  },
  async walk(guide) {
    const {app, page, t, see} = guide;
    await app.tab('Prayer');
    await app.press(t('prayer:start'));
    await see('microphone denied', t('prayer:problems.denied.title'));
    await app.press(t('close'));

    await app.set({microphone: 'still'});
    await app.press(t('prayer:start'));
    await app.say(new Script().noise(2));
    await stopListening(guide);
    await see('nothing heard', t('prayer:summary.emptyHelp'));
    await app.press(t('done'));

    await app.tab('Recite');
    await app.press(t('recite:setup.start'));
    await app.say(new Script().pause(1).recite('97:1-3'));
    await see(
      'another passage',
      t('recite:live.prompts.elsewhere', {ayah: ''}),
    );
    await app.press(t('recite:live.end'));
    await see('no score', t('recite:noScore.title'));
    await app.press(t('done'));

    await app.tab('Record');
    await tap(page, t('prayer:rakahs', {count: 3}));
    await see('recovered after a missed night', t('prayer:khatma.completed'));
    await app.press(t('done'));
    await tap(page, t('record:noMistakes'));
    await see('damaged session', t('record:unopenable'));
    await app.press(t('back'));
    await see('unreadable', t('record:storage.unreadableHelp'));

    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('The disk is full');
      };
    });
    await app.tab('Prayer');
    await page.getByRole('switch').click();
    await see('storage full', t('record:storage.unsaved'));
  },
};
