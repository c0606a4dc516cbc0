import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getAyah, PAGE_COUNT, type AyahId, type WordId} from '../../model/quran';
import {MushafPage} from '../MushafPage';
import {
  isLandscape,
  isRoomy,
  UNMIRRORED,
  type Size,
} from '../MushafPage/geometry';
import {Spoken} from '../MushafPage/Spoken';
import {Pager} from './Pager';
import {useArrowKeys} from './useArrowKeys';

interface BookProps {
  size: Size;
  page: number;
  markedAyah: AyahId | null;
  /** How much of its foot lies under the meanings. */
  covered: number;
  onTurn(page: number): void;
  onPressWord?: (word: WordId) => void;
}

/** A tablet on its side shows two facing pages, as the printed book does. */
export function pagesInView(page: number, size: Size | null): number[] {
  const right = page - ((page - 1) % 2);
  return size && isLandscape(size) && isRoomy(size)
    ? [right, right + 1]
    : [page];
}

export function Book({
  size,
  page,
  markedAyah,
  covered,
  onTurn,
  onPressWord,
}: BookProps): ReactElement {
  const {t} = useTranslation('mushaf');
  const abreast = pagesInView(page, size).length;
  const count = PAGE_COUNT / abreast;
  const index = Math.floor((page - 1) / abreast);
  const marked = markedAyah === null ? null : getAyah(markedAyah);

  function turnTo(slide: number): void {
    if (slide >= 0 && slide < count) {
      onTurn(slide * abreast + 1);
    }
  }
  useArrowKeys(step => turnTo(index + step));

  const renderSlide = (slide: number): ReactElement => (
    <View style={[UNMIRRORED, styles.facing]}>
      {pagesInView(slide * abreast + 1, size).map(number => (
        <MushafPage
          key={number}
          page={number}
          width={size.width / abreast}
          height={size.height}
          covered={covered}
          inView={slide === index}
          linesPerFrame={slide === index ? Infinity : 1}
          onPressWord={onPressWord}
          {...(marked?.page === number && {
            markedAyah,
            focus: marked.firstWord,
          })}
        />
      ))}
    </View>
  );

  return (
    <>
      <Pager
        key={abreast}
        {...size}
        index={index}
        count={count}
        onTurn={turnTo}
        renderSlide={renderSlide}
      />
      {index < count - 1 && (
        <Spoken
          label={t('nextPage')}
          place={styles.next}
          onActivate={() => turnTo(index + 1)}
        />
      )}
      {index > 0 && (
        <Spoken
          label={t('previousPage')}
          place={styles.previous}
          onActivate={() => turnTo(index - 1)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facing: {flexDirection: 'row-reverse'},
  next: {bottom: 0, left: 0},
  previous: {bottom: 0, right: 0},
});
