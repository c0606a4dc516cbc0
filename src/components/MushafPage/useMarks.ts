import {startTransition} from 'react';
import {useWatched} from '../../hooks/useWatched';
import type {Token} from '../../model/quran';
import type {Marks, WordMark} from '../../stores/marks';

/** Follows the marks of some tokens. A mark that doesn't `matter` counts as plain, and causes no render. */
export function useMarks(
  marks: Marks,
  tokens: readonly Token[],
  matters: (mark: WordMark, token: Token) => boolean,
): WordMark[] {
  function markOf(token: Token): WordMark {
    const mark = marks.get(token.word);
    return matters(mark, token) ? mark : 'plain';
  }
  function subscribe(check: () => void): () => void {
    // Green can't wait. The other marks come by the ayah or the page, so they are drawn in slices.
    const stops = tokens.map(token =>
      marks.subscribe(token.word, () =>
        markOf(token) === 'green' ? check() : startTransition(check),
      ),
    );
    return () => stops.forEach(stop => stop());
  }
  const joined = useWatched(subscribe, () => tokens.map(markOf).join());
  return joined.split(',') as WordMark[];
}
