/** The Index's one search box: a surah's name in either language, a page, a juz or an ayah. */
import {
  ayahId,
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
import {JUZ_NAMES, OTHER_SURAH_NAMES} from './otherNames';
import {parseQuery, type Query, type Unit} from './query';

export {MAX_QUERY_LENGTH, type Unit} from './query';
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

type Finders = Record<Unit, (name: string) => NameMatch[]>;
let finders: Finders | undefined;

/** Made when a search box first appears, blank, and so neither at launch nor on the first keystroke. */
function prepareFinders(): Finders {
  finders ??= {
    page: () => [],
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

function byName({unit, name, numbers}: Query, find: Finders): Place[] {
  const kind = unit ?? 'surah';
  const matches = find[kind](name);
  if (numbers.length === 0) {
    const namedJuz = unit ? [] : find.juz(name).filter(match => match.whole);
    return [
      ...matches.map(({number}) => placeOf(kind, number)),
      ...namedJuz.map(({number}) => placeOf('juz', number)),
    ];
  }
  if (kind !== 'surah' || numbers.length > 2) {
    return [];
  }
  // "al-baqarah 255", or "al-baqarah 2:255" as other apps share it.
  const surahs = matches
    .filter(({number, whole}) =>
      numbers.length === 2 ? number === numbers[0] : whole === matches[0].whole,
    )
    .map(({number}) => number);
  return ayahIn(surahs, numbers[numbers.length - 1]);
}

/** The places that the text can mean, the likeliest first. */
export function search(text: string): Place[] {
  const find = prepareFinders();
  const query = parseQuery(text);
  if (!query) {
    return [];
  }
  return query.name ? byName(query, find) : byNumbers(query);
}

/** For a picker: the surahs that a name or a number can mean, or all of them while nothing is typed. */
export function searchSurahs(text: string): Surah[] {
  return search(text.trim() || 'surah').flatMap(place =>
    place.kind === 'surah' ? [getSurah(place.number)] : [],
  );
}
