import type {Page} from '@playwright/test';
import type {RecitationSetup} from '../../src/model/memorisation/session';
import {wordsIn} from '../standins/script';
import {segment} from '../standins/sessions';
import {readMarks, wordOn} from './mushafPage';
import {expect, type Launch, type Masma} from './support';

/** For `seed`: the passage was chosen at an earlier launch. */
export function chosen(
  passage: string,
  setup: Partial<RecitationSetup> = {},
): Launch['seed'] {
  const data: RecitationSetup = {
    ...segment(passage),
    strictness: 'normal',
    blockUntilCorrected: false,
    isChild: false,
    ...setup,
  };
  return (_, storage) =>
    storage.setItem('recite', JSON.stringify({version: 1, data}));
}

export async function startReciting(app: Masma) {
  await app.tab('Recite');
  await app.press('Start reciting');
}

export async function engineIsReady(app: Masma) {
  await expect
    .poll(async () => 'engine' in (await app.stored()), {timeout: 60_000})
    .toBe(true);
}

const LETTERS: Record<string, string> = {
  green: 'G',
  red: 'R',
  amber: 'A',
  grey: '?',
  hidden: '.',
};

/** A passage on the screen in front, a letter a word: "GGRA?..". */
export function expectWords(page: Page, passage: string) {
  return expect.poll(async () => {
    const marks = await readMarks(page);
    return wordsIn(passage)
      .map(word => LETTERS[marks[word]] ?? '-')
      .join('');
  });
}

export async function tapWord(page: Page, word: number) {
  await wordOn(page, word).scrollIntoViewIfNeeded();
  const {x, y, width, height} = (await wordOn(page, word).boundingBox())!;
  await page.mouse.click(x + width / 2, y + height / 2);
}

export const score = (page: Page) =>
  page.getByRole('progressbar', {name: 'Score'});
export const findings = (page: Page) => page.getByTestId('findings');
