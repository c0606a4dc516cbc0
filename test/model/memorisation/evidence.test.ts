import {compare} from '../../../src/model/memorisation/comparison';
import {anotherWord} from '../../../src/model/memorisation/evidence';
import {
  BLANK,
  SOUND_COUNT,
  toSounds,
  toSymbols,
} from '../../../src/model/pronunciation';

const NEEDED = 12;

function frame(guess: number, due: number, odds: number) {
  const sounds = new Float32Array(SOUND_COUNT).fill(-20);
  sounds[due] = -odds;
  sounds[guess] = 0;
  return {sounds, voice: 1};
}

/** The slip that is believed when the model prefers `heard` to `due` by these log-odds. */
function slip(due: string, heard: string, odds: number) {
  const forms = [{sounds: toSounds(due), started: false, paused: false}];
  const frames = toSounds(heard).flatMap((guess, i) => [
    frame(guess, forms[0].sounds[i], odds),
    frame(BLANK, BLANK, 0),
  ]);
  const said = anotherWord(compare(forms, frames), forms, NEEDED, null);
  return said && toSymbols(said);
}

test.each([
  ['قaولi', 'قaومi'],
  ['لaنA', 'لaهA'],
])('an echo blurs %s into %s, so that slip needs higher odds', (due, heard) => {
  expect(slip('لaكuم', 'لaهuم', 6.5)).toBe('لaهuم');
  expect(slip(due, heard, 6.5)).toBeNull();
  expect(slip(due, heard, 12)).toBe(heard);
});
