import {DAY_SKY, NIGHT_SKY} from '../../src/theme/skies';
import {THEMES} from '../../src/theme/themes';

const TEXT = 4.5;
const CONTROLS = 3;

/** WCAG 2's relative luminance. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: string[]) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function pairsUnder(least: number, inks: string[], grounds: string[]) {
  return inks.flatMap(ink =>
    grounds
      .filter(ground => !(contrast(ink, ground) >= least))
      .map(ground => `${ink} on ${ground}`),
  );
}

test('the measure agrees with WCAG', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(pairsUnder(TEXT, ['#767676', '#777777'], ['#FFFFFF'])).toEqual([
    '#777777 on #FFFFFF',
  ]);
});

describe.each(Object.values(THEMES))(
  'the $name theme',
  ({colors, washes, page}) => {
    const tones = Object.keys(washes);

    test('every ink reads on every ground', () => {
      const inks = [...tones, 'text', 'soft', 'muted', 'deep'].map(
        ink => colors[ink],
      );
      expect(
        pairsUnder(TEXT, inks, [
          colors.ground,
          colors.surface,
          colors.card,
          page.paper,
        ]),
      ).toEqual([]);
    });

    test('chips, banners and buttons read', () => {
      expect(
        tones.flatMap(tone =>
          pairsUnder(TEXT, [colors[tone], colors.text], [washes[tone]]),
        ),
      ).toEqual([]);
      expect(
        pairsUnder(TEXT, [colors.onPrimary], [colors.primary, colors.danger]),
      ).toEqual([]);
    });

    test('a word reads in every colour, under the wash too', () => {
      expect(
        pairsUnder(
          TEXT,
          [page.ink, page.green, page.red, page.amber, page.grey],
          [page.paper, page.wash],
        ),
      ).toEqual([]);
    });

    test("an ayah's number reads, in a marked ayah too", () => {
      expect(
        pairsUnder(TEXT, [page.marker], [page.paper, page.ornamentWash]),
      ).toEqual([]);
    });

    test('words that are only context still read', () => {
      expect(pairsUnder(TEXT, [page.faded], [page.paper])).toEqual([]);
    });

    test('the edges of controls and the rings can be seen', () => {
      expect(
        pairsUnder(
          CONTROLS,
          [colors.outline, colors.ring],
          [colors.ground, colors.surface, colors.card],
        ),
      ).toEqual([]);
    });
  },
);

test.each([DAY_SKY, NIGHT_SKY])('a title reads all over the sky', sky => {
  expect(
    pairsUnder(
      TEXT,
      [sky.text, sky.softText],
      [sky.top, sky.horizon, sky.farDune, sky.nearDune],
    ),
  ).toEqual([]);
});
