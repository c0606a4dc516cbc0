import {expect, test, type Masma} from './support';

const choose = (app: Masma, name: string) =>
  app.page.getByRole('radio', {name}).click();

test('settings take effect at once and outlast a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await app.press('Settings');
  await choose(app, 'Dark');
  await choose(app, 'Portrait');
  await page.getByRole('switch', {name: 'English translation'}).click();
  await choose(app, 'العربية');

  await expect(page.getByRole('heading', {name: 'الإعدادات'})).toHaveCSS(
    'color',
    'rgb(233, 230, 220)',
  );
  const back = await page.getByRole('button', {name: 'رجوع'}).boundingBox();
  expect(back!.x).toBeGreaterThan(300);

  await app.relaunch();
  await app.press('الإعدادات');
  await expect(page.getByRole('radio', {checked: true})).toContainText([
    'داكن',
    'العربية',
    'عمودي',
  ]);
  await expect(page.getByRole('switch').first()).not.toBeChecked();
  expect(await app.system()).toMatchObject({orientation: 'portrait'});
});

test('Settings opens from every tab', async ({app, page}) => {
  await app.open();
  for (const tab of ['Mushaf', 'Prayer', 'Recite', 'Record'] as const) {
    await app.tab(tab);
    await app.press('Settings');
    await expect(page.getByRole('heading', {name: 'Appearance'})).toBeVisible();
    await app.press('Back');
  }
});

test('a screen that crashes offers to go on, and nothing is lost', async ({
  app,
  page,
}) => {
  await app.open({theme: 'light'});
  const before = await app.stored();
  const mend = await page.evaluateHandle(() => {
    const {getHours} = Date.prototype;
    Object.assign(Date.prototype, {getHours: null});
    return () => Object.assign(Date.prototype, {getHours}) && undefined;
  });

  await app.tab('Prayer');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  expect(await app.accessibilityFaults()).toEqual([]);
  await mend.evaluate(run => run());
  await app.press('Go on');

  await app.tab('Prayer');
  await expect(
    page.getByRole('heading', {name: 'Prayer', exact: true}),
  ).toBeVisible();
  expect(await app.stored()).toMatchObject(before);
});

test.describe('on a phone set to Arabic', () => {
  test.use({locale: 'ar-EG'});

  test('the first question is asked in Arabic, and can be read in English', async ({
    app,
    page,
  }) => {
    await app.open({consent: 'unasked'});
    await expect(page.getByRole('heading')).toHaveText(
      'هل تساعدنا على تحسين مَسمَع؟',
    );
    await app.press('English');
    await expect(page.getByRole('heading')).toHaveText('Help it hear better?');
  });
});
