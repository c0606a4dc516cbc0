import {PAGE_COUNT} from '../../src/model/quran';
import {layOutPage, tokensOf} from '../../src/model/quran/layout';
import {QURAN_FONT} from '../../src/theme/typography';
import {shownPage} from './mushafPage';
import {expect, test} from './support';

test.use({deviceScaleFactor: 3});

/** Runs in the browser. It turns through the whole book without waiting for frames, which keeps it quick. */
async function inspectPages({book, font}) {
  const faults = [];
  const inks = new Map();
  const range = document.createRange();
  const ruler = document.createElement('canvas').getContext('2d');
  await document.fonts.load(`100px ${font}`);
  Object.assign(ruler, {
    font: `100px ${font}`,
    textAlign: 'center',
    direction: 'rtl',
  });

  function measure(element) {
    const text = element.textContent;
    if (!inks.has(text)) {
      inks.set(text, ruler.measureText(text));
    }
    const metrics = inks.get(text);
    range.selectNodeContents(element);
    const [run, box] = [
      range.getBoundingClientRect(),
      element.getBoundingClientRect(),
    ];
    const size = parseFloat(element.style.fontSize);
    const [across, down] = [run.width / metrics.width, size / 100];
    const [centre, baseline] = [
      run.x + run.width / 2,
      run.y + metrics.fontBoundingBoxAscent * down,
    ];
    const ink = {
      left: centre - metrics.actualBoundingBoxLeft * across,
      right: centre + metrics.actualBoundingBoxRight * across,
      top: baseline - metrics.actualBoundingBoxAscent * down,
      bottom: baseline + metrics.actualBoundingBoxDescent * down,
    };
    return {
      text,
      run,
      box,
      ink,
      size,
      isToken: /^(word|marker|sign)/.test(element.dataset.testid),
    };
  }

  const within = (inner, outer) =>
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom;

  for (const [index, expected] of JSON.parse(book).entries()) {
    const sheet = document.querySelector(
      `[data-testid="page:${index + 1}"]:not([aria-hidden=true])`,
    );
    const check = (holds, fault) =>
      holds || faults.push(`page ${index + 1}: ${fault}`);
    const texts = [...sheet.querySelectorAll('[data-testid*=":"]')].map(
      measure,
    );
    const edges = sheet.getBoundingClientRect();
    let [floorAbove, floor] = [-Infinity, -Infinity];

    texts.forEach(({text, run, box, ink, size}, at) => {
      const sameLine = texts[at - 1]?.box.top === box.top;
      [floorAbove, floor] = [
        sameLine ? floorAbove : floor,
        Math.max(floor, ink.bottom),
      ];
      check(run.height < 2 * size, `${text} wraps`);
      check(within(ink, box) && within(ink, edges), `${text} is clipped`);
      check(
        !sameLine || run.right < texts[at - 1].run.left,
        `${text} overlaps the word before`,
      );
      check(ink.top > floorAbove, `${text} overlaps the line above`);
    });

    const tokens = texts.filter(({isToken}) => isToken);
    check(
      texts.length - tokens.length === expected.headings,
      'a heading is missing',
    );
    check(
      tokens.map(({text}) => text).join(' ') === expected.text,
      'the text differs',
    );

    document.body.dispatchEvent(
      new KeyboardEvent('keydown', {key: 'ArrowLeft', bubbles: true}),
    );
    await Promise.resolve();
  }

  const specimen = Object.assign(document.createElement('p'), {
    id: 'specimen',
    textContent: [...inks.keys()].join(' '),
  });
  specimen.style.fontFamily = font;
  document.body.append(specimen);
  return faults;
}

/** The fonts that Chromium really took glyphs from. One that the Hafs font lacked would bring in another. */
async function fontsOfSpecimen(page) {
  const tools = await page.context().newCDPSession(page);
  const {root} = await tools.send('DOM.getDocument');
  await tools.send('CSS.enable');
  const node = await tools.send('DOM.querySelector', {
    nodeId: root.nodeId,
    selector: '#specimen',
  });
  const {fonts} = await tools.send('CSS.getPlatformFontsForNode', node);
  return fonts.map(font => font.postScriptName);
}

test('all 604 pages are drawn with no overlapping, clipped or missing glyph', async ({
  app,
  page,
}) => {
  test.slow();
  const book = Array.from({length: PAGE_COUNT}, (_, index) =>
    layOutPage(index + 1),
  ).map(lines => ({
    text: lines
      .flatMap(tokensOf)
      .map(({text}) => text)
      .join(' '),
    headings: lines.filter(line => line.type !== 'text').length,
  }));
  await app.open({settings: {translation: false}});
  await expect(shownPage(page, 1)).toBeVisible();

  const faults = await page.evaluate(inspectPages, {
    book: JSON.stringify(book),
    font: QURAN_FONT,
  });
  expect(faults.slice(0, 20)).toEqual([]);
  expect(await fontsOfSpecimen(page)).toEqual([QURAN_FONT]);
});
