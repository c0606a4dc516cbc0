import {ayahId} from '../../../src/model/quran';
import {wordsIn} from '../../standins/script';
import {follow, imam} from '../../support/prayer';

describe('red', () => {
  it('marks a skipped ayah, and clears it when he returns', () => {
    const prayer = follow(imam().recite('67:1-2').recite('67:4'));
    expect(prayer.coloured('red')).toEqual(wordsIn('67:3'));
    expect(prayer.coloured('green')).toEqual([
      ...wordsIn('67:1-2'),
      ...wordsIn('67:4'),
    ]);
    expect(prayer.view).toMatchObject({
      status: 'offTrack',
      wentTo: ayahId(67, 4),
      prompt: wordsIn('67:3').slice(0, 4),
    });
    prayer.hear(imam().recite('67:3-5'));
    expect(prayer.coloured('green')).toEqual(wordsIn('67:1-5'));
    expect(prayer.view.status).toBe('following');
    expect(prayer.spans).toEqual(['67:1-5']);
    expect(prayer.saved.rakahs[0]).toMatchObject({
      offTrackEvents: 1,
      slips: [
        {
          at: {surah: 67, ayah: 3},
          wentTo: {surah: 67, ayah: 4},
          returned: true,
        },
      ],
    });
  });

  it('keeps the red ayah in view, and follows once he has carried on for two ayahs', () => {
    const prayer = follow(imam().recite('67:10-11').recite('67:13'));
    expect(prayer.view).toMatchObject({status: 'offTrack', page: 562});
    expect(prayer.hear(imam().recite('67:14')).view).toMatchObject({
      status: 'following',
      page: 563,
    });
    expect(prayer.coloured('red')).toEqual(wordsIn('67:12'));
    expect(prayer.spans).toEqual(['67:10-11 67:13-14']);
    expect(prayer.rows[0].slips).toMatchObject([{returned: false}]);
  });

  it('colours and records nothing of a brief jump elsewhere', () => {
    const prayer = follow(imam().recite('67:1-2').recite('36:20'));
    expect(prayer.view).toMatchObject({
      status: 'offTrack',
      page: 562,
      wentTo: ayahId(36, 20),
    });
    prayer.hear(imam().recite('67:3'));
    expect(prayer.greens).toEqual(wordsIn('67:1-3'));
    expect(prayer.spans).toEqual(['67:1-3']);
    expect(prayer.everRed).toEqual(['67:3']);
  });

  it('clears the red when he returns by way of the ayah before it', () => {
    const prayer = follow(
      imam().recite('67:1-2').recite('67:4').recite('67:2'),
    );
    expect(prayer.view.status).toBe('following');
    expect(prayer.hear(imam().recite('67:3')).coloured('red')).toEqual([]);
    expect(prayer.rows[0].offTrackEvents).toBe(1);
  });

  it('turns 2:58 red when it slides into 7:161', () => {
    const [own, other] = [wordsIn('2:58'), wordsIn('7:161')];
    const prayer = follow(
      imam()
        .recite('2:57')
        .words(own[0], own[8])
        .words(other[10], other.at(-1)!)
        .pause(1),
    );
    expect(prayer.everRed).toEqual(['2:58']);
    expect(prayer.hear(imam().recite('7:162')).view).toMatchObject({
      status: 'offTrack',
      page: 9,
    });
    prayer.hear(imam().recite('7:163'));
    expect(prayer.views).toContainEqual(
      expect.objectContaining({status: 'following', page: 171}),
    );
    expect(prayer.everRed).toEqual(['2:58']);
  });

  it('sees a skip between ayahs that open alike', () => {
    const prayer = follow(imam().recite('49:10').recite('49:12'));
    expect(prayer.coloured('red')).toEqual(wordsIn('49:11'));
    expect(prayer.coloured('green')).toEqual([
      ...wordsIn('49:10'),
      ...wordsIn('49:12'),
    ]);
  });

  it.each(['67:4-5', '36:20-21'])(
    "brings the red back, with no new slip, after a prompter's words (%s)",
    passage => {
      const gone = wordsIn(passage);
      const [red] = wordsIn('67:3');
      const prayer = follow(
        imam()
          .recite('67:1-2')
          .words(gone[0], gone[7])
          .pause(1)
          .words(red, red + 3)
          .pause(1),
      );
      expect(prayer.coloured('red')).toEqual([]);
      prayer.hear(imam().words(gone[8], gone[14]).pause(1));
      expect(prayer.coloured('red')).toEqual(wordsIn('67:3'));
      expect(prayer.rows[0].slips).toMatchObject([{returned: false}]);
    },
  );

  it("marks a skip straight after a surah's first ayah", () => {
    expect(
      follow(imam().fatiha().recite('112:1').recite('112:3-4')).everRed,
    ).toEqual(['112:2']);
  });

  it('takes a skip of four ayahs for a jump, whose words wait', () => {
    const prayer = follow(imam().recite('67:1-2').recite('67:7'));
    expect(prayer.everRed).toEqual(['67:3']);
    expect(prayer.greens).toEqual(wordsIn('67:1-2'));
    expect(prayer.hear(imam().recite('67:8')).spans).toEqual(['67:1-2 67:7-8']);
  });

  it('counts what he recited past the skip once he has made it good', () => {
    const script = imam()
      .recite('97:1-3')
      .recite('97:5')
      .recite('97:4')
      .recite('112:1-4');
    expect(follow(script).everRed).toEqual(['97:4']);
  });

  it("keeps a red through the next rak'ah's run-up", () => {
    const prayer = follow(
      imam().rakah('67:1-2', '67:4-5').rakah('67:2', '67:4-5'),
    );
    expect(prayer.coloured('red')).toEqual(wordsIn('67:3'));
  });

  it('marks an ayah skipped in al-Fatiha', () => {
    const prayer = follow(
      imam().takbirs(1).recite('1:2-4').recite('1:6-7').recite('112:1-4'),
    );
    expect(prayer.everRed).toEqual(['1:5']);
    expect(prayer.rows).toMatchObject([
      {fatihaComplete: false, offTrackEvents: 1},
    ]);
  });
});

describe('never red', () => {
  const kahf = wordsIn('18:4');
  const mulk = wordsIn('67:3');
  const drowned = imam().recite('67:3').seconds;

  it.each([
    [
      'going back for breath',
      imam()
        .recite('18:1-5')
        .words(kahf[2], kahf.at(-1)!)
        .pause(1)
        .recite('18:5-6'),
      '18:1-6',
    ],
    [
      'going back, then on from where he was',
      imam()
        .recite('18:1-5')
        .words(kahf[2], kahf.at(-1)!)
        .pause(1)
        .recite('18:6'),
      '18:1-6',
    ],
    [
      'an ayah three times',
      imam().recite('5:118').recite('5:118').recite('5:118-119'),
      '5:118-119',
    ],
    [
      'a passage twice',
      imam().fatiha().recite('67:1-12').recite('67:1-14'),
      '67:1-14',
    ],
    [
      'a run-up from before his passage',
      imam().fatiha().recite('67:5-6').recite('67:3-7'),
      '67:3-7',
    ],
    ['refrains', imam().recite('55:1-78'), '55:1-78'],
    [
      'ayahs that are the same',
      imam().recite('109:1-6').recite('94:1-8'),
      '109:1-6 94:1-8',
    ],
    ['look-alike passages', imam().recite('26:105-191'), '26:105-191'],
    [
      'one surah after another',
      imam()
        .recite('112:1-4')
        .say('basmala')
        .recite('113:1-5')
        .recite('114:1-6'),
      '112:1-4 113:1-5 114:1-6',
    ],
    [
      'a surah that opens like the next one',
      imam().recite('112:1-4').recite('114:1-6'),
      '112:1-4 114:1-6',
    ],
    [
      'being prompted',
      imam()
        .recite('67:2')
        .words(mulk[0], mulk[2])
        .pause(3)
        .words(mulk[3], mulk[5])
        .pause(1)
        .recite('67:3-4'),
      '67:2-4',
    ],
    [
      'a drowned ayah',
      imam().recite('67:1-2').noise(drowned).recite('67:4-5'),
      '67:1-5',
    ],
  ])('%s', (_, script, spans) => {
    const prayer = follow(script);
    expect(prayer.everRed).toEqual([]);
    expect(prayer.spans).toEqual([spans]);
    expect(prayer.view.status).toBe('following');
  });

  it("lets him go back over the previous rak'ah's passage", () => {
    expect(
      follow(imam().rakah('78:1-16').rakah('78:17-19', '78:1-20')).everRed,
    ).toEqual([]);
  });

  it('stays Following through a breath', () => {
    const prayer = follow(
      imam().recite('18:1-5').words(kahf[2], kahf.at(-1)!).recite('18:5-6'),
    );
    expect(prayer.statuses).toEqual(['searching', 'following']);
  });

  it("doesn't colour a drowned ayah", () => {
    const prayer = follow(
      imam().recite('67:1-2').noise(drowned).recite('67:4'),
    );
    expect(prayer.greens).toEqual([...wordsIn('67:1-2'), ...wordsIn('67:4')]);
  });

  it('searches after an interruption, and goes on wherever he is', () => {
    const prayer = follow(imam().recite('67:1-2'));
    prayer.follower.interrupt();
    expect(prayer.view.status).toBe('searching');
    prayer.hear(imam().recite('67:5-6'));
    expect(prayer.everRed).toEqual([]);
    expect(prayer.spans).toEqual(['67:1-6']);
  });

  it("names a surah's last ayahs as passed over, and never a whole surah", () => {
    const passed = (stop: string, resumed: string) =>
      follow(imam().rakah(stop).rakah(resumed)).rows[1].passedOver;
    expect(passed('66:9-10', '67:1-2')).toEqual([
      {surah: 66, fromAyah: 11, toAyah: 12},
    ]);
    expect(passed('107:1-7', '109:1-6')).toEqual([]);
  });

  it("names up to three ayahs passed over since the last rak'ah", () => {
    const prayer = follow(
      imam().rakah('67:1-2').takbirs(1).fatiha().recite('67:5'),
    );
    expect(prayer.everRed).toEqual([]);
    expect(prayer.view.passedOver).toEqual({
      from: ayahId(67, 3),
      to: ayahId(67, 4),
    });
    expect(prayer.rows[1].passedOver).toEqual([
      {surah: 67, fromAyah: 3, toAyah: 4},
    ]);
  });
});
