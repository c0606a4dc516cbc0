import {createI18n} from '../../src/i18n/createI18n';
import {createFormats} from '../../src/i18n/formats';
import {ayahId} from '../../src/model/quran';

const [en, ar] = (['en', 'ar'] as const).map(language =>
  createFormats(createI18n(language).t, language),
);

test('names places in each language, with its own digits', () => {
  expect([en.ayah(ayahId(67, 3)), ar.ayah(ayahId(67, 3))]).toEqual([
    'Al-Mulk 3',
    'الملك ٣',
  ]);
  expect(en.place(ayahId(4, 148))).toBe('Juz 6 · page 102');
  expect(ar.place(ayahId(4, 148))).toBe('الجزء ٦، صفحة ١٠٢');
  expect(ar.passage({surah: 67, fromAyah: 1, toAyah: 30})).toBe('الملك ١–٣٠');
  expect(en.passage({surah: 2, fromAyah: 255, toAyah: 255})).toBe(
    'Al-Baqarah 255',
  );
  expect([en.percent(93), ar.percent(93)]).toEqual(['93%', '٩٣٪']);
});

test.each([
  [1, '1 second', 'ثانية واحدة'],
  [59.6, '1 minute', 'دقيقة واحدة'],
  [120, '2 minutes', 'دقيقتان'],
  [300, '5 minutes', '٥ دقائق'],
  [1560, '26 minutes', '٢٦ دقيقة'],
  [3590, '1 hour', 'ساعة واحدة'],
  [7500, '2 hours 5 minutes', 'ساعتان و٥ دقائق'],
])('%d seconds is "%s"', (seconds, english, arabic) => {
  expect([en.duration(seconds), ar.duration(seconds)]).toEqual([
    english,
    arabic,
  ]);
});

test.each([
  ['2027-03-10T00:01', 'Today', 'اليوم'],
  ['2027-03-09T23:59', 'Yesterday', 'أمس'],
  ['2027-03-04T21:00', 'Thursday', 'الخميس'],
  ['2027-03-03T21:00', 'March 3', '٣ مارس'],
  ['2027-03-12T21:00', 'March 12', '١٢ مارس'],
  ['2026-12-31T21:00', 'December 31, 2026', '٣١ ديسمبر ٢٠٢٦'],
])(
  'just after midnight on 10 March 2027, %s is "%s"',
  (time, english, arabic) => {
    const now = '2027-03-10T00:05';
    expect([en.day(time, now), ar.day(time, now)]).toEqual([english, arabic]);
  },
);

test('a value goes into a string as it is', () => {
  expect(createI18n('en').t('numberField.more', {label: "<Rak'ah> & 1"})).toBe(
    "<Rak'ah> & 1: one more",
  );
});

test.each([
  [3, 'Al-Mulk 3', 'الآية ٣ من سورة الملك'],
  [4, 'Al-Mulk 3–4', 'الآيتين ٣ و٤ من سورة الملك'],
  [5, 'Al-Mulk 3–5', 'الآيات ٣–٥ من سورة الملك'],
  [31, 'Al-Mulk 3 – Al-Qalam 1', 'الملك ٣ – القلم ١'],
])('67:3–%d is cited as "%s"', (last, ...cited) => {
  const from = ayahId(67, 3);
  expect([en, ar].map(({cite}) => cite(from, from + last - 3))).toEqual(cited);
});
