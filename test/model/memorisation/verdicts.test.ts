import {similarity} from '../../../src/model/memorisation/similarity';
import {wordsLike} from '../../../src/model/memorisation/lexicon';
import {summarise} from '../../../src/model/memorisation/score';
import {toSounds} from '../../../src/model/pronunciation';
import {Script, frameOf} from '../../standins/script';
import {Student, wordAt} from './student';

describe('similarity', () => {
  test.each([
    ['the same word', 'تaعلaمUن', 1],
    ['another consonant costs a unit', 'يaعلaمUن', 0.8],
    ['another vowel costs half', 'تuعلaمUن', 0.9],
    ['both in one unit cost one', 'يuعلaمUن', 0.8],
    ['a shadda costs half', 'تaعللaمUن', 0.9],
    ['a madd of one count is another vowel', 'تaعلaمuن', 0.9],
    ['a lost unit', 'تaعمUن', 0.8],
    ['an added unit', 'سaتaعلaمUن', 5 / 6],
    ['nothing', '', 0],
  ])('%s', (_, heard, expected) => {
    expect(similarity(toSounds(heard), toSounds('تaعلaمUن'))).toBeCloseTo(
      expected,
    );
  });
});

test.each([
  ['لaكuم', ['لaكuم']],
  ['ررaببiهiم', ['ررaببiهiم']],
  ['زaلUلa', []],
])('the words of the Quran that sound like %s', (said, words) => {
  const found = wordsLike(new Script().sounds(said).frames, 5);
  expect(found.map(({sounds}) => sounds)).toEqual(words.map(toSounds));
});

describe('strictness', () => {
  test.each([
    ['easy', 'يaعلaمUن', 'GGG'],
    ['normal', 'يaعلaمUن', 'GGR'],
    ['normal', 'تuعلaمUن', 'GGG'],
    ['strict', 'تuعلaمUن', 'GGR'],
    ['easy', 'تaشكuرUن', 'GGR'],
  ] as const)('on %s, %s for تعلمون gives %s', (strictness, said, page) => {
    expect(
      new Student('102:3', {strictness}).slips('102:3', {3: said}).page,
    ).toBe(page);
  });
});

describe('reasons', () => {
  test.each([
    ['normal', 'يaعلaمUن', {code: 'wrongLetter', expected: 'ت', heard: 'ي'}],
    ['strict', 'تuعلaمUن', {code: 'wrongVowel', letter: 'ت'}],
    ['normal', 'تuعلaمUن', {code: 'close', percent: 90}],
    ['normal', 'تaشكuرUن', {code: 'different', percent: 40}],
    ['strict', 'تaعلaمUن', {code: 'matched'}],
  ] as const)('on %s, %s gives %j', (strictness, said, reason) => {
    const student = new Student('102:3', {strictness}).slips('102:3', {
      3: said,
    });
    expect(student.resultOf('102:3:3')?.reason).toEqual(reason);
  });

  test('the heard word is in Arabic letters', () => {
    const student = new Student('102:3').slips('102:3', {3: 'يaعلaمUن'});
    expect(student.resultOf('102:3:3')?.heard).toBe('يَعْلَمُونْ');
  });
});

describe('allowed forms, on strict', () => {
  const strict = {strictness: 'strict'} as const;

  test('a stop on رحمة, said "rahmah"', () => {
    const student = new Student('3:8', strict)
      .slips('3:8', {12: 'رaحمaه', 13: '', 14: '', 15: ''})
      .says('3:8:13', '3:8:15');
    expect(student.page).toBe('G'.repeat(15));
  });

  test('a start on اهدنا, said "ihdina"', () => {
    expect(new Student('1:6', strict).slips('1:6', {1: 'ءiهدiنa'}).page).toBe(
      'GGG',
    );
  });

  test('one breath for a surah, or a stop after every word', () => {
    const [first, last] = [wordAt('97:1:1'), wordAt('97:5:5')];
    const halting = new Student('97:1-5', strict);
    for (let word = first; word <= last; word++) {
      halting.words(word, word).pause(1);
    }
    const flowing = new Student('97:1-5', strict).words(first, last).pause(1);
    expect(flowing.page).toMatch(/^[G ]+$/);
    expect(halting.page).toBe(flowing.page);
  });

  test.each([
    ['30:54', {5: 'ضuعفiN', 10: 'ضuعفiN'}],
    ['30:54', {}],
    ['52:37', {7: 'لمuسaيطiرUن'}],
    ['52:37', {}],
  ])("Hafs's alternatives in %s", (ayah, instead) => {
    expect(new Student(ayah, strict).slips(ayah, instead).page).toMatch(/^G+$/);
  });

  test('opening letters, said as their names', () => {
    expect(new Student('42:1-2', strict).recite('42:1-2').page).toBe('G G');
  });
});

describe('small slips', () => {
  test.each([
    ['a wrong case ending', '67:1', {7: 'كuللa'}, 'GGGGGGRGG'],
    ['an added "wa"', '112:1', {2: 'وaهuوa'}, 'GRGG'],
    ['a lost "wa"', '112:3', {3: 'لaم'}, 'GGRG'],
    ['an added pronoun', '106:3', {2: 'رaببaكuم'}, 'GRGG'],
    ['a stammer', '112:3', {2: 'يaيaلiد'}, 'GGGG'],
  ])('%s', (_, ayah, instead, page) => {
    expect(new Student(ayah).slips(ayah, instead).page).toBe(page);
  });
});

describe('the benefit of the doubt', () => {
  /** A word's confidence is the square of its sounds'. */
  const heardAt = (word: number) => ({confidence: Math.sqrt(word)});

  test("the model's best guess alone makes no red", () => {
    const [ya, ta] = toSounds('يت');
    const doubtful = frameOf(ya, 0.8, 1);
    doubtful.sounds[ta] = Math.log(0.1);
    const student = new Student('102:3').sounds('كaللAسaوفa');
    student.frames.push(doubtful);
    expect(student.sounds('aعلaمUن').pause(1).page).toBe('GGG');
  });

  test('under 0.4 is grey, right or wrong, and over it green', () => {
    const faint = heardAt(0.35);
    expect(new Student('112:1').slips('112:1', {3: 'للAهu'}, faint).page).toBe(
      'GG?G',
    );
    expect(
      new Student('112:1').slips('112:1', {3: 'ررaحIمu'}, faint).page,
    ).toBe('GG?G');
    expect(
      new Student('112:1').slips('112:1', {3: 'للAهu'}, heardAt(0.45)).page,
    ).toBe('GGGG');
  });

  test('a wrong word heard at 0.9 is red', () => {
    const student = new Student('112:1').slips(
      '112:1',
      {3: 'ررaحIمu'},
      heardAt(0.9),
    );
    expect(student.page).toBe('GGRG');
  });

  test.each([
    ['another word one letter away', 'يaعلaمUن', 'GGR'],
    ['a letter that makes no word', 'تaعلaظUن', 'GGG'],
    ['sounds far from every word', 'تaعظiغuثUن', 'GGR'],
  ])('heard at 0.9, %s', (_, said, page) => {
    expect(
      new Student('102:3').slips('102:3', {3: said}, {confidence: 0.9}).page,
    ).toBe(page);
  });

  test('a word left out between two heard ones is red', () => {
    const student = new Student('112:4').slips('112:4', {4: ''});
    expect(student.page).toBe('GGGRG');
    expect(student.resultOf('112:4:4')).toMatchObject({
      heard: null,
      reason: {code: 'missed'},
    });
  });

  test('an ayah drowned by noise is grey', () => {
    const student = new Student('112:1-4')
      .recite('112:1-2')
      .noise(3)
      .recite('112:4');
    expect(student.page).toBe('GGGG GG ???? GGGGG');
    expect(student.session.score).toBe(100);
  });

  test('with nothing but grey there is no score, and a cause', () => {
    const {session, page} = new Student('112:1-4', {}, {confidence: 0.3})
      .recite('112:1-4')
      .presses('end');
    expect(page).toBe('???? ?? ???? ?????');
    expect(session.score).toBeNull();
    expect(summarise(session).noScore).toBe('unclear');
  });

  test('what the microphone missed is grey', () => {
    const student = new Student('112:1-4').recite('112:1').sounds('ءaللAهuصصa');
    student.presses('interrupt').sounds('لaد').pause(1).recite('112:4');
    expect(student.page).toBe('GGGG G? ???? GGGGG');
    expect(student.resultOf('112:3:1')?.reason.code).toBe('interrupted');
  });

  test("so it is when the model's last frames come after the break", () => {
    const student = new Student('112:1-4')
      .recite('112:1-2')
      .presses('interrupt');
    student.sounds('لaم').pause(1).recite('112:4');
    expect(student.page).toBe('GGGG GG G??? GGGGG');
  });

  test('so is a word said before it had opened', () => {
    const student = new Student('112:1');
    student.frames.length = 0;
    expect(student.slips('112:1', {1: ''}).page).toBe('?GGG');
  });
});
