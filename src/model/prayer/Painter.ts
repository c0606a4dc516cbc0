import {FATIHA, lastWordOf, surahAround, wordsFrom} from '../following/places';
import {WORD_COUNT, getAyah, type AyahId, type WordId} from '../quran';
import type {PrayerEvent} from './events';
import {isFatiha} from './spans';

/** Knows which words have which colour, and gives the events that change it. */
export class Painter {
  /** For each word, the rak'ah in which it turned green; 0 for none. */
  private readonly greenIn = new Uint16Array(WORD_COUNT);
  private red: readonly AyahId[] = [];

  isGreen(word: WordId): boolean {
    return this.greenIn[word] > 0;
  }

  /** What an earlier rak'ah coloured loses its colour, so that this one's progress shows. */
  green(word: WordId, rakah: number): PrayerEvent[] {
    const events: PrayerEvent[] = [];
    if (this.isGreen(word) && this.greenIn[word] < rakah) {
      let to = surahAround(word).last;
      while (!this.isGreen(to)) {
        to--;
      }
      const from =
        isFatiha(word) && this.greenIn[FATIHA.first] < rakah
          ? FATIHA.first
          : word;
      events.push(this.wipe(from, to));
    }
    this.greenIn[word] = rakah;
    return [...events, {type: 'green', word}];
  }

  wipe(from: WordId, to: WordId): PrayerEvent {
    this.greenIn.fill(0, from, to + 1);
    return {type: 'wiped', from, to};
  }

  /** `red` is every ayah that should be red now. */
  redden(red: readonly AyahId[]): PrayerEvent[] {
    const before = this.red;
    this.red = red;
    return [
      ...before
        .filter(ayah => !red.includes(ayah))
        .flatMap(ayah => this.clear(ayah)),
      ...red
        .filter(ayah => !before.includes(ayah))
        .map(ayah => ({type: 'red', ayah}) as const),
    ];
  }

  /** The words that he had recited before he slipped get their green back. */
  private clear(ayah: AyahId): PrayerEvent[] {
    const whole = getAyah(ayah);
    const recited = wordsFrom(whole.firstWord, lastWordOf(whole)).filter(word =>
      this.isGreen(word),
    );
    return [
      {type: 'cleared', ayah},
      ...recited.map(word => ({type: 'green', word}) as const),
    ];
  }
}
