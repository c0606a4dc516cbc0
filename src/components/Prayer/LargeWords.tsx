import {memo, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {pageOfWord, type WordId} from '../../model/quran';
import {layOutPage, tokensOf, type PlacedToken} from '../../model/quran/layout';
import {useTheme} from '../../theme';
import {QuranText} from '../MushafPage';

/** The Hafs font's space, and a little for rounding. */
const SPACE_EMS = 0.26;

/** The words, with a marker where one ayah ends and the next begins. */
function tokensFor(words: readonly WordId[]): PlacedToken[] {
  return [...new Set(words.map(pageOfWord))]
    .flatMap(page => layOutPage(page).flatMap(tokensOf))
    .filter(({word}) => words.includes(word))
    .filter(
      ({kind, word}) =>
        kind === 'word' || (kind === 'marker' && word !== words.at(-1)),
    );
}

interface LargeWordsProps {
  words: readonly WordId[];
  size: number;
  /** Words that would run wider are condensed, as on a full line of the page, and keep their height. */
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
  const marker = {color: useTheme().page.marker};
  const tokens = tokensFor(words);
  const natural =
    size *
    tokens.reduce(
      (ems, token) => ems + token.width / token.stretch + SPACE_EMS,
      0,
    );
  const scaleX = Math.min(1, width / natural);
  return (
    <View style={[styles.line, {width}]}>
      <QuranText
        testID={testID}
        size={size}
        color={color}
        style={{width: natural + 2 * size, transform: [{scaleX}]}}>
        {tokens.map(({kind, text}, index) => (
          <Text key={index} style={kind === 'marker' && marker}>
            {index > 0 ? ` ${text}` : text}
          </Text>
        ))}
      </QuranText>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {alignItems: 'center', pointerEvents: 'none'},
});
