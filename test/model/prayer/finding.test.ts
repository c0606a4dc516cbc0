import {ayahId, wordText} from '../../../src/model/quran';
import {wordsIn} from '../../standins/script';
import {Prayer, follow, imam} from '../../support/prayer';

describe('finding the place', () => {
  it('locks on three words and colours those already heard', () => {
    const [first, second, third] = wordsIn('67:1');
    const prayer = follow(imam().words(first, second).pause(1));
    expect(prayer.greens).toEqual([]);
    prayer.hear(imam().words(third, third).pause(0.2));
    expect(prayer.greens).toEqual([first, second, third]);
    expect(prayer.view).toMatchObject({
      status: 'following',
      page: 562,
      current: third,
    });
  });

  it('begins at the 20th word of 2:255, and colours none before it', () => {
    const words = wordsIn('2:255').slice(19);
    const prayer = follow(imam().words(words[0], words.at(-1)!).pause(1));
    expect(prayer.greens).toEqual(words);
    expect(prayer.pages).toEqual([42]);
  });

  it.each(['19:1', '42:1-2', '7:1'])(
    'counts the letter names of %s as words',
    passage => {
      const prayer = follow(imam({framesPerSound: 25}).recite(passage));
      expect(prayer.greens).toEqual(wordsIn(passage));
    },
  );

  it("takes the isti'adha and the basmala for no place", () => {
    const prayer = follow(imam({breath: 0}).say('istiadha').say('basmala'));
    expect(prayer.greens).toEqual([]);
    prayer.hear(imam().recite('36:1-2'));
    expect(prayer.greens).toEqual(wordsIn('36:1-2'));
    expect(prayer.pages).toEqual([440]);
    expect(prayer.rows).toMatchObject([{fatihaComplete: false}]);
  });

  it.each(['27:29-31', '16:97-99'])(
    'follows those words where %s has them',
    passage => {
      expect(follow(imam().recite(passage)).greens).toEqual(wordsIn(passage));
    },
  );

  it('shows the shared words of 55:13 until 55:14 settles the place', () => {
    const prayer = follow(imam().recite('55:13'));
    expect(prayer.view).toMatchObject({status: 'searching', page: null});
    expect(prayer.view.shared.map(wordText)).toEqual(
      wordsIn('55:13').map(wordText),
    );
    prayer.hear(imam().recite('55:14'));
    expect(prayer.greens).toEqual(wordsIn('55:13-14'));
    expect(prayer.view.shared).toEqual([]);
  });

  it.each(['2:183', '5:6', '33:70', '49:12', '66:8'])(
    'waits through an opening that 89 ayahs share (%s)',
    passage => {
      expect(follow(imam().recite(passage)).greens).toEqual(wordsIn(passage));
    },
  );

  it.each(['40:1-3', '46:1-3', '62:1'])(
    'waits after a basmala until %s differs from its twins',
    passage => {
      expect(follow(imam().say('basmala').recite(passage)).greens).toEqual(
        wordsIn(passage),
      );
    },
  );

  it('follows 1:2 at once, but makes a row only when 1:3 follows', () => {
    const prayer = follow(imam().takbirs(1).recite('1:2'));
    expect(prayer.greens).toEqual(wordsIn('1:2'));
    expect(prayer.rows).toEqual([]);
    expect(prayer.hear(imam().recite('1:3')).rows).toHaveLength(1);
  });

  it("colours al-Fatiha's basmala only when it was said", () => {
    expect(follow(imam().recite('1:1-7')).greens).toEqual(wordsIn('1:1-7'));
    expect(follow(imam().recite('1:2-7')).greens).toEqual(wordsIn('1:2-7'));
  });

  it("favours the khatma's position among places that share their words", () => {
    const prayer = follow(imam().fatiha().recite('55:21'), '55:21');
    expect(prayer.greens).toEqual([...wordsIn('1:2-7'), ...wordsIn('55:21')]);
  });

  it('favours the previous stop', () => {
    expect(follow(imam().rakah('55:1-12').rakah('55:13')).spans).toEqual([
      '55:1-12',
      '55:13-13',
    ]);
  });

  it('never assumes it: the same opening elsewhere is followed there, without red', () => {
    const prayer = follow(imam().rakah('5:6'), '2:183');
    expect(prayer.coloured('green')).toEqual([
      ...wordsIn('1:2-7'),
      ...wordsIn('5:6'),
    ]);
    expect(prayer.everRed).toEqual([]);
    expect(prayer.spans).toEqual(['5:6-6']);
  });

  it('keeps the page through silence and while searching', () => {
    const prayer = follow(imam().recite('67:1').pause(60).talk(15));
    expect(prayer.view).toMatchObject({status: 'searching', page: 562});
    expect(prayer.coloured('green')).toEqual(wordsIn('67:1'));
  });

  it('colours nothing for silence, noise or talk', () => {
    const prayer = follow(imam().pause(30).noise(120).talk(300));
    expect(prayer.greens).toEqual([]);
    expect(prayer.rows).toEqual([]);
  });
});

describe('green and page turns', () => {
  const words = wordsIn('67:1-2');
  const around = (middle: (script: ReturnType<typeof imam>) => unknown) => {
    const script = imam().words(words[0], words[10]);
    middle(script);
    return follow(script.words(words[12], words.at(-1)!).pause(1));
  };

  it('colours no word on a timer', () => {
    const prayer = follow(imam().words(words[0], words[5]).hold(20));
    expect(prayer.greens).toEqual(words.slice(0, 6));
  });

  it('fills in a badly heard word between two heard ones', () => {
    expect(around(script => script.noise(1)).greens).toEqual(words);
    const garbled = {confidence: 0.4, misheard: 0.8};
    expect(
      around(script => script.words(words[11], words[11], garbled)).greens,
    ).toEqual(words);
  });

  it('leaves uncoloured a word that he left out or clearly changed', () => {
    const others = words.filter(word => word !== words[11]);
    expect(around(() => {}).greens).toEqual(others);
    expect(around(script => script.sounds('ششuجUرi')).greens).toEqual(others);
  });

  it('turns the page once its last word is recited', () => {
    const last = wordsIn('67:12').at(-1)!;
    const prayer = follow(
      imam()
        .words(last - 8, last - 1)
        .pause(1),
    );
    expect(prayer.view.page).toBe(562);
    expect(prayer.hear(imam().words(last, last)).view).toMatchObject({
      page: 563,
      next: last + 1,
    });
  });

  it('colours all 14 words of 2:181 in step', () => {
    expect(wordsIn('2:181')).toHaveLength(14);
    expect(follow(imam().recite('2:180-182')).greens).toEqual(
      wordsIn('2:180-182'),
    );
  });

  it('follows surah 97 alike in one breath and with a stop after every word', () => {
    const surah = wordsIn('97:1-5');
    const halting = imam();
    surah.forEach(word => halting.words(word, word).pause(1));
    for (const script of [
      imam().words(surah[0], surah.at(-1)!).pause(1),
      halting,
    ]) {
      const prayer = follow(script);
      expect(prayer.greens).toEqual(surah);
      expect(prayer.spans).toEqual(['97:1-5']);
    }
  });

  it("after 1:7 shows the previous stop, or else the khatma's position, or stays", () => {
    const resumed = follow(imam().rakah('67:1-3').takbirs(1).fatiha(), '2:26');
    expect(resumed.view).toMatchObject({page: 562, awaited: ayahId(67, 4)});
    expect(follow(imam().fatiha(), '2:26').view).toMatchObject({
      page: 5,
      awaited: ayahId(2, 26),
    });
    expect(follow(imam().fatiha()).view).toMatchObject({
      page: 1,
      awaited: null,
    });
  });

  it('offers the next four words once he has been silent for 3 s', () => {
    const prayer = follow(imam().words(words[0], words[5]).hold(5).pause(2.8));
    expect(prayer.view.prompt).toEqual([]);
    expect(prayer.hear(imam().pause(0.3)).view.prompt).toEqual(
      words.slice(6, 10),
    );
    expect(prayer.hear(imam().words(words[6], words[7])).view.prompt).toEqual(
      [],
    );
  });

  it("stays on the last page at the Quran's end", () => {
    const prayer = new Prayer().hear(
      imam().recite('114:1-6').pause(5).takbirs(1),
    );
    expect(prayer.view).toMatchObject({page: 604, next: null, prompt: []});
  });
});
