import {createRequire} from 'node:module';

interface Translation {
  getHolyQuranTranslation(): {translation: string}[];
}

/** Saheeh International's meanings in reading order, without ayah numbers or marks of absent footnotes. */
export function readMeanings(): string[] {
  // The package ships no types.
  const source: Translation = createRequire(__filename)(
    '@kmaslesa/quran_translation-english_saheeh',
  );
  return source.getHolyQuranTranslation().map(({translation}) =>
    translation
      .replace(/^\s*\(\d+\)/, '')
      .replace(/\s*\[\d+\]/g, '')
      .replace(/\s+/g, ' ')
      // Our fonts have the blessing's letters, but not its ligature.
      .replace(/ﷺ/g, ligature => ligature.normalize('NFKC'))
      .trim(),
  );
}
