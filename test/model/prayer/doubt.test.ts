import {ayahId} from '../../../src/model/quran';
import {wordsIn} from '../../standins/script';
import {Prayer, follow, imam} from '../../support/prayer';

const lengthOf = (passage: string, how = {}) =>
  imam(how).recite(passage).seconds;

describe('when the sound is lost', () => {
  it('makes no red of an interruption, wherever it falls', () => {
    const {frames} = imam().recite('67:1-9');
    for (let cut = 200; cut < 1200; cut += 47) {
      const prayer = new Prayer().hear({frames: frames.slice(0, cut)});
      prayer.follower.interrupt();
      expect(
        prayer.hear({frames: frames.slice(cut + 500, cut + 900)}).everRed,
      ).toEqual([]);
    }
  });

  it.each([
    ['49:10', '49:12'],
    ['55:10-15', '55:21-25'],
  ])(
    'makes none when %s is cut off and %s opens like what was due',
    (before, after) => {
      const prayer = follow(imam().recite(before));
      prayer.follower.interrupt();
      expect(prayer.hear(imam().recite(after)).everRed).toEqual([]);
    },
  );

  it('makes none of a short ayah drowned at a fast pace', () => {
    const fast = {breath: 0.3};
    const script = imam(fast)
      .recite('81:1-3')
      .noise(lengthOf('81:4', fast))
      .recite('81:5-7');
    expect(follow(script).everRed).toEqual([]);
  });

  it("doesn't take a return whose end is drowned for a prompter", () => {
    const words = wordsIn('67:3');
    const script = imam()
      .recite('67:1-2')
      .recite('67:4')
      .words(words[0], words[10]);
    expect(follow(script.noise(7).recite('67:4-5')).coloured('red')).toEqual(
      [],
    );
  });

  it("doesn't say that he passed over a drowned ayah", () => {
    const script = imam()
      .rakah('67:1-2')
      .takbirs(1)
      .fatiha()
      .noise(lengthOf('67:3'));
    expect(follow(script.recite('67:4-5')).rows[1].passedOver).toEqual([]);
  });

  it('carries the khatma over the hole', () => {
    const night = imam().rakah('67:1-4').rakah('67:9-14');
    expect(follow(night, '67:1').saved.khatma?.next).toBe(ayahId(67, 15));
    const across = imam().rakah('88:17-25').rakah('89:1-30').rakah('112:1-4');
    expect(follow(across, '88:17').saved.khatma?.next).toBe(ayahId(90, 1));
  });
});

describe("other voices and du'as", () => {
  it('goes on with a second imam, at another pace and less clearly heard', () => {
    const prayer = follow(imam().rakah('67:1-3'), '67:1');
    prayer.hear(
      imam({framesPerSound: 6, confidence: 0.6, misheard: 0.1}).rakah('67:4-6'),
    );
    expect(prayer.spans).toEqual(['67:1-3', '67:4-6']);
    expect(prayer.saved.khatma?.next).toBe(ayahId(67, 7));
  });

  it("leaves a prompter's words out of the spans", () => {
    const [red] = wordsIn('67:3');
    const script = imam()
      .recite('67:1-2')
      .recite('67:4')
      .words(red, red + 3)
      .pause(1);
    expect(follow(script.recite('67:5-6')).spans).toEqual(['67:1-2 67:4-6']);
  });

  it('makes no row of a qunut before the bow', () => {
    const script = imam()
      .fatiha()
      .recite('112:1-4')
      .takbirs(1)
      .recite('3:8')
      .talk(5)
      .rise();
    expect(follow(script).spans).toEqual(['112:1-4']);
  });

  it("takes the congregation's answer for a tasmi' that went unheard", () => {
    const prayer = follow(
      imam()
        .recite('112:1-4')
        .takbirs(1)
        .noise(2)
        .say('tahmid')
        .recite('3:8-9'),
    );
    expect(prayer.greens).toEqual(wordsIn('112:1-4'));
  });

  it('makes no red of what follows a prostration of recitation', () => {
    const prayer = follow(
      imam().fatiha().recite('32:13-15').takbirs(2).recite('112:1-4'),
    );
    expect(prayer.everRed).toEqual([]);
    expect(prayer.spans).toEqual(['32:13-15 112:1-4']);
  });

  it("doesn't let isha's last ayahs hold the khatma", () => {
    const night = imam().rakah('2:285-286').salam().rakah('3:92-97');
    expect(follow(night, '3:1').saved.khatma).toMatchObject({
      next: ayahId(3, 98),
      jumpedTo: ayahId(3, 92),
    });
  });
});
