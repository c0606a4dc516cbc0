import type {Frame} from '../../src/model/audio/frame';
import {Script, wordsIn} from '../../test/standins/script';

function rakah(script: Script, passages: string[]): Script {
  script.say('takbir').pause(1).recite('1:2-7').say('amin');
  passages.forEach(passage => script.recite(passage));
  script.say('takbir').pause(3).say('tasmi').pause(2);
  // Down to the first prostration, up from it, and down to the second.
  return script
    .say('takbir')
    .pause(2)
    .say('takbir')
    .pause(1)
    .say('takbir')
    .pause(2);
}

function prayerWithASlip(): Frame[] {
  const script = new Script({framesPerSound: 2});
  rakah(script, ['67:1-2', '67:4', '67:3-4']);
  rakah(script, ['67:5-7']);
  return script.say('takbir').pause(3).say('salam').say('salam').frames;
}

/** The student says "al-'azim" for "as-samad". */
function studentWithAWrongWord(): Frame[] {
  const [beforeTheMistake] = wordsIn('112:2');
  const wrong = wordsIn('2:255').at(-1)!;
  return new Script()
    .pause(1)
    .recite('112:1')
    .words(beforeTheMistake, beforeTheMistake)
    .pause(0.3)
    .words(wrong, wrong)
    .pause(0.8)
    .recite('112:3-4')
    .pause(2).frames;
}

export const SCRIPTS: {name: string; use: string; frames(): Frame[]}[] = [
  {
    name: 'Scripted imam: al-Mulk',
    use: 'For Prayer. The whole surah, over three pages.',
    frames: () => new Script().say('basmala').recite('67:1-30').frames,
  },
  {
    name: "Scripted imam: two rak'ahs with a slip",
    use: 'For Prayer. He skips al-Mulk 3, then goes back to it.',
    frames: prayerWithASlip,
  },
  {
    name: 'Scripted student: one wrong word',
    use: 'For Recite. Choose al-Ikhlas 1–4.',
    frames: studentWithAWrongWord,
  },
];
