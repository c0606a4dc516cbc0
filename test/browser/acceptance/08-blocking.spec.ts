import {firstAyahWithSlip, SLIP, WRONG} from '../../standins/ikhlas';
import {Script} from '../../standins/script';
import {chosen, expectWords, score} from '../reciteScreens';
import {expect, test} from '../support';

test('8. With "Stop until corrected", nothing advances until the word is said again or skipped', async ({
  app,
  page,
}) => {
  await app.open({seed: chosen('112:1-4')});
  await app.tab('Recite');
  await page.getByRole('switch', {name: 'Stop until corrected'}).click();
  await app.press('Start reciting');

  await app.say(firstAyahWithSlip().recite('112:2'));
  await expect(page.getByText('Say the red word again')).toBeVisible();
  await expectWords(page, '112:1-3').toBe('GGR.......');
  expect(await app.accessibilityFaults()).toEqual([]);

  await app.say(new Script().words(SLIP, SLIP + 1).pause(1));
  await expectWords(page, '112:1-3').toBe('GGGG......');

  const second = new Script().sounds(`ءaللAهu${WRONG}`).pause(1);
  await app.say(second.recite('112:3'));
  await expectWords(page, '112:1-3').toBe('GGGGGR....');
  await app.press('Skip');
  await app.say(new Script().recite('112:3-4'));

  await expect(score(page)).toHaveText('93%');
  await expect(page.getByText('1 word put right')).toBeVisible();
  await expect(page.getByText('Go over 2 mistakes')).toBeVisible();
});
