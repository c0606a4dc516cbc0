import {aPrayer, storeSessions} from '../standins/sessions';
import {expect, test} from './support';

test('an open tab follows midnight and a change of time zone', async ({
  app,
  page,
}) => {
  const devtools = await page.context().newCDPSession(page);
  const flyTo = (timezoneId: string) =>
    devtools.send('Emulation.setTimezoneOverride', {timezoneId});
  async function rowOnReturn() {
    await app.tab('Recite');
    await app.tab('Prayer');
    return page.getByRole('button', {name: /Al-Mulk 1–5/});
  }
  await flyTo('Asia/Riyadh');
  await page.clock.setSystemTime('2027-03-10T20:00Z');
  const prayer = aPrayer('p', ['67:1-5'], {
    startedAt: '2027-03-10T18:00:00.000Z',
  });
  await app.open({seed: documents => storeSessions(documents, [prayer])});
  await expect(await rowOnReturn()).toContainText(/Today.*9:00/);

  await page.clock.setSystemTime('2027-03-11T08:00Z');
  await expect(await rowOnReturn()).toContainText(/Yesterday.*9:00/);

  await flyTo('Europe/London');
  await expect(await rowOnReturn()).toContainText(/Yesterday.*6:00/);
});
