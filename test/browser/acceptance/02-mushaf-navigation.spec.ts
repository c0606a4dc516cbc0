import {indexButton, shownPage} from '../mushafPage';
import {expect, test} from '../support';

test('2. Searching "604" opens the last page, and "605" has no match', async ({
  app,
  page,
}) => {
  await app.open();
  await indexButton(page).click();
  await page.getByRole('searchbox').fill('604');
  await app.press(/^Page 604/);
  await expect(shownPage(page, 604)).toBeInViewport({ratio: 0.99});

  await indexButton(page).click();
  await page.getByRole('searchbox').fill('605');
  await expect(page.getByText('No match')).toBeVisible();
});
