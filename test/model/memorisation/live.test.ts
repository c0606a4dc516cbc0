import {mistakenWords} from '../../../src/model/memorisation/mistakes';
import {summarise} from '../../../src/model/memorisation/score';
import {Student, wordAt} from './student';

const WRONG = 'ررaحIمu';

describe('revealing', () => {
  test('each word shows as it ends, with no pause needed, and none before', () => {
    const student = new Student('112:1-2');
    expect(student.page).toBe('.... ..');
    expect(student.sounds('قuل').page).toBe('G... ..');
    expect(student.sounds('هuوaلل').page).toBe('GG.. ..');
    expect(student.view).toMatchObject({focus: wordAt('112:1:3'), judged: 2});
  });

  test('the view is the same object until it changes', () => {
    const student = new Student('112:1-2').recite('112:1');
    const {view} = student;
    expect(student.noise(2).view).toBe(view);
  });

  test('al-Ikhlas with one wrong word scores 93', () => {
    const student = new Student('112:1-4')
      .slips('112:1', {3: WRONG})
      .recite('112:2-4');
    expect(student.page).toBe('GGRG GG GGGG GGGGG');
    expect(student.session.score).toBe(93);
  });
});

describe('correcting', () => {
  test('a word corrected straight away is green, retried and still listed', () => {
    const student = new Student('112:1-2').sounds(`قuلهuوa${WRONG}`).pause(1);
    expect(student.page).toBe('GGR. ..');
    student.says('112:1:3', '112:1:4').recite('112:2');
    expect(student.resultOf('112:1:3')).toMatchObject({
      status: 'green',
      retried: true,
      reason: {code: 'corrected'},
      heard: 'رّ\u064eحِيمُ',
    });
    expect(student.session.score).toBe(100);
    expect(mistakenWords(student.session)).toEqual([wordAt('112:1:3')]);
  });

  test('so is one corrected in the same breath, or by repeating the ayah', () => {
    const quick = new Student('112:1').slips('112:1', {3: `${WRONG}ءaللAهu`});
    const thorough = new Student('112:1-2')
      .slips('112:1', {3: WRONG})
      .recite('112:1');
    for (const student of [quick, thorough]) {
      expect(student.session.score).toBe(100);
      expect(mistakenWords(student.session)).toEqual([wordAt('112:1:3')]);
    }
  });

  test('coming back to it ayahs later is too late', () => {
    const student = new Student('114:1-6')
      .slips('114:1', {3: WRONG})
      .recite('114:2-4')
      .recite('114:1');
    expect(student.resultOf('114:1:3')?.status).toBe('red');
  });

  test('a green word stays green when it is repeated wrongly', () => {
    const student = new Student('112:1-2')
      .recite('112:1')
      .slips('112:1', {3: WRONG});
    expect(student.page).toBe('GGGG ..');
  });

  test('two words in the wrong order cost a red', () => {
    const student = new Student('67:2-3').slips('67:2', {
      10: 'لغaفUرu',
      11: 'لعaزIز',
    });
    expect(student.recite('67:3').session.score).toBeLessThan(100);
  });
});

describe('the hint', () => {
  test('comes after 4 s without voice, shows one word, and waits for it', () => {
    const student = new Student('112:1-3').says('112:1:1', '112:1:4');
    expect(student.pause(3).page).toBe('GGGG .. ....');
    expect(student.pause(0.4).page).toBe('GGGG A. ....');
    expect(student.pause(30).page).toBe('GGGG A. ....');
    expect(student.view).toMatchObject({
      waiting: 'hint',
      focus: wordAt('112:2:1'),
    });
    expect(student.recite('112:2-3').page).toBe('GGGG AG GGGG');
    expect(student.session.score).toBe(90);
  });

  test('comes again once that word is said', () => {
    const student = new Student('112:1-3')
      .recite('112:1')
      .pause(4)
      .says('112:2:1');
    expect(student.view.waiting).toBeNull();
    expect(student.pause(4).page).toBe('GGGG AA ....');
  });

  test('never comes during a madd held for five seconds', () => {
    const student = new Student('1:7')
      .says('1:7:1', '1:7:7')
      .sounds('وaلaضضA')
      .hold(5);
    expect(student.sounds('للIن').pause(1).page).toBe('GGGGGGGGG');
  });

  test('comes before the first word only when asked for', () => {
    const student = new Student('112:1').pause(10).say('basmala').pause(10);
    expect(student.page).toBe('....');
    expect(student.presses('hint').presses('hint').page).toBe('A...');
  });

  test('shows the word that the student is stuck in', () => {
    expect(new Student('102:3').sounds('كaللAسaوفaتaع').pause(5).page).toBe(
      'GGA',
    );
  });

  test('asked for in mid-breath, it is the word after those just said', () => {
    expect(new Student('112:1').sounds('قuلهuوa').presses('hint').page).toBe(
      'GGA.',
    );
  });

  test('leaves a red word red', () => {
    const student = new Student('112:1', {blockUntilCorrected: true}).sounds(
      `قuلهuوa${WRONG}`,
    );
    expect(student.pause(6).presses('hint').page).toBe('GGR.');
  });
});

describe('Skip', () => {
  test('turns the word red for good and moves on', () => {
    const student = new Student('112:1-2')
      .says('112:1:1', '112:1:2')
      .presses('skip');
    expect(student.view.focus).toBe(wordAt('112:1:4'));
    expect(student.recite('112:1-2').page).toBe('GGRG GG');
    expect(student.resultOf('112:1:3')?.reason.code).toBe('skipped');
  });

  test('turns a hinted word red, and the next hint takes its 4 s', () => {
    const student = new Student('112:1')
      .says('112:1:1')
      .pause(5)
      .presses('skip');
    expect(student.pause(3.5).page).toBe('GR..');
    expect(student.pause(1).page).toBe('GRA.');
  });

  test('is followed however far it goes', () => {
    const student = new Student('2:255').says('2:255:1', '2:255:5');
    for (let i = 0; i < 20; i++) {
      student.presses('skip');
    }
    expect(student.says('2:255:26', '2:255:50').page).toMatch(
      /^G{5}R{20}G{25}$/,
    );
  });

  test('on the last word ends the recitation', () => {
    expect(
      new Student('112:2').says('112:2:1').presses('skip').pause(0.2).view
        .ended,
    ).toBe(true);
  });
});

describe('stop until corrected', () => {
  const blocked = () =>
    new Student('112:1-4', {blockUntilCorrected: true})
      .slips('112:1', {3: WRONG})
      .recite('112:2-3');

  test('nothing after a red word ever shows', () => {
    const student = blocked();
    expect(student.page).toBe('GGR. .. .... .....');
    expect(student.changes).toHaveLength(3);
    expect(student.view).toMatchObject({
      waiting: 'correction',
      focus: wordAt('112:1:3'),
    });
    expect(student.recite('112:4').pause(20).view.ended).toBe(false);
  });

  test.each([
    ['alone', '112:1:3'],
    ['from the start of its ayah', '112:1:1'],
  ])('said again %s, it turns green and retried', (_, from) => {
    const student = blocked().sounds(WRONG).pause(1).says(from, '112:1:3');
    expect(student.page).toBe('GGG. .. .... .....');
    expect(student.says('112:1:4').recite('112:2-4').session.score).toBe(100);
    expect(mistakenWords(student.session)).toEqual([wordAt('112:1:3')]);
  });

  test('Skip lets the student go on', () => {
    const student = blocked().presses('skip').says('112:1:4').recite('112:2-4');
    expect(student.page).toBe('GGRG GG GGGG GGGGG');
  });

  test('a skipped ayah stops at its first word', () => {
    const student = new Student('112:1-4', {blockUntilCorrected: true})
      .recite('112:1')
      .recite('112:3');
    expect(student.page).toBe('GGGG R. .... .....');
    expect(student.recite('112:2-4').page).toBe('GGGG GG GGGG GGGGG');
  });

  test('a hinted word has to be said', () => {
    const student = new Student('112:1', {blockUntilCorrected: true})
      .says('112:1:1')
      .presses('hint');
    expect(student.says('112:1:3', '112:1:4').page).toBe('GA..');
    expect(student.says('112:1:2', '112:1:4').page).toBe('GAGG');
  });

  test('grey never blocks', () => {
    const student = new Student('112:1', {blockUntilCorrected: true});
    expect(student.slips('112:1', {3: WRONG}, {confidence: 0.3}).page).toBe(
      'GG?G',
    );
  });
});

describe('ending', () => {
  test('it ends by itself after the last word, and then hears no more', () => {
    const student = new Student('112:1-2').recite('112:1');
    expect(student.view.ended).toBe(false);
    const {session} = student.recite('112:2');
    expect(student.view.ended).toBe(true);
    expect(summarise(session).complete).toBe(true);
    expect(student.talk(5).presses('skip').presses('end').session).toEqual(
      session,
    );
  });

  test('it ends though a noise passes for a voice', () => {
    const student = new Student('112:2').sounds('ءaللAهuصصaمaد').hold(8);
    expect(student.view.ended).toBe(true);
  });

  test('a wrong last word leaves a moment to correct it', () => {
    const slip = () =>
      new Student('102:3').slips('102:3', {3: 'يaعلaمUن'}).pause(1);
    expect(slip().view.ended).toBe(false);
    expect(slip().pause(2).view.ended).toBe(true);
    expect(slip().says('102:3:3')).toMatchObject({
      page: 'GGG',
      view: {ended: true},
    });
  });

  test('words after End are not judged, and the summary says how far it came', () => {
    const {session} = new Student('112:1-4')
      .recite('112:1')
      .sounds('ءaللAهuصصa')
      .presses('end');
    expect(session.score).toBe(100);
    expect(summarise(session)).toEqual({
      counts: {green: 5, red: 0, amber: 0, grey: 0},
      total: 15,
      reached: wordAt('112:2:1'),
      complete: false,
      noScore: null,
    });
  });

  test('a hint that came while reaching for End costs nothing, unlike one asked for', () => {
    const stopped = () => new Student('112:1-4').recite('112:1');
    expect(stopped().pause(6).presses('end').session.score).toBe(100);
    expect(stopped().presses('hint').presses('end').session.score).toBe(80);
  });

  test('End before a word gives no score, and a cause', () => {
    const {session} = new Student('112:1-4')
      .say('basmala')
      .talk(3)
      .presses('end');
    expect(session.score).toBeNull();
    expect(summarise(session).noScore).toBe('nothingRecited');
  });
});
