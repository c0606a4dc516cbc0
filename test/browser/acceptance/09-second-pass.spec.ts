import {Script} from '../../standins/script';
import {
  chosen,
  engineIsReady,
  expectWords,
  findings,
  score,
  startReciting,
} from '../reciteScreens';
import {expect, test} from '../support';

const opening = (first: string) =>
  new Script()
    .pause(1)
    .sounds(`${first}هuوaللAهuءaحaد`)
    .pause(1)
    .recite('112:2');

test('9. With the engine ready: "Checking…", then a final certificate with a reason on every word', async ({
  app,
  page,
}) => {
  await app.open({network: 'wifi', seed: chosen('112:1-2')});
  await engineIsReady(app);
  const letItCheck = await app.holdChecker();
  await startReciting(app);
  await app.say(opening('قuل'), {secondPass: opening('كuل')});
  await expect(page.getByRole('status')).toContainText('Checking…');
  await expect(score(page)).toHaveText('100%');

  await letItCheck();
  await expect(page.getByRole('status')).toContainText('Checked twice');
  await expect(score(page)).toHaveText('83%');
  await expectWords(page, '112:1-2').toBe('RGGGGG');

  await app.press(/Word by word/);
  await expect(findings(page)).toContainText('qaf (ق) was heard as kaf (ك)');
  for (let word = 2; word <= 6; word++) {
    await app.press('Next');
    await expect(page.getByText(`${word} of 6`)).toBeVisible();
    await expect(findings(page)).toContainText('heard as it is written');
  }
});
