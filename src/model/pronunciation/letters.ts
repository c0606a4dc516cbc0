export type ShortVowel = 'a' | 'i' | 'u';

/** A written letter with what its marks say about it. */
export interface Letter {
  /** Every seat of a hamza reads ء, and the small letters read as full ones. */
  base: string;
  vowel: ShortVowel | undefined;
  tanween: boolean;
  shadda: boolean;
  sukun: boolean;
  /** Carries a dagger alif. */
  dagger: boolean;
  /** A small waw or ya beside the word's body. */
  small: boolean;
  silent: 'always' | 'unlessPaused' | undefined;
}

export const WASL = 'ٱ';

const TATWEEL = '\u0640';
const SMALL_WAW = '\u06e5';
const SMALL_YA = '\u06e6';

const READ_AS: Record<string, string> = {
  أ: 'ء',
  إ: 'ء',
  ؤ: 'ء',
  ئ: 'ء',
  ى: 'ا',
  [WASL]: WASL,
  [SMALL_WAW]: 'و',
  [SMALL_YA]: 'ي',
  // These three stand over a tatweel, as letters of their own.
  '\u0654': 'ء',
  '\u06e7': 'ي',
  '\u06e8': 'ن',
};

/** The King Fahd font's encoding, which is not Unicode's for several marks. */
const MARKS: Record<string, Partial<Letter>> = {
  '\u064e': {vowel: 'a'},
  '\u0650': {vowel: 'i'},
  '\u064f': {vowel: 'u'},
  '\u064b': {vowel: 'a', tanween: true},
  '\u064d': {vowel: 'i', tanween: true},
  '\u064c': {vowel: 'u', tanween: true},
  '\u0657': {vowel: 'a', tanween: true},
  '\u0656': {vowel: 'i', tanween: true},
  '\u065e': {vowel: 'u', tanween: true},
  '\u0651': {shadda: true},
  '\u06e1': {sukun: true},
  '\u0670': {dagger: true},
  '\u0655': {base: 'ء'},
  '\u0652': {silent: 'always'},
  '\u06e0': {silent: 'unlessPaused'},
  // The imala of 11:41, by its nearest sound.
  '\u06ea': {vowel: 'i'},
};

const MADDA = '\u0653';
const SMALL_MEEMS = '\u06e2\u06ed';
const FILLED_DOT = '\u06ec';

function applyMark(letter: Letter, mark: string): void {
  if (SMALL_MEEMS.includes(mark)) {
    // Beside a vowel it is the tanween's second stroke.
    letter.tanween = letter.vowel !== undefined;
  } else if (mark === MADDA && letter.base === 'ء' && !letter.vowel) {
    letter.vowel = 'a';
    letter.dagger = true;
  } else if (mark === FILLED_DOT && letter.base === 'ا') {
    // The eased hamza of 41:44, by its nearest sound.
    letter.base = 'ء';
    letter.vowel = 'a';
  } else {
    Object.assign(letter, MARKS[mark]);
  }
}

function baseOf(char: string): string | undefined {
  const isLetter = char >= 'ء' && char <= 'ي' && char !== TATWEEL;
  return READ_AS[char] ?? (isLetter ? char : undefined);
}

/** Reads a word of the mushaf, or only its first `limit` letters. */
export function lettersOf(text: string, limit = Infinity): Letter[] {
  const letters: Letter[] = [];
  let current: Letter | undefined;
  for (let i = 0; i < text.length; i++) {
    const char = text.charAt(i);
    const base = baseOf(char);
    if (base && letters.length === limit) {
      break;
    }
    if (base) {
      current = {
        base,
        vowel: undefined,
        tanween: false,
        shadda: false,
        sukun: false,
        dagger: false,
        small: char === SMALL_WAW || char === SMALL_YA,
        silent: undefined,
      };
      letters.push(current);
    } else if (current) {
      applyMark(current, char);
    }
  }
  return letters;
}
