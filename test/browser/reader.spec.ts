import {ayahId, getAyah} from '../../src/model/quran';
import {indexButton, shownPage, wordOn} from './mushafPage';
import {expect, test} from './support';

const WHOLE = {ratio: 0.99};

async function tapAyah(page, surah, ayah) {
  const {x, y, width, height} = await wordOn(
    page,
    getAyah(ayahId(surah, ayah)).firstWord,
  ).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

async function dragAndHold(page, from, to) {
  await page.mouse.move(from, 300);
  await page.mouse.down();
  await page.mouse.move(to, 300, {steps: 10});
}

for (const language of ['en', 'ar'] as const) {
  test(`the page follows the finger, and the next lies on the left (${language})`, async ({
    app,
    page,
  }) => {
    await app.open({language, settings: {lastPage: 50}});
    await expect(shownPage(page, 50)).toBeInViewport(WHOLE);
    await dragAndHold(page, 60, 300);
    await expect
      .poll(async () => (await shownPage(page, 50).boundingBox()).x)
      .toBeGreaterThan(180);
    await expect(page.getByTestId('page:51')).toBeInViewport({ratio: 0.4});
    await page.mouse.up();
    await expect(shownPage(page, 51)).toBeInViewport(WHOLE);
    await expect(page.getByTestId('marked-ayah')).toHaveCount(0);

    await dragAndHold(page, 300, 60);
    await page.mouse.up();
    await expect(shownPage(page, 50)).toBeInViewport(WHOLE);
  });
}

test('arrow keys turn pages as far as the last, which is remembered', async ({
  app,
  page,
}) => {
  await app.open({settings: {lastPage: 603}});
  await expect(shownPage(page, 603)).toBeInViewport(WHOLE);
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await expect(indexButton(page)).toContainText('Al-IkhlasJuz 30 · page 604');

  await app.tab('Prayer');
  await page.keyboard.press('ArrowRight');
  await app.relaunch();
  await expect(shownPage(page, 604)).toBeInViewport(WHOLE);
});

test('tapping an ayah shows its meaning, and the sheet follows the page', async ({
  app,
  page,
}) => {
  await app.open({settings: {lastPage: 562}});
  await tapAyah(page, 67, 12);
  await expect(
    page.getByText(/^Indeed, those who fear their Lord unseen/),
  ).toBeInViewport(WHOLE);
  // The page has risen from under the sheet.
  await tapAyah(page, 67, 11);
  await expect(page.getByText(/^And they will admit their sin/)).toBeInViewport(
    WHOLE,
  );

  await page.keyboard.press('ArrowLeft');
  await expect(page.getByText('Al-Mulk 13')).toBeInViewport();
  await app.press('Close');
  await expect(page.getByText('Saheeh International')).toBeHidden();
});

test('without the translation there are no meanings, and a screen reader still reads by ayah', async ({
  app,
  page,
}) => {
  await app.open({settings: {lastPage: 562, translation: false}});
  await expect(
    page.getByRole('group', {name: /^Ayah \d+ · [\u0621-\u0652]/}),
  ).toHaveCount(12);
  await tapAyah(page, 67, 2);
  await expect(
    page.getByText('Meanings').or(page.getByLabel('Meanings')),
  ).toHaveCount(0);
});

test('the index opens a juz, a surah down its page, and an ayah', async ({
  app,
  page,
}) => {
  await app.open({language: 'ar'});
  await indexButton(page).click();
  await page.getByRole('radio', {name: 'الأجزاء'}).click();
  await page.getByText('الجزء ٣', {exact: true}).click();
  await expect(shownPage(page, 42)).toBeInViewport(WHOLE);

  await indexButton(page).click();
  await page.getByRole('searchbox').fill('الناس');
  await page.keyboard.press('Enter');
  await expect(indexButton(page)).toContainText('الناسالجزء ٣٠، صفحة ٦٠٤');

  await app.rotate();
  await indexButton(page).click();
  await page.getByRole('searchbox').fill('البقرة ٢٥٦');
  await page.keyboard.press('Enter');
  await expect(wordOn(page, getAyah(ayahId(2, 256)).firstWord)).toBeInViewport({
    ratio: 0.9,
  });
});

test('on its side a phone fills its width, and a tablet shows facing pages', async ({
  app,
  page,
}) => {
  await app.open({settings: {lastPage: 50}});
  await app.rotate();
  await expect
    .poll(
      async () =>
        (await page.getByLabel('Surah Al Imran').boundingBox())?.width,
    )
    .toBeGreaterThan(680);

  await page.setViewportSize({width: 1180, height: 820});
  await expect(shownPage(page, 49)).toBeInViewport(WHOLE);
  expect((await shownPage(page, 49).boundingBox()).x).toBeGreaterThan(
    (await shownPage(page, 50).boundingBox()).x,
  );
  await page.keyboard.press('ArrowLeft');
  await expect(shownPage(page, 52)).toBeInViewport(WHOLE);
});
