import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormat} from '../../i18n';
import {searchSurahs} from '../../model/search';
import {spacing} from '../../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Row} from './Row';
import {SearchField} from './SearchField';
import {EmptyState} from './States';
import {TopBar} from './TopBar';

interface Choice {
  value: number;
  onChange(surah: number): void;
}

function SurahList({value, onChange}: Choice): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const surahs = useMemo(() => searchSurahs(query), [query]);
  // Rows of one known height let the list open at the chosen surah.
  const height = 24 + 52 * Math.min(2, useWindowDimensions().fontScale);
  const length = height + spacing.sm;
  const searching = query.trim() !== '';

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('surahPicker.search')}
          value={query}
          onChange={setQuery}
          onSubmit={() => searching && surahs[0] && onChange(surahs[0].number)}
        />
      </View>
      <FlatList
        key={searching ? 'matches' : 'all'}
        data={surahs}
        keyExtractor={surah => surah.nameEn}
        getItemLayout={(_, index) => ({length, index, offset: length * index})}
        initialScrollIndex={searching ? 0 : Math.max(0, value - 2)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('noMatch')}
            message={t('surahPicker.noMatchHelp')}
          />
        }
        renderItem={({item: {number, ayahCount}}) => (
          <Row
            badge={format.number(number)}
            title={format.surah(number)}
            detail={t('ayahs', {count: ayahCount})}
            trailing={
              number === value && <Icon name="check-circle" ink="good" />
            }
            onPress={() => onChange(number)}
            style={[styles.row, {minHeight: height}]}
          />
        )}
      />
    </>
  );
}

/** A searchable list of the surahs, over the screen. Choosing one closes it. */
export function SurahPicker({
  visible,
  value,
  onChange,
  onClose,
}: Choice & {visible: boolean; onClose(): void}): ReactElement {
  const {t} = useTranslation();

  function choose(surah: number): void {
    onChange(surah);
    onClose();
  }

  return (
    <Overlay
      visible={visible}
      label={t('surahPicker.title')}
      onClose={onClose}
      style={styles.panel}>
      <TopBar
        title={t('surahPicker.title')}
        trailing={
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        }
      />
      <SurahList value={value} onChange={choose} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, maxHeight: 720, paddingTop: spacing.xs},
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  row: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
