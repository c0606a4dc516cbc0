import {getPageOutline} from '../../src/model/quran';
import {Script} from '../standins/script';
import {shownPage} from './mushafPage';
import {startListening} from './prayerScreens';
import {expect, test} from './support';

test.use({contextOptions: {reducedMotion: 'no-preference'}});

/** Runs in the browser: on each frame until the next page has come in, its words and the gap before it. */
async function watchTurn(leaving: Element) {
  const coming = document.querySelector('[data-testid="page:563"]');
  const frames = [];
  do {
    await new Promise(requestAnimationFrame);
    const {left, right} = coming.getBoundingClientRect();
    const words = coming.querySelectorAll('[data-testid^="word:"]').length;
    frames.push({
      left,
      words,
      gap: leaving.getBoundingClientRect().left - right,
    });
  } while (frames.at(-1).left < 0);
  return frames;
}

test('in prayer the next page is drawn ahead, and its turn shows no blank', async ({
  app,
  page,
}) => {
  const {wordCount} = getPageOutline(563);
  await app.open();
  await startListening(app);
  await app.say(new Script().recite('67:10-11').pause(0.5));
  await expect(shownPage(page, 562)).toBeInViewport({ratio: 1});
  await expect(page.getByTestId('page:563').getByTestId(/^word:/)).toHaveCount(
    wordCount,
  );

  const watching = shownPage(page, 562).evaluate(watchTurn);
  await app.say(new Script().recite('67:12').pause(1), {speed: 4});
  const frames = await watching;
  expect(frames[0].left).toBe(-390);
  expect(
    frames.filter(({words, gap}) => words < wordCount || Math.abs(gap) > 1),
  ).toEqual([]);
});
