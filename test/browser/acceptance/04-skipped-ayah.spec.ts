import {wordText} from '../../../src/model/quran';
import {Script, wordsIn} from '../../standins/script';
import {coloursOf, holdToStop, startListening, status} from '../prayerScreens';
import {expect, test} from '../support';

test('4. A skipped ayah turns red, and green when he returns to it', async ({
  app,
  page,
}) => {
  await app.open();
  await startListening(app);
  await app.say(new Script().recite('67:1-3').recite('67:5'));
  await expect(status(page)).toContainText('Off-track');
  await expect.poll(() => coloursOf(page, '67:4')).toBe('red');
  await expect(page.getByText('He went on at ayah 5')).toBeVisible();
  await expect(page.getByTestId('prompt')).toHaveText(
    wordsIn('67:4').slice(0, 4).map(wordText).join(' '),
  );

  await app.say(new Script().recite('67:4'));
  await expect(status(page)).toContainText('Following');
  await expect.poll(() => coloursOf(page, '67:1-4')).toBe('green');

  await holdToStop(app);
  await expect(page.getByRole('listitem')).toHaveText([
    /Skipped Al-Mulk 4, then returned/,
  ]);
});
