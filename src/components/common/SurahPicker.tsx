import {
  memo,
  useCallback,
  useDeferredValue,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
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

interface PickerProps extends Choice {
  onClose(): void;
}

/** Not a FlatList: in the browser, one that is opened from a `HeroScreen` wouldn't scroll. */
const SurahList = memo(function Surahs({
  query,
  value,
  onChange,
}: Choice & {query: string}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const list = useRef<ScrollView>(null);
  const surahs = searchSurahs(query);
  const searching = query.trim() !== '';

  function scrollToChosen({nativeEvent: {layout}}: LayoutChangeEvent): void {
    list.current?.scrollTo({
      y: Math.max(0, layout.y - layout.height - spacing.sm),
      animated: false,
    });
  }

  return (
    <ScrollView
      key={searching ? 'matches' : 'all'}
      ref={list}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}>
      {surahs.map(({number, ayahCount}) => (
        <View
          key={number}
          onLayout={
            number === value && !searching ? scrollToChosen : undefined
          }>
          <Row
            number={number}
            title={format.surah(number)}
            detail={t('ayahs', {count: ayahCount})}
            trailing={
              number === value && <Icon name="check-circle" ink="good" />
            }
            onPress={() => onChange(number)}
          />
        </View>
      ))}
      {surahs.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('noMatch')}
          message={t('surahPicker.noMatchHelp')}
        />
      )}
    </ScrollView>
  );
});

/** A searchable list of the surahs, over the screen. Choosing one closes it. */
export function SurahPicker({
  visible,
  ...picker
}: PickerProps & {visible: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <Overlay
      tall
      visible={visible}
      label={t('surahPicker.title')}
      onClose={picker.onClose}>
      <SurahPickerContent {...picker} />
    </Overlay>
  );
}

export function SurahPickerContent({
  value,
  onChange,
  onClose,
}: PickerProps): ReactElement {
  const {t} = useTranslation();

  const [text, setText] = useState('');
  // The panel and each letter show at once, and the rows follow when there is time.
  const query = useDeferredValue<string | null>(text, null);

  const choose = useCallback(
    (surah: number) => {
      onChange(surah);
      onClose();
    },
    [onChange, onClose],
  );

  function chooseBest(): void {
    const [best] = searchSurahs(text);
    if (text.trim() && best) {
      choose(best.number);
    }
  }

  return (
    <View style={styles.content}>
      <TopBar
        title={t('surahPicker.title')}
        trailing={
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        }
      />
      <View style={styles.search}>
        <SearchField
          label={t('surahPicker.search')}
          value={text}
          onChange={setText}
          onSubmit={chooseBest}
        />
      </View>
      {query !== null && (
        <SurahList query={query} value={value} onChange={choose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, paddingTop: spacing.xs},
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  rows: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
