import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {pageOfWord, wordText, type WordId} from '../../model/quran';
import {layOutPage, tokensOf} from '../../model/quran/layout';
import {QuranText} from '../MushafPage';

/** The Hafs font's space, and a little for rounding. */
const SPACE_EMS = 0.26;

/** How wide the words run when set freely, in ems. */
function widthOf(words: readonly WordId[]): number {
  return [...new Set(words.map(pageOfWord))]
    .flatMap(page => layOutPage(page).flatMap(tokensOf))
    .filter(({kind, word}) => kind === 'word' && words.includes(word))
    .reduce((sum, {width, stretch}) => sum + width / stretch + SPACE_EMS, 0);
}

interface LargeWordsProps {
  words: readonly WordId[];
  /** They are set smaller only when that many wouldn't fit the width: no word is ever cut. */
  size: number;
  width: number;
  color: string;
  testID: string;
}

export const LargeWords = memo(function Words({
  words,
  size,
  width,
  color,
  testID,
}: LargeWordsProps): ReactElement {
  return (
    <View style={[styles.line, {width}]}>
      <QuranText
        testID={testID}
        size={Math.min(size, width / widthOf(words))}
        color={color}
        style={{width: 2 * width}}>
        {words.map(wordText).join(' ')}
      </QuranText>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {alignItems: 'center', pointerEvents: 'none'},
});
