import {
  LiveRecitation,
  type WordChange,
} from '../../../src/model/memorisation/LiveRecitation';
import {SecondPass} from '../../../src/model/memorisation/SecondPass';
import {
  beginSession,
  recitationSessionSchema,
  type RecitationSetup,
} from '../../../src/model/memorisation/session';
import {formIndex, formsOf} from '../../../src/model/pronunciation';
import {ayahOfWord, type WordId} from '../../../src/model/quran';
import {Script, wordsIn} from '../../standins/script';

const LETTERS = {green: 'G', red: 'R', amber: 'A', grey: '?', hidden: '.'};

/** The word "112:1:2". */
export function wordAt(key: string): WordId {
  const [surah, ayah, position] = key.split(':');
  return wordsIn(`${surah}:${ayah}`)[Number(position) - 1];
}

/** A script that is also being tested on a passage. Whatever it has said is heard before each look. */
export class Student extends Script {
  readonly changes: WordChange[] = [];
  private readonly passage: WordId[];
  private readonly begun;
  private readonly live: LiveRecitation;
  private played = 0;

  constructor(
    passage: string,
    setup: Partial<RecitationSetup> = {},
    delivery: ConstructorParameters<typeof Script>[0] = {},
  ) {
    super(delivery);
    const [surah, fromAyah, toAyah = fromAyah] = passage
      .split(/[:-]/)
      .map(Number);
    this.passage = wordsIn(passage);
    this.begun = beginSession(
      {
        surah,
        fromAyah,
        toAyah,
        strictness: 'normal',
        blockUntilCorrected: false,
        isChild: false,
        ...setup,
      },
      {id: 'test', startedAt: '2027-01-01T00:00:00.000Z', audioPath: null},
    );
    this.live = new LiveRecitation(this.begun);
    this.pause(1);
  }

  /** Says the words from "112:1:2" to "112:1:4" in one breath, then draws another. */
  says(from: string, to = from): this {
    return this.words(wordAt(from), wordAt(to)).pause(0.8);
  }

  /** Recites an ayah with other sounds, or none, in the place of some words. */
  slips(ayah: string, instead: Record<number, string>, how = {}): this {
    wordsIn(ayah).forEach((word, i, all) => {
      const form = formsOf(word)[formIndex(i === 0, i === all.length - 1)];
      this.sounds(instead[i + 1] ?? form.sounds, i + 1 in instead ? how : {});
    });
    return this.pause(0.8);
  }

  presses(button: 'hint' | 'skip' | 'end' | 'interrupt'): this {
    this.changes.push(...this.heard()[button]());
    return this;
  }

  /** The page, a letter a word and a space between ayahs: "GRA? ..". */
  get page(): string {
    this.heard();
    const shown = new Map(this.changes.map(({word, status}) => [word, status]));
    return this.passage
      .map((word, i) => {
        const opens = i > 0 && ayahOfWord(word) !== ayahOfWord(word - 1);
        return (opens ? ' ' : '') + LETTERS[shown.get(word) ?? 'hidden'];
      })
      .join('');
  }

  get view() {
    return this.heard().view;
  }

  /** As it would come back from storage. */
  get session() {
    const text = JSON.stringify({...this.begun, ...this.heard().outcome()});
    return recitationSessionSchema.parse(JSON.parse(text));
  }

  get everRed(): WordId[] {
    this.heard();
    return this.changes
      .filter(({status}) => status === 'red')
      .map(({word}) => word);
  }

  resultOf(key: string) {
    return this.session.results.find(({wordId}) => wordId === wordAt(key));
  }

  /** The second pass, had the checker heard the recording as this script. */
  checkedAs(script: Script) {
    const pass = new SecondPass(this.session);
    pass.hear(new Float32Array(), script.frames);
    return pass.finish();
  }

  private heard(): LiveRecitation {
    while (this.played < this.frames.length) {
      const block = this.frames.slice(this.played, this.played + 3);
      this.changes.push(...this.live.hear(block));
      this.played += block.length;
    }
    return this.live;
  }
}
