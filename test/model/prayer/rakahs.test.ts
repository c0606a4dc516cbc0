import {ayahId} from '../../../src/model/quran';
import {wordsIn} from '../../standins/script';
import {follow, imam} from '../../support/prayer';

describe("rak'ahs", () => {
  it('pauses on the next ayah at the takbir', () => {
    const prayer = follow(imam().recite('67:1-2').takbirs(1));
    expect(prayer.view).toMatchObject({
      status: 'paused',
      awaited: ayahId(67, 3),
      page: 562,
    });
    expect(prayer.greens).toEqual(wordsIn('67:1-2'));
  });

  it("doesn't take a takbir for an ayah that opens with Allah", () => {
    const prayer = follow(imam().recite('2:254').takbirs(1));
    expect(prayer.view.status).toBe('paused');
    expect(prayer.greens).toEqual(wordsIn('2:254'));
  });

  it('makes two rows of eleven takbirs, in place or elsewhere', () => {
    expect(
      follow(imam().rakah('67:1-3').rakah('67:4-6').salam()).spans,
    ).toEqual(['67:1-3', '67:4-6']);
    const prayer = follow(imam().rakah('67:1-3').rakah('2:285-286').salam());
    expect(prayer.spans).toEqual(['67:1-3', '2:285-286']);
    expect(prayer.saved.rakahs).toEqual(prayer.rows);
    expect(prayer.rows).toMatchObject(
      [1, 2].map(index => ({
        index,
        fatihaComplete: true,
        joinedLate: false,
        silent: false,
      })),
    );
  });

  it("colours afresh what an earlier rak'ah coloured", () => {
    const prayer = follow(imam().rakah('112:1-4').takbirs(1).recite('1:2'));
    expect(prayer.coloured('green')).toEqual([
      ...wordsIn('1:2'),
      ...wordsIn('112:1-4'),
    ]);
    prayer.hear(imam().recite('1:3-7').recite('112:1'));
    expect(prayer.coloured('green')).toEqual([
      ...wordsIn('1:2-7'),
      ...wordsIn('112:1'),
    ]);
    expect(prayer.hear(imam().recite('112:2-4')).spans).toEqual([
      '112:1-4',
      '112:1-4',
    ]);
  });

  it.each([1, 30])(
    "opens a rak'ah at al-Fatiha when no takbir was heard in %d s",
    seconds => {
      const prayer = follow(
        imam()
          .fatiha()
          .recite('67:1-2')
          .pause(seconds)
          .fatiha()
          .recite('67:3-4'),
      );
      expect(prayer.spans).toEqual(['67:1-2', '67:3-4']);
      expect(prayer.rows[1].fatihaComplete).toBe(true);
      expect(prayer.everRed).toEqual([]);
    },
  );

  it('takes a second Fatiha, straight after the first, for a repeat', () => {
    expect(follow(imam().fatiha().fatiha().recite('112:1-4')).spans).toEqual([
      '112:1-4',
    ]);
  });

  it('says that a first row without its opening was joined late', () => {
    const prayer = follow(
      imam().recite('1:5-7').recite('67:1-2').rise().takbirs(3).rakah('67:3-4'),
    );
    expect(prayer.rows).toMatchObject([
      {joinedLate: true, fatihaComplete: false},
      {joinedLate: false, fatihaComplete: true},
    ]);
  });

  it('gives maghrib three rows, the last silent', () => {
    const prayer = follow(
      imam().rakah('93:1-11').rakah('94:1-8').takbirs(1).silentRakah().salam(),
    );
    expect(prayer.rows.map(row => row.silent)).toEqual([false, false, true]);
  });

  it("counts once a tasmi' that is repeated for the back rows", () => {
    expect(
      follow(imam().recite('112:1-4').rise().say('tasmi').takbirs(3)).rows,
    ).toHaveLength(1);
  });

  it('gives Eid two rows', () => {
    const prayer = follow(
      imam().takbirs(7).rakah('87:1-19').takbirs(5).rakah('88:1-26').salam(),
    );
    expect(prayer.spans).toEqual(['87:1-19', '88:1-26']);
  });

  it("opens a rak'ah at the first takbir after recitation, though no Fatiha follows", () => {
    const script = imam().fatiha().recite('67:1-2').say('takbir');
    expect(follow(script.recite('67:3-4')).spans).toEqual(['67:1-2', '67:3-4']);
    expect(follow(imam().fatiha().takbirs(1).recite('112:1-4')).spans).toEqual([
      '',
      '112:1-4',
    ]);
  });

  it("goes on with the rak'ah after a prostration of recitation", () => {
    const prayer = follow(
      imam().fatiha().recite('32:13-15').takbirs(2).recite('32:16-17').rise(),
    );
    expect(prayer.spans).toEqual(['32:13-17']);
  });

  it.each([
    '9:71-73',
    '29:44-46',
    '40:9-11',
    '3:180-182',
    '58:1-2',
    '6:44-46',
    '10:9-11',
    '37:179-182',
    '39:74-75',
    '40:64-66',
  ])("hears no takbir, tasmi' or Fatiha in %s", passage => {
    const prayer = follow(imam().recite(passage));
    expect(prayer.greens).toEqual(wordsIn(passage));
    expect(prayer.statuses).not.toContain('paused');
    expect(prayer.spans).toEqual([passage]);
  });

  it("makes nothing of witr's qunut", () => {
    const prayer = follow(imam().takbirs(1).fatiha().recite('112:1-4').rise());
    const greens = [...prayer.greens];
    prayer.hear(
      imam()
        .recite('1:2')
        .talk(8)
        .recite('3:8')
        .say('amin')
        .talk(5)
        .recite('37:180-182')
        .takbirs(3)
        .salam(),
    );
    expect(prayer.greens).toEqual(greens);
    expect(prayer.spans).toEqual(['112:1-4']);
  });

  it('after the salam, waits for al-Fatiha, the previous stop or four consecutive ayahs', () => {
    const after = (passage: string) =>
      follow(imam().rakah('67:1-2').salam().talk(10).pause(4).recite(passage))
        .spans;
    expect(after('2:183-185')).toEqual(['67:1-2']);
    expect(after('2:183-186')).toEqual(['67:1-2', '2:183-186']);
    expect(after('67:3')).toEqual(['67:1-2', '67:3-3']);
  });

  it("holds isha, tarawih and witr: twenty-seven rak'ahs", () => {
    const night = imam()
      .rakah('93:1-11')
      .rakah('94:1-8')
      .silentRakah()
      .silentRakah()
      .salam();
    for (let i = 0; i < 20; i += 2) {
      night
        .rakah(`20:${5 * i + 1}-${5 * i + 5}`)
        .rakah(`20:${5 * i + 6}-${5 * i + 10}`)
        .salam()
        .talk(5);
    }
    const prayer = follow(
      night.rakah('87:1-19').rakah('109:1-6').salam().rakah('112:1-4').salam(),
      '20:1',
    );
    expect(prayer.rows).toHaveLength(27);
    expect(prayer.spans[23]).toBe('20:96-100');
    expect(prayer.everRed).toEqual([]);
    expect(prayer.saved.khatma).toEqual({
      next: ayahId(20, 101),
      completed: false,
      jumpedTo: null,
    });
  });
});
