// Not through the module's index, which imports the file that this writes.
import {formIndex} from '../../src/model/pronunciation/form';
import {pack} from '../../src/model/pronunciation/packing';
import {formsOf} from '../../src/model/pronunciation/words';
import {WORD_COUNT, ayahOfWord, getAyah} from '../../src/model/quran';
import {writeGenerated} from '../assets/files';

/** Writes what `usualReading` loads. */
export function generatePronunciation(): void {
  const words = Array.from({length: WORD_COUNT}, (_, word) => {
    const {firstWord, wordCount} = getAyah(ayahOfWord(word));
    const paused = word === firstWord + wordCount - 1;
    return formsOf(word)[formIndex(word === firstWord, paused)].sounds;
  });
  const reading = {
    sounds: pack(words.flat()),
    wordLengths: pack(words.map(sounds => sounds.length)),
  };
  writeGenerated('reading.json', JSON.stringify(reading));
}
