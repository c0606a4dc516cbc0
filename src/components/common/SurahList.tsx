import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {useFormat, useLanguage} from '../../i18n';
import {searchSurahs} from '../../model/search';
import {spacing, typography} from '../../theme';
import {Icon} from './Icon';
import {STAR_SIZE} from './NumberStar';
import {Row} from './Row';
import {EmptyState} from './States';

export interface SurahChoice {
  value: number;
  onChange(surah: number): void;
}

interface SurahListProps extends SurahChoice {
  query: string;
  height: number;
}

/** A row's padding, and the gap between its two lines. */
const AROUND_THE_TEXT = 2 * spacing.md + 2;

/** Known ahead, so that the list can open at any surah without drawing those before it. */
function useRowHeight(): number {
  const {strong, small} = typography[useLanguage()];
  const {fontScale} = useWindowDimensions();
  const text = strong.lineHeight! + small.lineHeight!;
  return Math.max(STAR_SIZE, Math.ceil(text * fontScale)) + AROUND_THE_TEXT;
}

/** The surahs that a query finds or, while it is blank, all of them, opened at the chosen one. */
export const SurahList = memo(function Surahs({
  query,
  height,
  value,
  onChange,
}: SurahListProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const minHeight = useRowHeight();
  const length = minHeight + spacing.sm;
  const surahs = searchSurahs(query);
  const searching = query.trim() !== '';
  const wholeRows = Math.max(1, Math.floor(height / length));
  const first = Math.min(value - 2, surahs.length - wholeRows);

  return (
    <FlatList
      key={searching ? 'matches' : 'all'}
      data={surahs}
      keyExtractor={({number}) => String(number)}
      getItemLayout={(_, index) => ({index, length, offset: index * length})}
      initialScrollIndex={searching ? 0 : Math.max(0, first)}
      initialNumToRender={wholeRows + 1}
      maxToRenderPerBatch={5}
      windowSize={7}
      renderItem={({item: {number, ayahCount}}) => (
        <Row
          number={number}
          title={format.surah(number)}
          detail={t('ayahs', {count: ayahCount})}
          trailing={number === value && <Icon name="check-circle" ink="good" />}
          onPress={() => onChange(number)}
          style={[styles.row, {minHeight}]}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('noMatch')}
          message={t('surahPicker.noMatchHelp')}
        />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
    />
  );
});

const styles = StyleSheet.create({
  rows: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  row: {marginBottom: spacing.sm},
});
