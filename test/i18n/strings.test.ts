import {readFileSync} from 'node:fs';
import {PRIVACY_PAGES} from '../../scripts/privacy/pages';
import {LANGUAGES} from '../../src/i18n/languages';
import {resources} from '../../src/i18n/resources';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(tree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

/** Each key, without its plural ending, with the names of the values that it takes. */
function valuesByKey(language) {
  const keys: Record<string, string[]> = {};
  for (const [key, text] of flatten(resources[language])) {
    const base = key.replace(PLURAL, '');
    keys[base] = [
      ...new Set([...(keys[base] ?? []), ...(text.match(/{{.+?}}/g) ?? [])]),
    ].sort();
  }
  return keys;
}

const stringsWhere = (language, fault: (text: string) => boolean) =>
  flatten(resources[language]).filter(([, text]) => fault(text));

test('every string is in both languages and takes the same values', () => {
  expect(Object.keys(valuesByKey('en')).length).toBeGreaterThan(100);
  expect(valuesByKey('ar')).toEqual(valuesByKey('en'));
});

test.each(LANGUAGES)('no %s string is empty', language => {
  expect(stringsWhere(language, text => text === '')).toEqual([]);
});

test.each(LANGUAGES)('a counted %s string has every plural form', language => {
  const keys = flatten(resources[language]).map(([key]) => key);
  const counted = flatten(resources).flatMap(([key]) =>
    PLURAL.test(key) ? [key.slice('en.'.length).replace(PLURAL, '')] : [],
  );
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const needed = [...new Set(counted)].flatMap(key =>
    pluralCategories.map(form => `${key}_${form}`),
  );
  expect(needed.filter(key => !keys.includes(key))).toEqual([]);
});

test('no Arabic string was left in English', () => {
  const untranslated = text =>
    /[a-z]/i.test(text.replace(/{{.+?}}|\$t\(.+?\)/g, '')) &&
    !/\p{Script=Arabic}/u.test(text);
  expect(stringsWhere('ar', untranslated)).toEqual([]);
});

test('Arabic has no middle dot, which reads as a zero', () => {
  expect(stringsWhere('ar', text => text.includes('·'))).toEqual([]);
});

test("the docs' privacy policy is the app's (npm run privacy)", () => {
  expect(PRIVACY_PAGES.map(({path}) => readFileSync(path, 'utf8'))).toEqual(
    PRIVACY_PAGES.map(({text}) => text),
  );
});
