/** The Quran's different words, as a tree that grows where it is searched. */
import type {Frame} from '../audio/frame';
import {BLANK, SOUNDS, usualReading, type Sound} from '../pronunciation';
import {WORD_COUNT, type WordId} from '../quran';
import {likeliestOf} from './comparison';

export interface Match {
  sounds: Sound[];
  /** How often the word stands in the Quran. */
  count: number;
  /** The logarithm of how much less likely it is than the model's best guess. */
  cost: number;
}

/** The words that open with `depth` sounds in common, the last of which is `sound`. */
interface Branch {
  sound: Sound;
  depth: number;
  firstWord: WordId;
  size: number;
  /** Both are known once it has been opened. `count` words end here. */
  children?: Branch[];
  count: number;
}

/** After each frame, the least cost of being in a branch's last sound, or in the blank after it. */
interface Reach {
  branch: Branch;
  on: number[];
  after: number[];
}

/** Words that cost this much more than the best are kept too. */
const SLACK = 2;
const PLAINLY_BLANK = Math.log(0.97);
const NONE = -1;
/** A branch with more words than this is opened before listening begins. */
const MOST_SORTED_LIVE = 100;

let tree: Branch | undefined;
/** For each word, the next in its branch. An array for each branch would take megabytes in a long session. */
const nextWord = new Int32Array(WORD_COUNT);

function childrenOf(branch: Branch): Branch[] {
  if (!branch.children) {
    const {sounds, wordStarts} = usualReading();
    const {depth} = branch;
    const bySound: Branch[] = [];
    for (let word = branch.firstWord, next; word !== NONE; word = next) {
      const at = wordStarts[word] + depth;
      // The root holds every word, from the last to the first.
      next = depth === 0 ? word - 1 : nextWord[word];
      if (at === wordStarts[word + 1]) {
        branch.count++;
      } else {
        const sound = sounds[at];
        const child = (bySound[sound] ??= {
          sound,
          depth: depth + 1,
          firstWord: NONE,
          size: 0,
          count: 0,
        });
        nextWord[word] = child.firstWord;
        child.firstWord = word;
        child.size++;
      }
    }
    branch.children = Object.values(bySound);
  }
  return branch.children;
}

function openAhead(branch: Branch): void {
  if (branch.size > MOST_SORTED_LIVE) {
    childrenOf(branch).forEach(openAhead);
  }
}

/** The first call reads the whole text, so make it before listening begins. */
export function lexicon(): Branch {
  if (!tree) {
    tree = {
      sound: BLANK,
      depth: 0,
      firstWord: WORD_COUNT - 1,
      size: WORD_COUNT,
      count: 0,
    };
    openAhead(tree);
  }
  return tree;
}

function extend(
  from: Reach,
  branch: Branch,
  costs: number[],
  blanks: number[],
): Reach {
  const joined = branch.sound === from.branch.sound ? from.after : from.on;
  const on = [Infinity];
  const after = [Infinity];
  for (let at = 0; at < costs.length; at++) {
    on[at + 1] = Math.min(on[at], from.after[at], joined[at]) + costs[at];
    after[at + 1] = (on[at] < after[at] ? on[at] : after[at]) + blanks[at];
  }
  return {branch, on, after};
}

/** The children whose sound can be reached within the budget, cheapest first. */
function promising(
  {branch, on, after}: Reach,
  costs: number[][],
  budget: number,
): {child: Branch; least: number}[] {
  const frames: number[] = [];
  const spent: number[] = [];
  for (let at = 0; at < on.length - 1; at++) {
    if (on[at] < budget || after[at] < budget) {
      frames.push(at);
      spent.push(Math.min(on[at], after[at]));
    }
  }
  const found = [];
  for (const child of childrenOf(branch)) {
    const own = costs[child.sound];
    let least = budget;
    for (let i = 0; i < frames.length; i++) {
      const cost = spent[i] + own[frames[i]];
      least = cost < least ? cost : least;
    }
    if (least < budget) {
      found.push({child, least});
    }
  }
  return found.sort((a, b) => a.least - b.least);
}

/** Each sound's cost in each frame. One frame stands for a run of plainly blank ones. */
function costsIn(frames: readonly Frame[]): number[][] {
  const costs = SOUNDS.map((): number[] => []);
  frames.forEach(({sounds}, at) => {
    const isRepeat =
      sounds[BLANK] > PLAINLY_BLANK &&
      frames[at - 1]?.sounds[BLANK] > PLAINLY_BLANK;
    if (!isRepeat) {
      const top = sounds[likeliestOf(frames[at])];
      costs.forEach((row, sound) => row.push(top - sounds[sound]));
    }
  });
  return costs;
}

/** The words that fit these frames best, among those that cost less than `budget`. */
export function wordsLike(frames: readonly Frame[], budget: number): Match[] {
  const costs = costsIn(frames);
  const blanks = costs[BLANK];
  const found: Match[] = [];

  function search(reach: Reach, sounds: Sound[]): void {
    const onwards = promising(reach, costs, budget);
    const cost = Math.min(reach.on[blanks.length], reach.after[blanks.length]);
    if (reach.branch.count > 0 && cost < budget) {
      found.push({sounds, count: reach.branch.count, cost});
      budget = Math.min(budget, cost + SLACK);
    }
    for (const {child, least} of onwards) {
      if (least < budget) {
        search(extend(reach, child, costs[child.sound], blanks), [
          ...sounds,
          child.sound,
        ]);
      }
    }
  }

  const after = [0];
  blanks.forEach((blank, at) => after.push(after[at] + blank));
  search({branch: lexicon(), on: after.map(() => Infinity), after}, []);
  return found.filter(({cost}) => cost <= budget);
}
