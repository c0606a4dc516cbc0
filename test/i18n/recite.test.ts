import {noteText, reasonText} from '../../src/components/Review/wording';
import {createI18n} from '../../src/i18n/createI18n';
import {LANGUAGES} from '../../src/i18n/languages';
import {wordResultSchema} from '../../src/model/memorisation/result';
import {isConsonant, SOUNDS} from '../../src/model/pronunciation';
import {tajweedNoteSchema} from '../../src/model/tajweed/note';

const inLanguage = language => createI18n(language).getFixedT(null, 'recite');

/** One value for each code of a union, with its other fields filled in. */
function everyCode(union) {
  return union.options.flatMap(({shape}) => {
    const fields = Object.entries<any>(shape).map(([key, field]) => [
      key,
      [2.5, 'ع', 'fatha', field.value].find(
        value => field.safeParse(value).success,
      ),
    ]);
    return (shape.code.options ?? [shape.code.value]).map(code =>
      union.parse({...Object.fromEntries(fields), code}),
    );
  });
}

test.each(LANGUAGES)(
  'every reason and note has a whole sentence of its own in %s',
  language => {
    const t = inLanguage(language);
    const sentences = [
      ...everyCode(wordResultSchema.shape.reason).map(each =>
        reasonText(t, each),
      ),
      ...everyCode(tajweedNoteSchema).map(each => noteText(t, each)),
    ];
    expect(new Set(sentences).size).toBe(sentences.length);
    expect(sentences.length).toBeGreaterThan(18);
    expect(sentences.filter(text => /{{| {2}|[^.]$/.test(text))).toEqual([]);
  },
);

test('letters are called by their names', () => {
  const reason = {code: 'wrongLetter', expected: 'ع', heard: 'ء'} as const;
  expect(reasonText(inLanguage('en'), reason)).toBe(
    'The ‘ayn\u00a0(ع) was heard as hamza\u00a0(ء).',
  );
  expect(reasonText(inLanguage('ar'), reason)).toBe('سمعنا الهمزة بدل العين.');
  expect(
    Object.keys(inLanguage('ar')('sounds', {returnObjects: true})),
  ).toEqual(expect.arrayContaining(SOUNDS.filter((_, i) => isConsonant(i))));
});
