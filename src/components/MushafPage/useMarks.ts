import {useCallback, useSyncExternalStore} from 'react';
import type {Token} from '../../model/quran';
import type {Marks, WordMark} from '../../stores/marks';

/** Follows the marks of some tokens. A mark that doesn't `matter` counts as plain, and causes no render. */
export function useMarks(
  marks: Marks,
  tokens: readonly Token[],
  matters: (mark: WordMark, token: Token) => boolean,
): WordMark[] {
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = tokens.map(({word}) => marks.subscribe(word, listener));
      return () => stops.forEach(stop => stop());
    },
    [marks, tokens],
  );
  const markOf = (token: Token): WordMark => {
    const mark = marks.get(token.word);
    return matters(mark, token) ? mark : 'plain';
  };
  const joined = useSyncExternalStore(subscribe, () =>
    tokens.map(markOf).join(),
  );
  return joined.split(',') as WordMark[];
}
