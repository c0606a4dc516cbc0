import type {Page} from '@playwright/test';
import {wordsIn} from '../standins/script';
import {readMarks} from './mushafPage';
import {expect, type Masma} from './support';

export async function startListening(app: Masma) {
  await app.tab('Prayer');
  await app.press('Start listening');
}

export async function holdToStop({page}: Masma) {
  await page.getByRole('button', {name: 'Hold to stop'}).hover();
  await page.mouse.down();
  await expect(
    page.getByRole('heading', {name: 'Prayer summary'}),
  ).toBeVisible();
  await page.mouse.up();
}

export const status = (page: Page) => page.getByRole('status');

/** The colours among a passage's words, such as "green" or "green red". */
export async function coloursOf(page: Page, passage: string) {
  const marks = await readMarks(page);
  return [...new Set(wordsIn(passage).map(word => marks[word]))].join(' ');
}

export async function swipeRow(page: Page, name: RegExp, by: number) {
  const {x, y, width, height} = (await page
    .getByRole('button', {name})
    .boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + by, y + height / 2, {steps: 8});
  await page.mouse.up();
}
