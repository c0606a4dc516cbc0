import type {Arc, Graph} from '../following/Beam';
import {FATIHA, ayahAround, surahAround} from '../following/places';
import {phraseSounds, readingsOf} from '../following/readings';
import type {PhraseName, Sound} from '../pronunciation';
import {AYAH_COUNT, getAyah, type WordId} from '../quran';
import type {WordRange} from './range';

/** Nodes of the three kinds that stand at each word: it, and what may be said before it. */
const KINDS = ['word', 'aside', 'phrase'] as const;
export type NodeKind = (typeof KINDS)[number];

export function nodeOf(word: WordId, kind: NodeKind = 'word'): number {
  return word * KINDS.length + KINDS.indexOf(kind);
}

export function wordOf(node: number): WordId {
  return Math.floor(node / KINDS.length);
}

export function kindOf(node: number): NodeKind {
  return KINDS[node % KINDS.length];
}

function nextWord(node: number): WordId {
  return wordOf(node) + Number(kindOf(node) === 'word');
}

/** What each turn costs, in the unit of `HeardSound.gains`: a clear sound is worth about 2. */
const COST = {
  aside: 5,
  phrase: 6,
  openingPhrase: 1,
  ahead: [0, 4.5, 7.5, 9, 10, 11],
  /** An aside in a word's place is a wrong word: one mistake, not two. */
  aheadOfAside: [0, 2, 4, 6, 7, 8],
  back: [4, 4, 4, 5, 6, 6.5, 7, 7, 7.5, 8],
  /** To the opening of an ayah, from two before this one to three after it. */
  ayahs: [8, 6, 4, 9, 11, 12],
  startOver: 8,
  /** From anywhere to the awaited word, the three before it and the four after. */
  home: [8, 7, 6, 3, 8, 9, 10, 11],
  homeAyah: 6,
  /** People draw breath before they go back or try again. */
  backInOneBreath: 6,
};
/** Where two ayahs are the same, he said the one that was due and skipped afterwards. */
const LATER_SKIP_BONUS = 0.001;

/** What is said before a recitation, and is no mistake. In 1:1 the basmala is the text. */
function openingsOf({first}: WordRange): Sound[][] {
  const names: PhraseName[] =
    first === FATIHA.first ? ['istiadha'] : ['istiadha', 'basmala'];
  return names.map(phraseSounds);
}

/** What a student may say next: go on, go back, skip, or say something else. */
export class RecitationGraph implements Graph {
  private readonly range: WordRange;
  private readonly phrases: Sound[][];
  private readonly arcs = new Map<number, Arc[]>();
  private home: WordId;
  private afterBreath = true;

  constructor(range: WordRange) {
    this.range = range;
    this.phrases = openingsOf(range);
    this.home = range.first;
  }

  /** Sets the scene for the next sound. A way to the awaited word is open from anywhere. */
  expect(awaited: WordId, afterBreath: boolean): void {
    const home = Math.min(awaited, this.range.last);
    if (home !== this.home || afterBreath !== this.afterBreath) {
      this.home = home;
      this.afterBreath = afterBreath;
      this.arcs.clear();
    }
  }

  readingsOf(node: number): readonly (readonly Sound[])[] {
    const kind = kindOf(node);
    if (kind === 'word') {
      return readingsOf(wordOf(node));
    }
    return kind === 'phrase' ? this.phrases : [];
  }

  arcsFrom(node: number): readonly Arc[] {
    let arcs = this.arcs.get(node);
    if (!arcs) {
      const extra = this.afterBreath ? 0 : COST.backInOneBreath;
      arcs = [...this.nearby(node), ...this.homewards()].map(({to, cost}) => ({
        to,
        cost: to <= node ? cost + extra : cost,
      }));
      this.arcs.set(node, arcs);
    }
    return arcs;
  }

  private nearby(node: number): Arc[] {
    const kind = kindOf(node);
    const next = nextWord(node);
    const isOpening = next === this.range.first;
    const surah = surahAround(isOpening ? next : next - 1);
    const ahead = kind === 'aside' ? COST.aheadOfAside : COST.ahead;
    const words = [
      ...ahead.map((cost, i) => ({to: next + i, cost})),
      ...COST.back.map((cost, i) => ({to: next - 1 - i, cost})),
      ...ayahOpenings(Math.min(next, surah.last)),
    ];
    const phrase = {
      to: nodeOf(next, 'phrase'),
      cost: isOpening ? COST.openingPhrase : COST.phrase,
    };
    // The phrases are long to search, and nobody begins one in mid-breath.
    const mayOpen = isOpening || this.afterBreath || kind === 'phrase';
    return [
      {to: nodeOf(next, 'aside'), cost: isOpening ? 0 : COST.aside},
      ...(mayOpen ? [phrase] : []),
      ...toWordsWithin(surah, words),
    ];
  }

  private homewards(): Arc[] {
    const {home, range} = this;
    return toWordsWithin(range, [
      ...COST.home.map((cost, i) => ({to: home - 3 + i, cost})),
      {to: ayahAround(home).firstWord, cost: COST.homeAyah},
      {to: range.first, cost: COST.startOver},
    ]);
  }
}

function ayahOpenings(word: WordId): Arc[] {
  const {id, number} = ayahAround(word);
  return COST.ayahs.flatMap((cost, i) => {
    const ayah = id - 2 + i;
    return ayah >= 0 && ayah < AYAH_COUNT
      ? {to: getAyah(ayah).firstWord, cost: cost - number * LATER_SKIP_BONUS}
      : [];
  });
}

function toWordsWithin({first, last}: WordRange, words: Arc[]): Arc[] {
  return words
    .filter(({to}) => to >= first && to <= last)
    .map(({to, cost}) => ({to: nodeOf(to), cost}));
}
