import {Script} from '../../standins/script';
import {shownPage} from '../mushafPage';
import {holdToStop, startListening, status} from '../prayerScreens';
import {expect, test} from '../support';

test('5. A takbir pauses on the next ayah, and al-Fatiha opens a new row in the summary', async ({
  app,
  page,
}) => {
  await app.open();
  await startListening(app);
  await app.say(new Script().recite('1:2-7').recite('67:1-2').say('takbir'));
  await expect(status(page)).toContainText('Paused');
  await expect(page.getByRole('heading', {name: 'Al-Mulk 3'})).toBeVisible();

  await app.say(new Script().recite('1:2-4'));
  await expect(shownPage(page, 1)).toBeVisible();
  await expect(page.getByText('Rak’ah 2')).toBeVisible();
  await app.say(new Script().recite('1:5-7').recite('112:1-4'));

  await holdToStop(app);
  await expect(page.getByRole('listitem')).toHaveText([
    /Al-Mulk 1–2.*Al-Fatihah complete/,
    /Al-Ikhlas 1–4.*Al-Fatihah complete/,
  ]);
  await app.press(/Al-Ikhlas 1–4/);
  await expect(shownPage(page, 604)).toBeVisible();
});
