import {lastWordOf, wordsFrom} from '../../model/following/places';
import type {PrayerEvent} from '../../model/prayer/events';
import {getAyah, type AyahId, type WordId} from '../../model/quran';
import type {Marks, WordMark} from '../../stores/marks';

function wordsOf(id: AyahId): WordId[] {
  const ayah = getAyah(id);
  return wordsFrom(ayah.firstWord, lastWordOf(ayah));
}

function takeOff(marks: Marks, mark: WordMark, words: WordId[]): void {
  words
    .filter(word => marks.get(word) === mark)
    .forEach(word => marks.set(word, 'plain'));
}

/** Puts an event's colours on the page. */
export function colour(marks: Marks, event: PrayerEvent): void {
  switch (event.type) {
    case 'green':
      return marks.set(event.word, 'green');
    case 'red':
      return wordsOf(event.ayah).forEach(word => marks.set(word, 'red'));
    case 'cleared':
      return takeOff(marks, 'red', wordsOf(event.ayah));
    case 'wiped':
      return takeOff(marks, 'green', wordsFrom(event.from, event.to));
  }
}
