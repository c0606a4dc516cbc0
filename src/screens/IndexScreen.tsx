import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  BackButton,
  Column,
  Screen,
  SearchField,
  TopBar,
  useIsShort,
} from '../components/common';
import {PlaceList} from '../components/Reader/PlaceList';
import {getPageOutline} from '../model/quran';
import {search, type Place} from '../model/search';
import type {StackScreenProps} from '../navigation/routes';
import {spacing} from '../theme';

export function IndexScreen({
  navigation,
}: StackScreenProps<'Index'>): ReactElement {
  const {t} = useTranslation('mushaf');
  // On its side a phone drops the title, to leave a result in view above the keyboard.
  const short = useIsShort();
  const [text, setText] = useState('');
  // The letter shows at once, and the rows follow when there is time.
  const query = useDeferredValue(text);

  const open = useCallback(
    ({kind, page, ayah}: Place) => {
      // A place that starts down the page is marked, so that the eye finds it.
      const marked = kind === 'ayah' || ayah !== getPageOutline(page).firstAyah;
      navigation.popTo('Tabs', {
        screen: 'Mushaf',
        params: marked ? {ayah} : {page},
      });
    },
    [navigation],
  );

  function openBest(): void {
    const [best] = search(text);
    if (best) {
      open(best);
    }
  }

  return (
    <Screen>
      {!short && (
        <Column style={styles.bar}>
          <TopBar back title={t('index.title')} />
        </Column>
      )}
      <Column style={[styles.search, short && styles.topmost]}>
        {short && <BackButton />}
        <View style={styles.field}>
          <SearchField
            label={t('index.search')}
            value={text}
            onChange={setText}
            onSubmit={openBest}
          />
        </View>
      </Column>
      <PlaceList query={query} onOpen={open} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 0},
  search: {flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm},
  topmost: {paddingTop: spacing.sm},
  field: {flex: 1},
});
