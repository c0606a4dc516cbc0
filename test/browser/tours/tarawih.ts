import {Script, wordsIn} from '../../standins/script';
import {stopListening, tap, type Tour} from './tour';

const [UNFINISHED] = wordsIn('55:15');
const [SAJDA] = wordsIn('7:206');

const fatiha = () => new Script().recite('1:2-7').say('amin');

function bowing() {
  const script = new Script().say('takbir').say('tasmi');
  return script.say('takbir').say('takbir').say('takbir').say('takbir');
}

export const tarawih: Tour = {
  name: 'a night of tarawih',
  launch: {},
  async walk(guide) {
    const {app, page, t, see} = guide;
    await app.tab('Prayer');
    await app.press(t('prayer:start'));
    await see('waiting', t('prayer:live.waiting'));
    await app.say(new Script().recite('55:13'));
    await see('shared words', t('prayer:live.sharedHelp'));
    await app.say(
      new Script()
        .recite('55:14')
        .words(UNFINISHED, UNFINISHED + 3)
        .pause(3.5),
    );
    await see('prompt', t('prayer:status.following'));
    await stopListening(guide);
    await see('summary', t('prayer:summary.joinedLate'));
    await app.press(t('done'));

    await app.press(t('prayer:khatma.setPosition'));
    await tap(page, t('surahPicker.title'));
    await page.getByRole('searchbox').fill('7');
    await see('surah picker', t('ayahs', {count: 206}));
    await page.keyboard.press('Enter');
    await page.getByRole('textbox').first().fill('204');
    await see('position', t('save'));
    await app.press(t('save'));
    await page.getByRole('switch').click();

    await app.press(t('prayer:start'));
    await see('at the khatma', t('prayer:status.searching'));
    await app.say(
      fatiha()
        .recite('7:204-205')
        .words(SAJDA, SAJDA + 5),
    );
    await see('sajda', t('prayer:live.sajda'));
    await app.say(new Script().recite('7:206').say('takbir').pause(4));
    await see('paused', t('prayer:status.paused'));
    await app.say(new Script().say('takbir').recite('8:1-2'));
    await see('following', t('prayer:status.following'));
    await app.say(new Script().recite('8:4'));
    await see('off-track', t('prayer:status.offTrack'));
    await app.say(new Script().recite('8:3-4'));
    await app.say(bowing());
    await app.say(fatiha().recite('8:6'));
    await app.set({microphone: 'busy'});
    await see('microphone in use', t('prayer:problems.busy.title'));
    await stopListening(guide);
    await see('khatma summary', t('prayer:khatma.resumesAt'));
    await app.press(t('done'));
    await see('recent prayers', t('prayer:start'));
  },
};
