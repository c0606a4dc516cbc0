import {mistakenWords} from '../../../src/model/memorisation/mistakes';
import {summarise} from '../../../src/model/memorisation/score';
import {wordsIn} from '../../standins/script';
import {Student, wordAt} from './student';

function expectFlawless(student: Student): void {
  expect(student.page).toMatch(/^[G ]+$/);
  expect(student.everRed).toEqual([]);
  expect(mistakenWords(student.session)).toEqual([]);
  expect(student.session.score).toBe(100);
}

describe('around the range', () => {
  test.each([
    '112:1-4',
    '1:1-7',
    '1:2-3',
    '1:3',
    '55:1-2',
    '113:1',
    '16:98',
    '27:30',
  ])("%s, with and without isti'adha and basmala", passage => {
    expectFlawless(new Student(passage).recite(passage));
    expectFlawless(
      new Student(passage).say('istiadha').say('basmala').recite(passage),
    );
  });

  test('the basmala is unscored, but for 1:1', () => {
    expect(
      new Student('112:1').say('basmala').recite('112:1').session.results,
    ).toHaveLength(4);
    expect(new Student('1:1-2').recite('1:2').page).toBe('RRRR GGGG');
  });

  test('1:1 is scored though a noise runs into it', () => {
    expectFlawless(new Student('1:1').sounds('خaخaخ').recite('1:1'));
  });

  test('talk before the first word', () => {
    expectFlawless(new Student('67:1').talk(1).talk(8).recite('67:1'));
  });

  test.each(['67:9-11', '67:1-11'])('a run-up from %s', recited => {
    expectFlawless(new Student('67:10-11').recite(recited));
  });

  test('carrying on past the range ends at the range, with no penalty', () => {
    const student = new Student('67:1-2').words(
      wordAt('67:1:1'),
      wordAt('67:3:12'),
    );
    expect(student.view.ended).toBe(true);
    expectFlawless(student);
  });
});

describe('going back', () => {
  test('for breath', () => {
    expectFlawless(
      new Student('2:255')
        .says('2:255:1', '2:255:17')
        .says('2:255:13', '2:255:50'),
    );
  });

  test('from the middle of a word', () => {
    expectFlawless(
      new Student('102:3').sounds('كaللAسaوفaتaعلa').pause(1).recite('102:3'),
    );
  });

  test.each(['67:8-9', '67:7-9', '67:3-9', '67:1-9'])(
    'to recite %s again',
    again => {
      expectFlawless(new Student('67:1-9').recite('67:1-8').recite(again));
    },
  );

  test.each(['38:13-17', '38:1-2'])('to %s, before the range', again => {
    const {page, session} = new Student('38:17-19')
      .recite('38:17')
      .recite(again)
      .recite('38:18-19');
    expect(page).toMatch(/^[G ]+$/);
    expect(mistakenWords(session)).toEqual([]);
  });
});

describe('interjections', () => {
  const SAYINGS = [
    ['"sadaqa llah"', 'صaدaقaللAه'],
    ['"sadaqa llahu l-azim"', 'صaدaقaللAهuلعaظIم'],
    ['"astaghfiru llaha l-azim"', 'ءaستaغفiرuللAهaلعaظIم'],
    ['"al-hamdu lillah"', 'ءaلحaمدuلiللAه'],
    ['"subhana llah", misheard', 'صuبحAنaللA'],
    ['"amin"', 'ءAمIن'],
    ['"umm"', 'ءuمم'],
    ['"ahem"', 'ءiحiم'],
  ];

  test.each(SAYINGS)('%s between two words', (_, said) => {
    expectFlawless(
      new Student('38:17-18', {blockUntilCorrected: true})
        .says('38:17:1', '38:17:4')
        .sounds(said)
        .pause(1)
        .says('38:17:5', '38:18:7'),
    );
  });

  test.each(SAYINGS)('%s before End', (_, said) => {
    const student = new Student('38:17-19').recite('38:17-18').sounds(said);
    expect(student.pause(1).presses('end').page).toMatch(/^G+ G+ \.+$/);
  });

  test.each([
    ['a stammer', ['سa', 'سa', 'سa'], 0.2],
    ['a slow stammer', ['سa', 'سa', 'سa'], 0.9],
    ['trying "wa" and "fa"', ['وa', 'فa'], 1],
  ])('%s', (_, starts, gap) => {
    const student = new Student('38:17-18').says('38:17:1', '38:18:1');
    starts.forEach(start => student.sounds(start).pause(gap));
    expectFlawless(student.pause(1).says('38:18:2', '38:18:7'));
  });

  test('a prostration of recitation', () => {
    expectFlawless(
      new Student('84:21-22')
        .recite('84:21')
        .say('takbir')
        .sounds('سuبحAنaرaببiيaلءaعلA')
        .pause(1)
        .say('takbir')
        .recite('84:22'),
    );
  });

  test('a saying is judged where it is the text', () => {
    expectFlawless(new Student('37:159').recite('37:159'));
    expect(new Student('1:2').slips('1:2', {1: 'ءaلمuلكu'}).page).toBe('RGGG');
  });

  test("one in a word's place doesn't stand for the word", () => {
    const student = new Student('112:1').says('112:1:1').sounds('ءuمم');
    expect(student.pause(1).says('112:1:3', '112:1:4').page).toBe('GRGG');
  });

  test('a cough, or a word to somebody else', () => {
    expectFlawless(
      new Student('67:1-3')
        .recite('67:1')
        .sounds('ءه')
        .pause(1)
        .recite('67:2')
        .talk(6)
        .recite('67:3'),
    );
  });
});

describe('leaving ayahs out', () => {
  test.each([0.8, 0])(
    '109:4–5, where 3 and 5 are the same, with breaths of %d s',
    breath => {
      const student = new Student('109:1-6', {}, {breath})
        .recite('109:1-3')
        .recite('109:6');
      expect(student.pause(1).page).toBe('GGG GGGG GGGGG RRRRR RRRRR GGGG');
    },
  );

  test('the ayah that he goes on with is green though it opens like the lost one', () => {
    const student = new Student('81:1-4').recite('81:1').recite('81:3-4');
    expect(student.page).toBe('GGG RRR GGG GGG');
  });

  test("the range's last ayah, by going on past it", () => {
    const student = new Student('112:1-2').recite('112:1').recite('112:3');
    expect(student).toMatchObject({page: 'GGGG RR', view: {ended: true}});
  });

  test('a long jump that he stays with turns all between red', () => {
    const student = new Student('67:1-21').recite('67:1-2').recite('67:19-21');
    expect(mistakenWords(student.session)).toEqual(wordsIn('67:3-18'));
    expect(student.view).toMatchObject({ended: true, elsewhere: null});
  });

  test('a long jump that he comes back from gives nothing away', () => {
    const student = new Student('67:1-30').recite('67:1-2').recite('67:24');
    expect(student.view.elsewhere).toEqual({surah: 67, ayah: 24});
    expect(student.everRed).toEqual([wordAt('67:3:1')]);
    student.recite('67:3');
    expect(student.session).toMatchObject({score: 100, elsewhere: null});
    expect(student.view.focus).toBe(wordAt('67:4:1'));
  });
});

describe('another passage', () => {
  test.each([
    ['112:1-4', '67:1-3'],
    ['112:1-4', '113:1-5'],
    ['114:1-6', '113:1-5'],
    ['67:1-5', '112:1-4'],
    ['3:1-5', '2:1-3'],
    ['67:1-2', '67:3-4'],
    ['112:1-4', '1:1-7'],
  ])('%s is due and %s is recited: no score, and the cause', (due, recited) => {
    const {session} = new Student(due)
      .say('basmala')
      .recite(recited)
      .pause(6)
      .presses('end');
    expect(session).toMatchObject({score: null, results: []});
    expect(session.elsewhere?.surah).toBe(parseInt(recited, 10));
    expect(summarise(session).noScore).toBe('otherPassage');
  });

  test('he may then begin the right one, with no penalty', () => {
    const {session} = new Student('114:1-6')
      .recite('113:1-3')
      .say('basmala')
      .recite('114:1-6');
    expect(session).toMatchObject({score: 100, elsewhere: null});
    expect(mistakenWords(session)).toEqual([]);
  });

  test('sliding into a look-alike is a mistake where it happens', () => {
    const student = new Student('2:57-60')
      .recite('2:57')
      .recite('7:161-163')
      .presses('end');
    expect(student.page).toMatch(/^G+ GR[GR.]+ [GR.]+ \.+$/);
    expect(student.session.elsewhere?.surah).toBe(7);
    expect(student.session.score).toBeLessThan(100);
  });
});
