import type {Page} from '@playwright/test';
import {createI18n} from '../../src/i18n/createI18n';
import {expect, test} from './support';
import {firstLaunch} from './tours/firstLaunch';
import {memorisation} from './tours/memorisation';
import {tarawih} from './tours/tarawih';
import type {Guide} from './tours/tour';
import {troubles} from './tours/troubles';

const SMALL = {width: 320, height: 568};
const ON_ITS_SIDE = {width: 844, height: 390};

/** Each tour has a look of its own, which keeps the suite quick. */
const TOURS = [
  [firstLaunch, 'ar', 'paper', SMALL],
  [tarawih, 'ar', 'dark', ON_ITS_SIDE],
  [memorisation, 'en', 'light', SMALL],
  [troubles, 'en', 'dark', SMALL],
] as const;

/** Controls that are too small for a thumb, and anything that runs off the screen's side. */
function misfits(page: Page) {
  return page
    .locator(
      ':is([role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=heading]):not([aria-hidden=true] *, :empty)',
    )
    .filter({visible: true})
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const {left, right, width, height} = element.getBoundingClientRect();
          return (
            left < 0 ||
            right > innerWidth ||
            (element.role !== 'heading' && Math.min(width, height) < 44)
          );
        })
        .map(element => element.ariaLabel ?? element.textContent),
    );
}

for (const [{name, launch, walk}, language, theme, viewport] of TOURS) {
  test(`${name}: every screen is accessible and fits`, async ({app, page}) => {
    test.slow();
    await page.setViewportSize(viewport);
    await app.open({...launch, language, theme});
    await walk({
      app,
      page,
      t: createI18n(language).t as Guide['t'],
      async see(screen, text) {
        await page
          .getByText(text)
          .and(page.locator(':not([aria-hidden=true] *)'))
          .filter({visible: true})
          .first()
          .waitFor();
        expect.soft(await app.accessibilityFaults(), screen).toEqual([]);
        expect.soft(await misfits(page), screen).toEqual([]);
      },
    });
  });
}
