import {WASL, lettersOf, type Letter} from './letters';
import {noonBefore} from './noon';
import {areOpeningLetters, nameLetters} from './openingLetters';
import {startFrom} from './starting';

const NAME_OF_GOD = /للa(?=ه([aiu]|uممa)$)/;

/** Its lam follows the article's or the preposition's, unlike that of كلّه. */
function hasNameOfGod(letters: readonly Letter[]): boolean {
  return letters.some(
    (letter, i) =>
      letter.shadda && letter.base === 'ل' && letters[i - 1]?.base === 'ل',
  );
}

/** The mushaf writes no letter for the long vowel of ٱللَّه, nor for the first of لِيَسُـُٔواْ. */
function withUnwrittenVowel(letters: readonly Letter[], said: string): string {
  return hasNameOfGod(letters)
    ? said.replace(NAME_OF_GOD, 'للA')
    : said.replace('يaسuءU', 'يaسUءU');
}

function lengthen(said: string): string {
  return said.slice(0, -1) + said.slice(-1).toUpperCase();
}

/** An alif, waw or ya that only draws out the vowel before it. */
function isMaddLetter(letter: Letter, said: string): boolean {
  return (
    letter.base === 'ا' ||
    letter.dagger ||
    (letter.base === 'و' && said.endsWith('u')) ||
    (letter.base === 'ي' && said.endsWith('i'))
  );
}

function sayVowelled(letter: Letter, next: Letter | undefined): string {
  const consonant = letter.base === 'ة' ? 'ت' : letter.base;
  const said = (letter.shadda ? consonant : '') + consonant + letter.vowel;
  // In 2:72 the dagger alif is only the seat of the hamza after it.
  const isSeat = next?.base === 'ء' && next.sukun;
  return letter.dagger && !isSeat ? lengthen(said) : said;
}

/**
 * The letters as written, up to a tanween's vowel. `after` is the next word's
 * first letter, into which a last letter without a mark may merge.
 */
function say(letters: readonly Letter[], after: Letter | undefined): string {
  let said = '';
  let index = 0;
  for (const letter of letters) {
    const next = letters[++index] ?? after;
    if (letter.silent || letter.base === WASL) {
      continue;
    }
    if (letter.vowel) {
      said += sayVowelled(letter, next);
    } else if (letter.sukun) {
      said += letter.base;
    } else if (isMaddLetter(letter, said)) {
      said = lengthen(said);
    } else if (letter.base === 'ن') {
      said += noonBefore(next);
    } else if (!next?.shadda) {
      said += letter.base;
    }
    if (letter.tanween) {
      break;
    }
  }
  return withUnwrittenVowel(letters, said);
}

function sayJoined(
  letters: readonly Letter[],
  after: Letter | undefined,
): string {
  const said = say(letters, after);
  if (letters.some(letter => letter.tanween)) {
    return said + noonBefore(after);
  }
  // Two sounds without a vowel never meet, so a long vowel gives way.
  return after?.base === WASL
    ? said.replace(/[AIU]$/, vowel => vowel.toLowerCase())
    : said;
}

function sayPaused(letters: readonly Letter[]): string {
  const said = say(letters, undefined);
  const last = letters[letters.length - 1];
  const beforeLast = letters[letters.length - 2];
  if (last?.base === 'ة') {
    return `${said.slice(0, -2)}ه`;
  }
  if (last?.base === 'ا' || (last?.tanween && last.vowel === 'a')) {
    return lengthen(said);
  }
  const isSila = last?.small && beforeLast?.base === 'ه';
  if (!last?.vowel && !isSila) {
    return said;
  }
  // Without its own vowel, the waw of هُوَ or the ya of هِيَ is a long vowel.
  return said.slice(0, -1).replace(/uو$/, 'U').replace(/iي$/, 'I');
}

/**
 * A word's usual sounds, one symbol a character, in the order of `formIndex`:
 * joined on both sides, started from, paused on, and said alone.
 */
export function pronounce(text: string, nextText: string): string[] {
  const letters = lettersOf(text).filter(({silent}) => silent !== 'always');
  const [after] = lettersOf(nextText, 1);
  const named = areOpeningLetters(letters);
  const joined = named
    ? nameLetters(letters, after)
    : sayJoined(letters, after);
  const paused = named ? nameLetters(letters, undefined) : sayPaused(letters);
  return [
    joined,
    startFrom(letters, joined),
    paused,
    startFrom(letters, paused),
  ];
}
