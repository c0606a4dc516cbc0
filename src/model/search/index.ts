/** The Index's one search box: a surah's name in either language, a page, a juz or an ayah. */
import {
  ayahId,
  getAyah,
  getJuz,
  getPageOutline,
  getSurah,
  isAyah,
  JUZ_COUNT,
  PAGE_COUNT,
  pageOfAyah,
  SURAH_COUNT,
  type AyahId,
  type Surah,
} from '../quran';
import {createNameFinder, type NameMatch} from './names';
import {AYAT_AL_KURSI, JUZ_NAMES, OTHER_SURAH_NAMES} from './otherNames';
import {parseQuery, type Query, type Unit} from './query';

export type {Unit} from './query';
export {parseDigits} from './spelling';

/** Somewhere that the mushaf can open. */
export interface Place {
  kind: Unit | 'ayah';
  /** The page's, juz's or surah's number, or the ayah's in its surah. */
  number: number;
  /** The ayah that it begins with, and that ayah's page. */
  ayah: AyahId;
  page: number;
}

const COUNTS: Record<Unit, number> = {
  page: PAGE_COUNT,
  juz: JUZ_COUNT,
  surah: SURAH_COUNT,
};
const UNITS: Unit[] = ['page', 'juz', 'surah'];

const numbersOf = (unit: Unit): number[] =>
  Array.from({length: COUNTS[unit]}, (_, index) => index + 1);

const LOOK_UPS = {page: getPageOutline, juz: getJuz, surah: getSurah};

function placeOf(kind: Unit, number: number): Place {
  const ayah = LOOK_UPS[kind](number).firstAyah;
  return {kind, number, ayah, page: pageOfAyah(ayah)};
}

export function listPlaces(unit: Unit): Place[] {
  return numbersOf(unit).map(number => placeOf(unit, number));
}

function namesOfSurah(number: number): string[] {
  const {nameEn, nameAr, meaningEn} = getSurah(number);
  return [nameEn, nameAr, meaningEn, ...(OTHER_SURAH_NAMES[number] ?? [])];
}

type Finders = Record<Place['kind'], (name: string) => NameMatch[]>;
let finders: Finders | undefined;

/** Made when a search box first appears, blank, and so neither at launch nor on the first keystroke. */
function prepareFinders(): Finders {
  finders ??= {
    page: () => [],
    ayah: createNameFinder([AYAT_AL_KURSI.names]),
    juz: createNameFinder(JUZ_NAMES),
    surah: createNameFinder(numbersOf('surah').map(namesOfSurah)),
  };
  return finders;
}

function ayahIn(surahs: number[], number: number): Place[] {
  return surahs
    .filter(surah => isAyah(surah, number))
    .map(surah => ayahId(surah, number))
    .map(ayah => ({kind: 'ayah', number, ayah, page: pageOfAyah(ayah)}));
}

function byNumbers({unit, numbers}: Query): Place[] {
  const [first, second] = numbers;
  switch (numbers.length) {
    case 0:
      return unit ? listPlaces(unit) : [];
    case 1:
      return (unit ? [unit] : UNITS)
        .filter(kind => first >= 1 && first <= COUNTS[kind])
        .map(kind => placeOf(kind, first));
    case 2:
      return (unit ?? 'surah') === 'surah' ? ayahIn([first], second) : [];
    default:
      return [];
  }
}

const isWhole = (match: NameMatch): boolean => match.whole;

function byName({unit, name}: Query, find: Finders): Place[] {
  const kind = unit ?? 'surah';
  const places = find[kind](name).map(({number}) => placeOf(kind, number));
  if (unit) {
    return places;
  }
  const {surah, ayah} = AYAT_AL_KURSI;
  return [
    ...(find.ayah(name).some(isWhole) ? ayahIn([surah], ayah) : []),
    ...places,
    ...find
      .juz(name)
      .filter(isWhole)
      .map(({number}) => placeOf('juz', number)),
  ];
}

/** "al-baqarah 255", "al-baqarah 2:255" as other apps share it, or "2. al-baqarah" as lists do. */
function byNameAndNumbers(query: Query, find: Finders): Place[] {
  const {unit = 'surah', name, numbers, numberLeads} = query;
  if (unit !== 'surah' || numbers.length > 2) {
    return [];
  }
  const [first, second] = numbers;
  const matches = find.surah(name);
  const numbered = matches.some(({number}) => number === first) ? [first] : [];
  if (numbers.length === 2) {
    return ayahIn(numbered, second);
  }
  const closest = matches.filter(({whole}) => whole === matches[0].whole);
  const ayahs = ayahIn(
    closest.map(({number}) => number),
    first,
  );
  const surahs = numbered.map(number => placeOf('surah', number));
  return numberLeads ? [...surahs, ...ayahs] : [...ayahs, ...surahs];
}

/** The places that the text can mean, the likeliest first. */
export function search(text: string): Place[] {
  const find = prepareFinders();
  const query = parseQuery(text);
  if (!query) {
    return [];
  }
  if (!query.name) {
    return byNumbers(query);
  }
  return query.numbers.length > 0
    ? byNameAndNumbers(query, find)
    : byName(query, find);
}

/** For a picker: the surahs that a name or a number can mean, or all of them while nothing is typed. */
export function searchSurahs(text: string): Surah[] {
  const surahs = search(text.trim() || 'surah')
    .filter(({kind}) => kind === 'surah' || kind === 'ayah')
    .map(({ayah}) => getAyah(ayah).surah);
  return [...new Set(surahs)].map(getSurah);
}
