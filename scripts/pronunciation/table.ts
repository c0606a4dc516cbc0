import {writeFileSync} from 'node:fs';
import {SOUNDS, toSymbols, type Form} from '../../src/model/pronunciation';

/** An ayah's key or a phrase's name, and the forms of each of its words. */
type Text = readonly [name: string, words: readonly (readonly Form[])[]];

function describe(texts: readonly Text[]): object {
  return Object.fromEntries(
    texts.map(([name, words]) => [
      name,
      words.map(forms =>
        forms.map(form => ({...form, sounds: toSymbols(form.sounds)})),
      ),
    ]),
  );
}

/** Writes the labels that training/text.py reads. */
export function writeTable(
  path: string,
  ayahs: readonly Text[],
  phrases: readonly Text[],
): void {
  const table = {
    sounds: SOUNDS,
    ayahs: describe(ayahs),
    phrases: describe(phrases),
  };
  writeFileSync(path, JSON.stringify(table));
}
