import {Script} from '../../standins/script';
import {holdToStop, startListening} from '../prayerScreens';
import {expect, test, type Masma} from '../support';

const QUESTION = 'Help it hear better?';

/** A phone that would upload, if it were allowed to. */
const FRESH = {consent: 'unasked', sampled: true, network: 'wifi'} as const;

async function followAPrayer(app: Masma) {
  await startListening(app);
  await app.say(new Script().recite('67:1-2'));
  await holdToStop(app);
}

const storedConsent = async (app: Masma) =>
  JSON.parse((await app.stored()).consent).data;

test('1. After "No, thanks" the question never returns and nothing is queued', async ({
  app,
  page,
}) => {
  await app.open(FRESH);
  await expect(page.getByText(QUESTION)).toBeVisible();
  await expect(page.getByRole('checkbox')).not.toBeChecked();

  await page.getByRole('checkbox').click();
  await app.press('No, thanks');
  await followAPrayer(app);
  expect(await app.uploadCalls()).toEqual([]);
  await app.relaunch();

  await expect(
    page.getByRole('tab', {name: 'Mushaf', selected: true}),
  ).toBeVisible();
  await expect(page.getByText(QUESTION)).toHaveCount(0);
  expect(await storedConsent(app)).toMatchObject({
    asked: true,
    agreed: false,
    childAgreed: false,
    sampled: true,
  });
  expect(await app.stored()).not.toHaveProperty('uploads');
});

test('after "I agree" the same prayer is sent, and the parent\'s box is kept', async ({
  app,
  page,
}) => {
  await app.open(FRESH);
  await page.getByRole('checkbox').click();
  await app.press('I agree');
  await followAPrayer(app);

  await expect.poll(() => app.uploadCalls()).toMatchObject([{call: 'send'}]);
  expect(await app.stored()).toHaveProperty('uploads');
  expect(await storedConsent(app)).toMatchObject({
    agreed: true,
    childAgreed: true,
  });
});
