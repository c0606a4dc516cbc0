import {useCallback, useLayoutEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../components/common';
import {useSize} from '../components/MushafPage/useSize';
import {Book, pagesInView} from '../components/Reader/Book';
import {MeaningsSheet} from '../components/Reader/MeaningsSheet';
import {ReaderHeader} from '../components/Reader/ReaderHeader';
import {useServices, useSetting} from '../contexts';
import {ayahOfWord, pageOfAyah, type AyahId, type WordId} from '../model/quran';
import type {TabScreenProps} from '../navigation/routes';

/** The meanings rise over this share of the page, or further where that is too little to read in. */
const SHEET = {share: 0.42, least: 190};

export function MushafScreen({
  navigation,
  route: {params},
}: TabScreenProps<'Mushaf'>): ReactElement {
  const {settings} = useServices();
  const page = useSetting('lastPage');
  const translation = useSetting('translation');
  const [size, onLayout] = useSize();
  const [chosenAyah, setChosenAyah] = useState<AyahId | null>(null);
  const [meaningsOpen, setMeaningsOpen] = useState(false);

  const open = useCallback(
    (lastPage: number, ayah: AyahId | null = null) => {
      setChosenAyah(ayah);
      settings.change({lastPage});
    },
    [settings],
  );

  useLayoutEffect(() => {
    const asked =
      params?.ayah === undefined ? params?.page : pageOfAyah(params.ayah);
    if (asked !== undefined) {
      open(asked, params?.ayah);
      // Spent, so that coming back to the tab doesn't undo the pages turned since.
      navigation.setParams({page: undefined, ayah: undefined});
    }
  }, [navigation, open, params]);

  const showMeaning = useCallback((word: WordId) => {
    setChosenAyah(ayahOfWord(word));
    setMeaningsOpen(true);
  }, []);

  function closeMeanings(): void {
    setChosenAyah(null);
    setMeaningsOpen(false);
  }

  const sheetHeight =
    size && translation && meaningsOpen
      ? Math.max(SHEET.least, SHEET.share * size.height)
      : 0;
  const toggleMeanings = meaningsOpen
    ? closeMeanings
    : () => setMeaningsOpen(true);
  return (
    <Screen page>
      <ReaderHeader
        page={page}
        markedAyah={chosenAyah}
        meaningsOpen={meaningsOpen}
        onOpenIndex={() => navigation.navigate('Index')}
        onToggleMeanings={translation ? toggleMeanings : undefined}
      />
      <View onLayout={onLayout} style={styles.book}>
        {size && (
          <Book
            size={size}
            page={page}
            markedAyah={chosenAyah}
            covered={sheetHeight}
            onTurn={open}
            onPressWord={translation ? showMeaning : undefined}
          />
        )}
        {sheetHeight > 0 && (
          <MeaningsSheet
            height={sheetHeight}
            pages={pagesInView(page, size)}
            markedAyah={chosenAyah}
            onPressAyah={setChosenAyah}
            onClose={closeMeanings}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({book: {flex: 1, overflow: 'hidden'}});
