import type {PrayerView} from '../../src/model/prayer/events';
import {PrayerFollower} from '../../src/model/prayer/PrayerFollower';
import {ayahKey, getAyah, parseAyahKey} from '../../src/model/quran';
import {Script} from '../standins/script';

/** A follower, and the screen that its events would make. */
export class Prayer {
  readonly follower;
  readonly greens: number[] = [];
  readonly everRed: string[] = [];
  readonly views: PrayerView[] = [];
  readonly colours = new Map<number, 'green' | 'red'>();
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

  coloured(colour: string) {
    return [...this.colours.keys()]
      .filter(word => this.colours.get(word) === colour)
      .sort((a, b) => a - b);
  }

  hear({frames}: Pick<Script, 'frames'>) {
    for (const event of this.follower.hear(frames)) {
      if (event.type === 'view') {
        this.views.push(event.view);
      } else if (event.type === 'recorded') {
        this.saved = this.follower.outcome();
      } else if (event.type === 'green') {
        this.greens.push(event.word);
        this.colours.set(event.word, 'green');
      } else if (event.type === 'wiped') {
        for (let word = event.from; word <= event.to; word++) {
          if (this.colours.get(word) === 'green') {
            this.colours.delete(word);
          }
        }
      } else {
        this.redden(event.ayah, event.type === 'red');
      }
    }
    return this;
  }

  private redden(ayah: number, red: boolean) {
    const {firstWord, wordCount} = getAyah(ayah);
    for (let word = firstWord; word < firstWord + wordCount; word++) {
      if (red) {
        this.colours.set(word, 'red');
      } else if (this.colours.get(word) === 'red') {
        this.colours.delete(word);
      }
    }
    if (red) {
      this.everRed.push(ayahKey(ayah));
    }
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
