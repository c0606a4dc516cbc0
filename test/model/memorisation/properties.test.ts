import fc from 'fast-check';
import {forceAlign} from '../../../src/model/memorisation/forcedAlignment';
import {mistakenWords} from '../../../src/model/memorisation/mistakes';
import {isFixed} from '../../../src/model/memorisation/result';
import {BLANK} from '../../../src/model/pronunciation';
import {AYAH_COUNT, getAyah, getSurah} from '../../../src/model/quran';
import {frameOf, wordsIn} from '../../standins/script';
import {Student} from './student';

const RUNS = {seed: 6, numRuns: 25};

const passages = fc.noBias(fc.nat(AYAH_COUNT - 1)).map(id => {
  const {surah, number} = getAyah(id);
  const from = Math.min(number, getSurah(surah).ayahCount - 1);
  return `${surah}:${from}-${from + 1}`;
});

test('a right recitation is all green, wherever it stops for breath and goes back', () => {
  const breaths = fc.array(fc.tuple(fc.nat(12), fc.nat(3)), {minLength: 1});
  fc.assert(
    fc.property(passages, breaths, (passage, pattern) => {
      const words = wordsIn(passage);
      const student = new Student(passage, {strictness: 'strict'});
      for (let next = 0, i = 0; next < words.length; i++) {
        const [more, back] = pattern[i % pattern.length];
        const last = Math.min(next + more, words.length - 1);
        student.words(words[Math.max(0, next - back)], words[last]).pause(0.8);
        next = last + 1;
      }
      expect(student.page).toMatch(/^[G ]+$/);
      expect(student.everRed).toEqual([]);
    }),
    RUNS,
  );
});

test('a wrong word is the one mistake', () => {
  fc.assert(
    fc.property(passages, fc.nat(), (passage, place) => {
      const words = wordsIn(passage);
      fc.pre(words.length > 3);
      const at = place % words.length;
      const student = new Student(passage).slips(passage, {
        [at + 1]: 'زaNجaبIلa',
      });
      expect(mistakenWords(student.presses('end').session)).toEqual([
        words[at],
      ]);
    }),
    RUNS,
  );
});

test('whatever is said and pressed, the page is the record, and hints and skips stand', () => {
  const acts = fc.array(
    fc.tuple(
      fc.constantFrom(
        'say',
        'say',
        'talk',
        'noise',
        'hint',
        'skip',
        'interrupt',
      ),
      fc.nat(8),
    ),
    {maxLength: 14, size: 'max'},
  );
  fc.assert(
    fc.property(
      passages,
      acts,
      fc.boolean(),
      (passage, script, blockUntilCorrected) => {
        const student = new Student(
          passage,
          {blockUntilCorrected},
          {misheard: 0.05},
        );
        const last = wordsIn(passage).at(-1)!;
        const fixed = new Set<number>();
        for (const [act, amount] of script) {
          const {focus} = student.view;
          if (act === 'say') {
            student.words(focus, Math.min(focus + amount, last));
          } else if (act === 'talk' || act === 'noise') {
            student[act](amount / 3);
          } else {
            student.presses(act);
          }
          student.session.results
            .filter(isFixed)
            .forEach(({wordId}) => fixed.add(wordId));
        }
        const {results} = student.presses('end').session;
        const letters = results.map(({status}) =>
          status === 'grey' ? '?' : status[0].toUpperCase(),
        );
        expect(student.page.replace(/ /g, '').replace(/\.+$/, '')).toBe(
          letters.join(''),
        );
        expect(
          results.filter(
            result => fixed.has(result.wordId) && !isFixed(result),
          ),
        ).toEqual([]);
      },
    ),
    RUNS,
  );
});

test('a forced alignment says just its sounds, and exists whenever the frames are enough', () => {
  const sounds = fc.array(fc.integer({min: 1, max: 3}), {
    minLength: 1,
    maxLength: 5,
  });
  fc.assert(
    fc.property(sounds, fc.array(fc.nat(3)), (said, guesses) => {
      const frames = guesses.map(sound => frameOf(sound, 0.8, 1));
      const alignment = forceAlign(said, frames);
      const doubled = said.filter((sound, i) => sound === said[i - 1]).length;
      const spelled = alignment?.path.filter(
        (sound, i, path) => sound !== BLANK && sound !== path[i - 1],
      );
      expect(spelled).toEqual(
        frames.length >= said.length + doubled ? said : undefined,
      );
    }),
    {...RUNS, numRuns: 200},
  );
});
