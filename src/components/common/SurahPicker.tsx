import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {searchSurahs} from '../../model/search';
import {spacing} from '../../theme';
import {useSize} from '../MushafPage/useSize';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {SearchField} from './SearchField';
import {SurahList, type SurahChoice} from './SurahList';
import {TopBar} from './TopBar';

interface PickerProps extends SurahChoice {
  onClose(): void;
}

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
  // Each letter shows at once, and the rows follow when there is time.
  const query = useDeferredValue(text);
  const [room, onLayout] = useSize();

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
      <View onLayout={onLayout} style={styles.list}>
        {room && (
          <SurahList
            query={query}
            height={room.height}
            value={value}
            onChange={choose}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, paddingTop: spacing.xs},
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  list: {flex: 1},
});
