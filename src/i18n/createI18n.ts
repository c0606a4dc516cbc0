import 'intl-pluralrules';
import {createInstance, type FormatterModule, type i18n} from 'i18next';
import {inDigitsOf, type Language} from './languages';
import {resources} from './resources';

/** Writes every number that goes into a string in the language's own digits. */
const digits: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, language) =>
    typeof value === 'number' ? inDigitsOf(language as Language, value) : value,
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(digits);
  instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native draws strings as text, so there is no markup to escape.
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
  return instance;
}
