import {expect, test} from './support';

test('a surah is found by name or by scrolling, an ayah is typed in any digits, and a juz sets both', async ({
  app,
  page,
}) => {
  const dialog = page.getByRole('dialog');
  const surah = (name: RegExp) => dialog.getByRole('button', {name});
  await app.open();
  await app.tab('Prayer');
  await app.press('Set the position');

  await surah(/Al-Baqarah/).click();
  await page.getByRole('searchbox').fill('115');
  await expect(dialog).toContainText('No match');
  expect(await app.accessibilityFaults()).toEqual([]);
  await page.getByRole('searchbox').fill('yaseen');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('searchbox')).toBeHidden();

  await surah(/Ya-Sin/).click();
  await expect(surah(/Ya-Sin 83 ayahs/)).toBeInViewport();
  await page.mouse.wheel(0, 10_000);
  await expect(surah(/^114/)).toBeInViewport();
  await page.mouse.click(4, 400);
  await expect(page.getByRole('searchbox')).toBeHidden();

  const ayah = dialog.getByRole('textbox', {name: 'Ayah'});
  for (const wrong of ['84', '', '2.5']) {
    await ayah.fill(wrong);
    await expect(dialog.getByRole('alert')).toHaveText(
      'Enter a number from 1 to 83.',
    );
  }
  await ayah.fill(' ٢٥');
  await app.press('Ayah: one more');
  await expect(ayah).toHaveValue('26');
  await expect(dialog.getByRole('alert')).toBeHidden();

  await dialog.getByRole('textbox', {name: 'Juz'}).fill('31');
  await expect(dialog.getByRole('button', {name: 'Save'})).toBeDisabled();
  await dialog.getByRole('textbox', {name: 'Juz'}).fill('6');
  await app.press('Save');
  await expect(page.getByText('An-Nisa 148')).toBeVisible();
});
