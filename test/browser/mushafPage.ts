import type {Page} from '@playwright/test';
import type {WordMark} from '../../src/stores/marks';

const DRAWN_PAGES = '[data-testid^="page:"]:not([aria-hidden=true] *)';

/** A page of the mushaf, while it is in view and not waiting beside the screen. */
export function shownPage(page: Page, number: number) {
  return page.locator(
    `[data-testid="page:${number}"]:not([aria-hidden=true], [aria-hidden=true] *)`,
  );
}

/** A word on the screen in front, on any of its drawn pages. */
export function wordOn(page: Page, id: number, mark?: WordMark) {
  return page.locator(
    `${DRAWN_PAGES} [data-testid^="word:${id}:${mark ?? ''}"]`,
  );
}

/** The mark of each drawn word, by its id. */
export function readMarks(page: Page): Promise<Record<number, WordMark>> {
  return page.evaluate(
    selector =>
      Object.fromEntries(
        [...document.querySelectorAll<HTMLElement>(selector)].map(word =>
          word.dataset.testid!.split(':').slice(1),
        ),
      ),
    `${DRAWN_PAGES} [data-testid^="word:"]`,
  );
}

export function indexButton(page: Page) {
  return page.getByRole('button', {name: /Open the index|افتح الفهرس/});
}
