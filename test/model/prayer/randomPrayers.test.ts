import fc from 'fast-check';
import {AYAH_COUNT, ayahKey, ayahText, getAyah} from '../../../src/model/quran';
import {follow, imam} from '../../support/prayer';

const LENGTH = 6;
const texts = Array.from({length: AYAH_COUNT}, (_, id) => ayahText(id));
const counts = new Map<string, number>();
texts.forEach(text => counts.set(text, (counts.get(text) ?? 0) + 1));

/** Within one surah, with ayahs that the ear can tell from every other. */
const starts = texts
  .map((_, id) => id)
  .filter(id => id >= 7 && id + LENGTH <= AYAH_COUNT)
  .filter(id =>
    Array.from({length: LENGTH}, (_, i) => getAyah(id + i)).every(
      ayah =>
        ayah.surah === getAyah(id).surah &&
        ayah.wordCount >= 3 &&
        counts.get(texts[ayah.id]) === 1,
    ),
  );

const ORDERS = {
  plain: [0, 1, 2, 3, 4, 5],
  repeat: [0, 1, 2, 2, 3, 4, 5],
  back: [0, 1, 2, 3, 1, 2, 3, 4, 5],
  skip: [0, 1, 3, 4, 5],
  return: [0, 1, 3, 2, 3, 4, 5],
};

const rakah = fc.record({
  start: fc.noBias(fc.nat(starts.length - 1)).map(i => starts[i]),
  kind: fc.constantFrom(...(Object.keys(ORDERS) as (keyof typeof ORDERS)[])),
});

it('gives the right rows and reds for random prayers with misheard sounds', () => {
  fc.assert(
    fc.property(
      fc.array(rakah, {minLength: 1, maxLength: 3}),
      fc.nat(),
      (rakahs, seed) => {
        const script = imam({seed, misheard: 0.06, confidence: 0.8});
        rakahs.forEach(({start, kind}) =>
          script.rakah(...ORDERS[kind].map(i => ayahKey(start + i))),
        );
        const prayer = follow(script.salam());

        const span = (from: number, to: number) =>
          `${ayahKey(from)}-${getAyah(to).number}`;
        expect(prayer.spans).toEqual(
          rakahs.map(({start, kind}) =>
            kind === 'skip'
              ? `${span(start, start + 1)} ${span(start + 3, start + 5)}`
              : span(start, start + 5),
          ),
        );
        const slipped = rakahs.filter(
          ({kind}) => kind === 'skip' || kind === 'return',
        );
        expect(prayer.everRed).toEqual(
          slipped.map(({start}) => ayahKey(start + 2)),
        );
        expect(
          prayer.rows.flatMap(row => row.slips.map(slip => slip.returned)),
        ).toEqual(slipped.map(({kind}) => kind === 'return'));
        expect(prayer.rows.every(row => row.fatihaComplete)).toBe(true);
      },
    ),
    {seed: 1448, numRuns: 40, endOnFailure: true},
  );
});
