/** The Quran's different words, as a tree that grows where it is searched. */
import type {Frame} from '../audio/frame';
import {BLANK, usualReading, type Sound} from '../pronunciation';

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
  words: number[];
  /** Both are known once it has been opened. `count` words end here. */
  children?: Branch[];
  count: number;
}

/** After each frame, the least cost of being in a branch's last sound, or in the blank after it. */
interface Reach {
  branch: Branch;
  on: number[];
  after: number[];
  least: number;
}

/** Words that cost this much more than the best are kept too. */
const SLACK = 2;

let tree: Branch | undefined;

function childrenOf(branch: Branch): Branch[] {
  if (!branch.children) {
    const {sounds, wordStarts} = usualReading();
    const {words, depth} = branch;
    const bySound: Branch[] = [];
    for (let i = 0; i < words.length; i++) {
      const at = wordStarts[words[i]] + depth;
      if (at === wordStarts[words[i] + 1]) {
        branch.count++;
      } else {
        const sound = sounds[at];
        bySound[sound] ??= {sound, depth: depth + 1, words: [], count: 0};
        bySound[sound].words.push(words[i]);
      }
    }
    branch.children = bySound.filter(Boolean);
    branch.words = [];
  }
  return branch.children;
}

/** The first call reads the whole text, so make it before listening begins. */
export function lexicon(): Branch {
  if (!tree) {
    const words = [...usualReading().wordStarts.subarray(1).keys()];
    tree = {sound: BLANK, depth: 0, words, count: 0};
    childrenOf(tree).forEach(childrenOf);
  }
  return tree;
}

function extend(
  from: Reach,
  branch: Branch,
  costs: number[],
  blanks: number[],
): Reach {
  const isDoubled = branch.sound === from.branch.sound;
  const [on, after] = [[Infinity], [Infinity]];
  for (let at = 0; at < costs.length; at++) {
    const joined = isDoubled ? Infinity : from.on[at];
    on.push(Math.min(on[at], from.after[at], joined) + costs[at]);
    after.push(Math.min(on[at], after[at]) + blanks[at]);
  }
  return {branch, on, after, least: Math.min(...on)};
}

/** The words that fit these frames best, among those that cost less than `budget`. */
export function wordsLike(frames: readonly Frame[], budget: number): Match[] {
  const tops = frames.map(({sounds}) => Math.max(...sounds));
  const costs: number[][] = [];
  const costsOf = (sound: Sound): number[] =>
    (costs[sound] ??= frames.map(({sounds}, at) => tops[at] - sounds[sound]));
  const blanks = costsOf(BLANK);
  const found: Match[] = [];

  function search(reach: Reach, sounds: Sound[]): void {
    const children = childrenOf(reach.branch);
    const cost = Math.min(reach.on[frames.length], reach.after[frames.length]);
    if (reach.branch.count > 0 && cost < budget) {
      found.push({sounds, count: reach.branch.count, cost});
      budget = Math.min(budget, cost + SLACK);
    }
    const onwards = children
      .map(child => extend(reach, child, costsOf(child.sound), blanks))
      .sort((a, b) => a.least - b.least);
    for (const next of onwards) {
      if (next.least < budget) {
        search(next, [...sounds, next.branch.sound]);
      }
    }
  }

  const after = [0];
  blanks.forEach((blank, at) => after.push(after[at] + blank));
  search(
    {branch: lexicon(), on: after.map(() => Infinity), after, least: 0},
    [],
  );
  return found.filter(({cost}) => cost <= budget);
}
