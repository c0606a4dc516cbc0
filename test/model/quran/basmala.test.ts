import {
  SURAH_COUNT,
  ayahText,
  basmalaText,
  getSurah,
} from '../../../src/model/quran';

it("doubles the basmala's ba exactly where the surah before ends in a bare one", () => {
  const surahs = Array.from({length: SURAH_COUNT - 1}, (_, i) => i + 2);
  const afterBareBa = surahs.filter(surah =>
    /ب[\u06e4\u06e9\s]*$/.test(ayahText(getSurah(surah).firstAyah - 1)),
  );
  expect(afterBareBa).toEqual([95, 97]);
  expect(surahs.filter(surah => basmalaText(surah) !== ayahText(0))).toEqual(
    afterBareBa,
  );
  expect(basmalaText(95).startsWith('ب\u0651\u0650')).toBe(true);
});
