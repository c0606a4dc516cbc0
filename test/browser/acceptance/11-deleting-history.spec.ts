import {aPrayer, aRecitation, storeSessions} from '../../standins/sessions';
import {swipeRow} from '../prayerScreens';
import {expect, test} from '../support';

test('11. A deleted session is gone, and deleting all shows the empty message', async ({
  app,
  page,
}) => {
  const rows = page.getByRole('button', {name: /Al-Mulk|Al-Ikhlas/});
  const confirm = () =>
    page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await app.open({
    seed: documents =>
      storeSessions(documents, [
        aPrayer('p', ['67:1-5']),
        aRecitation('r', '112:1-4', [2]),
      ]),
  });
  await app.tab('Record');
  await expect(rows).toHaveCount(2);
  await page.getByRole('radio', {name: 'Prayers'}).click();
  await expect(rows).toHaveText([/Al-Mulk 1–5/]);

  await swipeRow(page, /Al-Mulk/, -140);
  await app.press('Delete');
  await confirm();
  await expect(page.getByText('No prayers yet.')).toBeVisible();
  await app.relaunch();
  await app.tab('Record');
  await expect(rows).toHaveText([/Al-Ikhlas 1–4/]);

  await app.press('Edit the list');
  await app.press('Delete Al-Ikhlas 1–4');
  await confirm();
  await expect(
    page.getByText('Nothing yet: follow a prayer or recite.'),
  ).toBeVisible();
  expect(
    Object.keys(await app.stored()).filter(key => key.includes('/')),
  ).toEqual([]);
});
