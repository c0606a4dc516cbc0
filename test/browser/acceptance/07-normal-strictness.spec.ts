import {ikhlasWithSlip} from '../../standins/ikhlas';
import {expectWords, score} from '../reciteScreens';
import {expect, test} from '../support';

test('7. Al-Ikhlas with one wrong word on normal: that word is red, and 14 of 15 scores 93', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('Recite');
  await app.press(/Choose another/);
  await page.getByLabel('Surah name or number').fill('ikhlas');
  await app.press(/Al-Ikhlas/);
  await expect(page.getByRole('radio', {name: 'Normal'})).toBeChecked();
  await app.press('Start reciting');
  await expectWords(page, '112:1-4').toBe('...............');

  await app.say(ikhlasWithSlip());
  await expect(score(page)).toHaveText('93%');
  await expectWords(page, '112:1-4').toBe('GGRGGGGGGGGGGGG');
  await expect(page.getByTestId(/^count:/)).toHaveText([
    /\D14correct/,
    /\D1wrong/,
    /\D0hinted/,
    /\D0unclear/,
  ]);
  await expect(page.getByText('never replace a qualified')).toBeVisible();
  expect(await app.microphoneIsOpen()).toBe(false);
});
