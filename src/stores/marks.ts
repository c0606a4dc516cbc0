import type {WordId} from '../model/quran';

/** How a word is drawn. A hidden word keeps its place; a faint one lies outside the passage. */
export type WordMark =
  'plain' | 'green' | 'red' | 'amber' | 'grey' | 'hidden' | 'faint';

export interface Marks {
  get(word: WordId): WordMark;
  /** Does nothing if the word already has that mark. */
  set(word: WordId, mark: WordMark): void;
  subscribe(word: WordId, listener: () => void): () => void;
}

/**
 * The marks of all words. Listeners are kept by word, unlike in a zustand store,
 * so that a change wakes that word alone and not the hundreds that are drawn.
 */
export function createMarks(
  firstMark: (word: WordId) => WordMark = () => 'plain',
): Marks {
  const changed = new Map<WordId, WordMark>();
  const listeners = new Map<WordId, Set<() => void>>();

  const get = (word: WordId): WordMark => changed.get(word) ?? firstMark(word);

  return {
    get,
    set(word, mark) {
      if (get(word) !== mark) {
        changed.set(word, mark);
        listeners.get(word)?.forEach(listener => listener());
      }
    },
    subscribe(word, listener) {
      const ofWord = listeners.get(word) ?? new Set();
      listeners.set(word, ofWord.add(listener));
      return () => {
        if (ofWord.delete(listener) && ofWord.size === 0) {
          listeners.delete(word);
        }
      };
    },
  };
}
