import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AyahId, WordId} from '../../model/quran';
import {useTheme} from '../../theme';
import {
  boxesOfAyah,
  boxesOfWord,
  type Box,
  type PageGeometry,
} from './geometry';

interface WashesProps {
  geometry: PageGeometry;
  current: WordId | null;
  markedAyah: AyahId | null;
}

// In ems.
const SPREAD = 0.12;
const TRIM = 0.04;
const RADIUS = 0.36;

/** The colour behind the marked ayah and the current word. */
export function Washes({
  geometry,
  current,
  markedAyah,
}: WashesProps): ReactElement {
  const {page} = useTheme();
  const {em} = geometry;

  const wash = (
    boxes: Box[],
    backgroundColor: string,
    testID: string,
  ): ReactElement[] =>
    boxes.map(({left, top, width, height}, index) => (
      <View
        key={index}
        testID={testID}
        style={[
          styles.wash,
          {
            left: left - SPREAD * em,
            top: top + TRIM * em,
            width: width + 2 * SPREAD * em,
            height: height - 2 * TRIM * em,
            borderRadius: RADIUS * em,
            backgroundColor,
          },
        ]}
      />
    ));

  return (
    <>
      {markedAyah !== null &&
        wash(
          boxesOfAyah(geometry, markedAyah),
          page.ornamentWash,
          'marked-ayah',
        )}
      {current !== null &&
        wash(boxesOfWord(geometry, current), page.wash, 'current-word')}
    </>
  );
}

const styles = StyleSheet.create({wash: {position: 'absolute'}});
