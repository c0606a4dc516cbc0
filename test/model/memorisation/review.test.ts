import {
  mistakenWords,
  rankMistakes,
} from '../../../src/model/memorisation/mistakes';
import {
  HINTED,
  MATCHED,
  MISSED,
  UNCLEAR,
} from '../../../src/model/memorisation/result';
import {scoreOf} from '../../../src/model/memorisation/score';
import {withSecondPass} from '../../../src/model/memorisation/SecondPass';
import {recitationSessionSchema} from '../../../src/model/memorisation/session';
import {WordRetry, withRetry} from '../../../src/model/memorisation/WordRetry';
import {toSounds} from '../../../src/model/pronunciation';
import {Script, frameOf} from '../../standins/script';
import {Student, wordAt} from './student';

const WRONG = 'ررaحIمu';
const THIRD = wordAt('112:1:3');
const script = () => new Script().pause(1);
const withWrongThird = () =>
  new Student('112:1').slips('112:1', {3: WRONG}).presses('end');
const withHintAndSkip = () =>
  new Student('112:1')
    .presses('hint')
    .says('112:1:1')
    .presses('skip')
    .says('112:1:3', '112:1:4');

function sayAgain(said: Script, word = THIRD) {
  const retry = new WordRetry(word, 'normal');
  retry.hear(said.frames);
  return retry.finish();
}

describe('the score', () => {
  test('15 of 16 gives 94', () => {
    expect(scoreOf([...Array(15).fill(MATCHED), MISSED])).toBe(94);
  });

  test('amber counts against it, and grey not at all', () => {
    expect(scoreOf([MATCHED, MATCHED, HINTED, UNCLEAR])).toBe(67);
  });
});

describe('the second pass', () => {
  test('clears a false red, and finds a missed slip', () => {
    const accused = withWrongThird();
    expect(
      withSecondPass(
        accused.session,
        accused.checkedAs(script().recite('112:1')),
      ),
    ).toMatchObject({
      state: 'final',
      checked: true,
      score: 100,
    });
    const lucky = new Student('112:1').recite('112:1');
    expect(
      withSecondPass(lucky.session, lucky.checkedAs(withWrongThird())).score,
    ).toBe(75);
  });

  test('confirms a red on less evidence than it needs to make one', () => {
    const [ya, ta] = toSounds('يت');
    const doubtful = frameOf(ya, 0.98, 1);
    doubtful.sounds[ta] = Math.log(0.01);
    const heard = script().sounds('كaللAسaوفa');
    heard.frames.push(doubtful);
    heard.sounds('aعلaمUن').pause(1);
    const scores = ['يaعلaمUن', 'تaعلaمUن'].map(said => {
      const student = new Student('102:3').slips('102:3', {3: said});
      return withSecondPass(student.session, student.checkedAs(heard)).score;
    });
    expect(scores).toEqual([67, 100]);
  });

  test('changes neither a hinted word nor a skipped one', () => {
    const student = withHintAndSkip();
    const {results} = withSecondPass(
      student.session,
      student.checkedAs(script().recite('112:1')),
    );
    expect(results.map(({reason}) => reason.code)).toEqual([
      'hinted',
      'skipped',
      'matched',
      'matched',
    ]);
  });

  test('never overwrites a retry, made during the recitation or while it was checking', () => {
    const corrected = new Student('112:1')
      .slips('112:1', {3: WRONG})
      .recite('112:1');
    const reviewed = withRetry(withWrongThird().session, THIRD, MATCHED);
    for (const session of [corrected.session, reviewed]) {
      const {results} = withSecondPass(
        session,
        corrected.checkedAs(withWrongThird()),
      );
      expect(results[2]).toMatchObject({status: 'green', retried: true});
    }
  });

  test('where it hears poorly, green stands and red becomes grey', () => {
    const student = withWrongThird();
    const second = student.checkedAs(
      script().recite('112:1', {confidence: 0.3}),
    );
    const {results} = withSecondPass(student.session, second);
    expect(results.map(({status}) => status)).toEqual([
      'green',
      'green',
      'grey',
      'green',
    ]);
  });

  test("doesn't blame the student for what the microphone missed", () => {
    const student = new Student('112:1-3')
      .recite('112:1')
      .presses('interrupt')
      .recite('112:3');
    expect(
      withSecondPass(student.session, student.checkedAs(student)).score,
    ).toBe(100);
  });

  test('adds words that the listener lost, but none past a block', () => {
    const lost = new Student('112:1-2').recite('112:1').presses('end');
    const whole = lost.checkedAs(script().recite('112:1-2'));
    expect(withSecondPass(lost.session, whole).results).toHaveLength(6);
    const blocked = new Student('112:1-2', {blockUntilCorrected: true})
      .slips('112:1', {3: WRONG})
      .recite('112:2');
    expect(
      withSecondPass(blocked.session, blocked.checkedAs(blocked)).results,
    ).toHaveLength(3);
  });

  test('holds nothing against the student that he said while blocked', () => {
    const student = new Student('114:1-6', {blockUntilCorrected: true});
    student.recite('114:1').recite('114:3-6').recite('114:2-6');
    const checked = withSecondPass(student.session, student.checkedAs(student));
    expect(checked.score).toBe(100);
    expect(mistakenWords(checked)).toEqual([wordAt('114:2:1')]);
  });

  test('keeps the first pass where the recording is cut short', () => {
    const student = withWrongThird();
    const {results} = withSecondPass(
      student.session,
      student.checkedAs(script()),
    );
    expect(results).toEqual(student.session.results);
  });
});

describe('Say it again slowly', () => {
  test.each([
    ['alone', script().words(THIRD, THIRD)],
    [
      'a syllable at a time',
      script().sounds('ءaل').pause(0.9).sounds('لAه', {framesPerSound: 12}),
    ],
    ['within its ayah', script().recite('112:1')],
    ['at the second try', script().sounds(WRONG).pause(1).words(THIRD, THIRD)],
  ])(
    'a word said %s turns green and retried, and the score follows',
    (_, said) => {
      const session = withRetry(
        withWrongThird().session,
        THIRD,
        sayAgain(said)!,
      );
      expect(session.results[2]).toMatchObject({
        status: 'green',
        retried: true,
        reason: {code: 'saidAgain'},
      });
      expect(session.score).toBe(100);
      expect(mistakenWords(session)).toEqual([THIRD]);
    },
  );

  test.each(['1:1:1', '2:2:3', '19:1:1', '114:6:3'])(
    '%s needs no neighbours',
    key => {
      const word = wordAt(key);
      expect(sayAgain(script().words(word, word), word)?.status).toBe('green');
    },
  );

  test('a grey word that is heard at last was no mistake', () => {
    const {session} = new Student('112:1').slips(
      '112:1',
      {3: 'للAهu'},
      {confidence: 0.35},
    );
    const after = withRetry(session, THIRD, MATCHED);
    expect(after.results[2]).toMatchObject({status: 'green', retried: true});
    expect(mistakenWords(after)).toEqual([]);
  });

  test('wrong again, it stays red with what was heard', () => {
    const session = withRetry(
      withWrongThird().session,
      THIRD,
      sayAgain(script().sounds('كaرIم'))!,
    );
    expect(session.results[2]).toMatchObject({
      status: 'red',
      retried: true,
      heard: 'كَرِيمْ',
    });
    expect(session.score).toBe(75);
  });

  test('silence or a cough is no attempt, and a mumble changes nothing', () => {
    expect(sayAgain(script().noise(5))).toBeNull();
    expect(sayAgain(script().sounds('ءiحiم'))).toBeNull();
    const mumble = sayAgain(script().sounds(WRONG, {confidence: 0.3}))!;
    const {session} = withWrongThird();
    expect(mumble.status).toBe('grey');
    expect(withRetry(session, THIRD, mumble)).toEqual(session);
  });

  test('it changes neither a hinted word nor a skipped one, and spoils no green', () => {
    const {session} = withHintAndSkip();
    expect(withRetry(session, wordAt('112:1:1'), MATCHED)).toEqual(session);
    expect(withRetry(session, wordAt('112:1:2'), MATCHED)).toEqual(session);
    expect(withRetry(session, THIRD, MISSED)).toEqual(session);
  });

  test.each([
    ['waits for the student to begin', script().pause(3), false],
    ['waits after an "umm"', script().sounds('ءuمم').pause(3), false],
    ['waits between syllables', script().sounds('ءaل').pause(1), false],
    ['is done after the word', script().words(THIRD, THIRD).pause(1.6), true],
    ['gives up on silence', script().pause(6), true],
    ['gives up on endless talk', script().talk(30), true],
  ])('it %s', (_, said, done) => {
    const retry = new WordRetry(THIRD, 'normal');
    retry.hear(said.frames);
    expect(retry.done).toBe(done);
  });
});

test('the same word wrong in three sessions leads the mistakes, once, with its count', () => {
  expect(
    rankMistakes([
      {id: 'newest', mistakes: [5, 9]},
      {id: 'middle', mistakes: [2, 9]},
      {id: 'oldest', mistakes: [9]},
    ]),
  ).toEqual([
    {word: 9, count: 3, sessionId: 'newest'},
    {word: 5, count: 1, sessionId: 'newest'},
    {word: 2, count: 1, sessionId: 'middle'},
  ]);
});

test.each([
  ['an ayah that does not exist', {toAyah: 5}],
  ['a range that runs backwards', {fromAyah: 2}],
  ["another passage's results", {surah: 113}],
  ['a detour to nowhere', {elsewhere: {surah: 115, ayah: 1}}],
])('a stored session with %s is refused', (_, damage) => {
  const {session} = withWrongThird();
  expect(
    recitationSessionSchema.safeParse({...session, ...damage}).success,
  ).toBe(false);
});
