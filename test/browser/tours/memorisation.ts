import {Student, wordAt} from '../../model/memorisation/student';
import {Script} from '../../standins/script';
import {
  aPrayer,
  aRecitation,
  hoursAgo,
  storeSessions,
} from '../../standins/sessions';
import {chosen, engineIsReady} from '../reciteScreens';
import {tap, type Tour} from './tour';

const PASSAGE = '67:1-4';
const SLIP = wordAt('67:2:8');

export const memorisation: Tour = {
  name: 'a memorisation test and My record',
  launch: {
    network: 'wifi',
    async seed(documents, storage) {
      await chosen(PASSAGE)!(documents, storage);
      await storeSessions(documents, [
        aPrayer('p', ['4:148-162', '4:163-176 5:1-5']),
        aRecitation('r', '112:1-4', [1, 2, 3, 5, 7, 9, 14], {
          startedAt: hoursAgo(30),
        }),
      ]);
    },
  },
  async walk({app, page, t, see}) {
    await engineIsReady(app);
    const letItCheck = await app.holdChecker();
    await app.tab('Recite');
    await see('setup', t('recite:setup.from'));
    await page.getByRole('textbox').last().fill('31');
    await see('bad range', t('numberField.outOfRange', {min: 1, max: 30}));
    await page.getByRole('textbox').last().fill('4');

    await app.press(t('recite:setup.start'));
    await see('hidden page', t('recite:live.prompts.begin'));
    const student = new Student(PASSAGE).recite('67:1');
    student.slips('67:2', {8: 'ءaمaلA'}).says('67:3:1', '67:3:4').pause(4.5);
    await app.say(student);
    await see('hint', t('recite:live.prompts.hint'));
    await app.say(new Student(PASSAGE).says('67:3:5', '67:3:12'));
    await app.press(t('recite:live.end'));
    await see('checking', t('recite:certificate.checking'));
    await letItCheck();
    await see('certificate', t('recite:certificate.checked'));

    await app.press(t('recite:certificate.goOver', {count: 2}));
    await see('review', t('recite:review.expected'));
    await app.press(t('recite:retry.start'));
    await see('saying it again', t('recite:retry.listening'));
    await app.say(new Script().pause(1).words(SLIP, SLIP).pause(2));
    await see('put right', t('recite:retry.right'));
    await app.press(t('recite:review.next'));
    await see('hinted word', t('recite:review.why.amber'));
    await app.press(t('done'));
    await app.press(t('back'));

    await app.tab('Record');
    await see('record', t('record:review.title'));
    await app.press(t('record:edit'));
    await tap(page, t('record:deletion.label', {name: ''}));
    await see('deleting', t('record:deletion.recitation'));
    await app.press(t('cancel'));

    await app.press(t('settings'));
    await tap(page, t('settings:audio.title'));
    await see('deleting audio', t('settings:audio.confirmTitle'));
    await app.press(t('delete'));
    await see(
      'audio deleted',
      t('settings:audio.deleted', {size: t('format.megabytes', {value: 1})}),
    );
  },
};
