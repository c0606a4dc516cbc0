import type {PrayerEvent} from '../../model/prayer/events';
import {getAyah, type AyahId, type WordId} from '../../model/quran';
import type {Marks} from '../../stores/marks';

function wordsFrom(first: WordId, length: number): WordId[] {
  return Array.from({length}, (_, index) => first + index);
}

function wordsOf(ayah: AyahId): WordId[] {
  const {firstWord, wordCount} = getAyah(ayah);
  return wordsFrom(firstWord, wordCount);
}

/** Puts an event's colours on the page. */
export function colour(marks: Marks, event: PrayerEvent): void {
  switch (event.type) {
    case 'green':
      return marks.set(event.word, 'green');
    case 'red':
      return wordsOf(event.ayah).forEach(word => marks.set(word, 'red'));
    case 'cleared':
      return wordsOf(event.ayah)
        .filter(word => marks.get(word) === 'red')
        .forEach(word => marks.set(word, 'plain'));
    case 'wiped':
      return wordsFrom(event.from, event.to - event.from + 1).forEach(word =>
        marks.set(word, 'plain'),
      );
  }
}
