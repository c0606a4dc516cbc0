import {
  pagePortion,
  portionAfter,
} from '../../../src/model/memorisation/portions';
import {AYAH_COUNT, ayahId, pageOfAyah} from '../../../src/model/quran';
import {segment} from '../../standins/sessions';

test.each([
  [562, '67:1-12'],
  [564, '67:27-30'],
  [48, '2:282'],
])('page %d is recited as %s', (page, passage) => {
  expect(pagePortion(page)).toEqual(segment(passage));
});

test('going on from portion to portion covers the Quran once, a page at most at a time', () => {
  let portion = pagePortion(1);
  for (let next = 0; next < AYAH_COUNT; portion = portionAfter(portion)) {
    const {surah, fromAyah, toAyah} = portion;
    expect(ayahId(surah, fromAyah)).toBe(next);
    expect(pageOfAyah(ayahId(surah, toAyah))).toBe(pageOfAyah(next));
    next = ayahId(surah, toAyah) + 1;
  }
  expect(portion).toEqual(pagePortion(1));
});
