import {PHRASE_NAMES, type PhraseName, type Sound} from '../pronunciation';
import {AYAH_COUNT, ayahOfWord, firstWordOfAyah, type WordId} from '../quran';
import type {Arc, Graph} from './Beam';
import {
  FATIHA,
  ayahAround,
  furthestAfter,
  lastWordOf,
  pastBasmala,
  surahAround,
  wordsFrom,
} from './places';
import {phraseSounds, readingsOf} from './readings';
import type {Trail} from './Trail';

/** The node for whatever isn't the text or a phrase. Words are their own ids. */
export const OTHER = -1;

export function phraseOf(node: number): PhraseName | undefined {
  return node < OTHER ? PHRASE_NAMES[OTHER - 1 - node] : undefined;
}

/** What each turn costs, in the unit of `HeardSound.gains`: a clear sound is worth about 2. */
const COST = {
  stopAtAyahEnd: 1.5,
  stopInsideAyah: 4,
  wordsAhead: [0, 6, 8],
  takbir: 1.5,
  phrase: 3,
  favoured: 5,
  resume: 1,
  nearby: 4,
  perWordAway: 0.25,
  /** To the opening of an ayah, from two before his to four after it. */
  ayahs: [6, 6, 3.5, 4, 8, 10, 11],
};
/** A phrase is said on the move, away from the microphone, so its first sounds may be lost. */
const SOFT_START = 3;
const WORDS_BACK = 10;
const WORDS_AHEAD = 6;

/** What an imam may say next, given where he is. */
export class PrayerGraph implements Graph {
  private place: WordId | null = null;
  private favoured: readonly WordId[] = [];
  private readonly arcs = new Map<number, Arc[]>();
  private readonly phrases = PHRASE_NAMES.map(phraseSounds).map(sounds => [
    sounds,
    sounds.slice(SOFT_START),
  ]);

  /** `place` is the last word that he said. */
  moveTo(place: WordId | null): void {
    this.place = place;
    this.arcs.clear();
  }

  /**
   * Until the next `moveTo`, he only begins about where the trail does, or at its ayah's
   * opening just before, and goes on along it. So few paths are quick to hear again.
   */
  openOnto({firstWordInSurah, word: last}: Trail): void {
    const start = pastBasmala(firstWordInSurah);
    const {firstWord} = ayahAround(start);
    const words = wordsFrom(
      Math.max(firstWord, start - WORDS_AHEAD),
      Math.min(last, start + 2),
    );
    this.arcs.clear();
    this.place = null;
    this.arcs.set(OTHER, [
      {to: OTHER, cost: 0},
      ...words.map(to => ({
        to,
        cost: to === ayahAround(to).firstWord ? COST.resume : COST.favoured,
      })),
    ]);
    wordsFrom(words[0], last).forEach(word => this.arcs.set(word, ahead(word)));
  }

  favour(places: readonly WordId[]): void {
    this.favoured = places;
    this.arcs.clear();
  }

  readingsOf(node: number): readonly (readonly Sound[])[] {
    return node >= 0
      ? readingsOf(node)
      : (this.phrases[OTHER - 1 - node] ?? []);
  }

  arcsFrom(node: number): readonly Arc[] {
    let arcs = this.arcs.get(node);
    if (!arcs) {
      arcs = node >= 0 ? this.fromWord(node) : this.fromStop();
      this.arcs.set(node, arcs);
    }
    return arcs;
  }

  private fromWord(word: WordId): Arc[] {
    const ayah = ayahAround(word);
    const stop =
      word === lastWordOf(ayah) ? COST.stopAtAyahEnd : COST.stopInsideAyah;
    const isAtPlace = word === this.place || word - 1 === this.place;
    const stopped = isAtPlace ? this.arcsFrom(OTHER) : [{to: OTHER, cost: 0}];
    return [
      ...ahead(word),
      ...stopped.map(({to, cost}) => ({to, cost: cost + stop})),
    ];
  }

  private fromStop(): Arc[] {
    return [
      {to: OTHER, cost: 0},
      ...PHRASE_NAMES.map((name, i) => ({
        to: OTHER - 1 - i,
        cost: name === 'takbir' ? COST.takbir : COST.phrase,
      })),
      ...[FATIHA.opening, ...this.favoured].map(to => ({
        to,
        cost: COST.favoured,
      })),
      ...(this.place === null ? [] : around(this.place)),
    ];
  }
}

function ahead(word: WordId): Arc[] {
  const last = furthestAfter(word);
  return COST.wordsAhead
    .map((cost, i) => ({to: word + 1 + i, cost}))
    .filter(({to}) => to <= last);
}

function around(place: WordId): Arc[] {
  const arcs = [{to: place + 1, cost: COST.resume}];
  for (let away = -WORDS_BACK; away <= WORDS_AHEAD; away++) {
    const cost = COST.nearby + COST.perWordAway * Math.abs(away);
    arcs.push({to: place + away, cost});
  }
  COST.ayahs.forEach((cost, i) => {
    const ayah = ayahOfWord(place) - 2 + i;
    if (ayah >= 0 && ayah < AYAH_COUNT) {
      arcs.push({to: firstWordOfAyah(ayah), cost});
    }
  });
  const {first, last} = surahAround(place);
  return arcs.filter(({to}) => to >= pastBasmala(first) && to <= last);
}
