import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat, useLanguage} from '../../i18n';
import {getPageOutline, getSurah, juzOpening} from '../../model/quran';
import type {Place} from '../../model/search';
import {AppText, Row, useHasLargeText, type RowProps} from '../common';
import {QuranText} from '../MushafPage';

interface PlaceRowProps extends Place {
  onOpen(place: Place): void;
}

const NO_BREAK_SPACE = '\u00a0';

export const PlaceRow = memo(function RowOfPlace({
  onOpen,
  ...place
}: PlaceRowProps): ReactElement {
  const {t} = useTranslation(['mushaf', 'common']);
  const format = useFormat();
  const inArabic = useLanguage() === 'ar';
  const largeText = useHasLargeText();
  const {kind, number, ayah, page} = place;
  const onPage = t('index.shortPage', {page});

  function describe(): RowProps {
    switch (kind) {
      case 'surah': {
        const {nameAr, meaningEn, meccan, ayahCount} = getSurah(number);
        return {
          number,
          title: format.surah(number),
          detail: format.facts(
            inArabic ? t(meccan ? 'index.meccan' : 'index.medinan') : meaningEn,
            t('common:ayahs', {count: ayahCount}).replace(' ', NO_BREAK_SPACE),
          ),
          trailing: (
            <View style={styles.end}>
              {!inArabic && (
                <AppText language="ar" ink="deep">
                  {nameAr}
                </AppText>
              )}
              <AppText variant={inArabic ? 'small' : 'caption'} ink="muted">
                {onPage}
              </AppText>
            </View>
          ),
        };
      }
      case 'juz':
        return {
          number,
          title: t('common:juz', {juz: number}),
          detail: format.facts(format.ayah(ayah), onPage),
          trailing: (
            <QuranText aria-hidden size={19}>
              {juzOpening(number)}
            </QuranText>
          ),
        };
      case 'page':
        return {
          icon: 'book-open-page-variant-outline',
          title: t('common:page', {page}),
          detail: format.facts(
            format.ayah(ayah),
            t('common:juz', {juz: getPageOutline(page).juz}),
          ),
        };
      case 'ayah':
        return {
          icon: 'bookmark-outline',
          title: format.ayah(ayah),
          detail: format.place(ayah),
        };
    }
  }

  const {trailing, ...row} = describe();
  return (
    <Row
      {...row}
      trailing={!largeText && trailing}
      onPress={() => onOpen(place)}
    />
  );
});

const styles = StyleSheet.create({end: {alignItems: 'flex-end'}});
