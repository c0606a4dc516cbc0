import {Script} from '../../standins/script';
import {shownPage} from '../mushafPage';
import {holdToStop, startListening} from '../prayerScreens';
import {expect, test} from '../support';

test('6. With the khatma locked, a prayer that stops after al-Baqarah 25 has the next open at 2:26', async ({
  app,
  page,
}) => {
  const saying = (text: RegExp) => page.getByText(text).last();
  await app.open();
  await app.tab('Prayer');
  await app.press('Set the position');
  await page.getByRole('textbox', {name: 'Ayah'}).fill('287');
  await expect(page.getByRole('button', {name: 'Save'})).toBeDisabled();
  await page.getByRole('textbox', {name: 'Ayah'}).fill('٢٤');
  await app.press('Save');
  await page.getByRole('switch', {name: 'Lock this khatma'}).click();

  await startListening(app);
  await app.say(new Script().recite('1:2-7').recite('2:24-25').say('takbir'));
  await holdToStop(app);
  await expect(saying(/resumes at\s*Al-Baqarah 26/)).toBeVisible();
  await app.press('Undo');
  await expect(saying(/stayed at\s*Al-Baqarah 24/)).toBeVisible();
  await app.press('Redo');
  await expect(saying(/resumes at\s*Al-Baqarah 26/)).toBeVisible();

  await app.relaunch();
  await startListening(app);
  await expect(shownPage(page, 5)).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Al-Baqarah 26'}),
  ).toBeVisible();
});
