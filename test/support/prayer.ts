import {wordsFrom} from '../../src/model/following/places';
import type {PrayerView} from '../../src/model/prayer/events';
import {PrayerFollower} from '../../src/model/prayer/PrayerFollower';
import {WORD_COUNT, ayahKey, parseAyahKey} from '../../src/model/quran';
import {colour} from '../../src/services/prayer/colour';
import {createMarks} from '../../src/stores/marks';
import {Script} from '../standins/script';

const ALL_WORDS = wordsFrom(0, WORD_COUNT - 1);

/** A follower, and the screen that its events would make. */
export class Prayer {
  readonly follower;
  readonly greens: number[] = [];
  readonly everRed: string[] = [];
  readonly views: PrayerView[] = [];
  private readonly marks = createMarks();
  saved;

  constructor(khatma?: string) {
    this.follower = new PrayerFollower({
      khatma: khatma ? parseAyahKey(khatma) : null,
    });
    this.saved = this.follower.outcome();
  }

  get view() {
    return this.follower.view;
  }

  get rows() {
    return this.follower.outcome().rakahs;
  }

  get spans() {
    return this.rows.map(({segments}) =>
      segments.map(s => `${s.surah}:${s.fromAyah}-${s.toAyah}`).join(' '),
    );
  }

  get statuses() {
    return withoutRepeats(this.views.map(view => view.status));
  }

  get pages() {
    return withoutRepeats(this.views.flatMap(view => view.page ?? []));
  }

  coloured(mark: string) {
    return ALL_WORDS.filter(word => this.marks.get(word) === mark);
  }

  hear({frames}: Pick<Script, 'frames'>) {
    for (const event of this.follower.hear(frames)) {
      colour(this.marks, event);
      if (event.type === 'view') {
        this.views.push(event.view);
      } else if (event.type === 'recorded') {
        this.saved = this.follower.outcome();
      } else if (event.type === 'green') {
        this.greens.push(event.word);
      } else if (event.type === 'red') {
        this.everRed.push(ayahKey(event.ayah));
      }
    }
    return this;
  }
}

function withoutRepeats<T>(values: T[]) {
  return values.filter((value, i) => value !== values[i - 1]);
}

export class Imam extends Script {
  fatiha() {
    return this.recite('1:2-7').say('amin').pause(2);
  }

  takbirs(count: number) {
    for (let i = 0; i < count; i++) {
      this.say('takbir').pause(3);
    }
    return this;
  }

  rise() {
    return this.takbirs(1).say('tasmi').pause(3);
  }

  /** A whole rak'ah, from its opening takbir to its second prostration. */
  rakah(...passages: string[]) {
    this.takbirs(1).fatiha();
    passages.forEach(passage => this.recite(passage));
    return this.rise().takbirs(3);
  }

  silentRakah() {
    return this.takbirs(1).pause(20).rise().takbirs(3);
  }

  salam() {
    return this.takbirs(1).pause(20).say('salam').say('salam').pause(5);
  }
}

export const imam = (how?: ConstructorParameters<typeof Script>[0]) =>
  new Imam(how);
export const follow = (script: Script, khatma?: string) =>
  new Prayer(khatma).hear(script);
