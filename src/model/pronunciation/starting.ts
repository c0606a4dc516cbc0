import {WASL, type Letter, type ShortVowel} from './letters';

/** Nouns, and verbs whose third letter's damma is only borrowed from the plural. */
const KASRA_DESPITE_DAMMA = /^(بن|سم|مر|قض|مش|مض)/;

function waslVowel(letters: readonly Letter[], joined: string): ShortVowel {
  const [, second, third] = letters;
  // The lam of ٱلتقى is the verb's own: the article's would merge into the ta.
  if (second.base === 'ل' && !joined.startsWith('لت')) {
    return 'a';
  }
  const {vowel} = second.shadda ? second : third;
  return vowel === 'u' && !KASRA_DESPITE_DAMMA.test(joined) ? 'u' : 'i';
}

/** Turns a word's sounds as joined from the word before into a fresh start. */
export function startFrom(letters: readonly Letter[], joined: string): string {
  const [first] = letters;
  if (first.base === WASL && joined.startsWith('ء')) {
    // Of two hamzas the second becomes a long vowel: ٱؤتمن and ٱئتوني.
    return (joined.startsWith('ءتuم') ? 'ءU' : 'ءI') + joined.slice(1);
  }
  if (first.base === WASL) {
    return `ء${waslVowel(letters, joined)}${joined}`;
  }
  if (first.sukun) {
    // The article of لـيكة is written without its alif; else a command's lam.
    return joined.startsWith('لء') ? `ءa${joined}` : `لi${joined.slice(1)}`;
  }
  return first.shadda ? joined.slice(1) : joined;
}
