import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column} from '../components/common/Column';
import {Screen} from '../components/common/Screen';
import {SearchField} from '../components/common/SearchField';
import {TopBar} from '../components/common/TopBar';
import {PlaceList} from '../components/Reader/PlaceList';
import {getPageOutline} from '../model/quran';
import {search, type Place} from '../model/search';
import type {StackScreenProps} from '../navigation/routes';
import {spacing} from '../theme';

export function IndexScreen({
  navigation,
}: StackScreenProps<'Index'>): ReactElement {
  const {t} = useTranslation('mushaf');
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
      <Column style={styles.bar}>
        <TopBar back title={t('index.title')} />
      </Column>
      <Column style={styles.search}>
        <SearchField
          label={t('index.search')}
          value={text}
          onChange={setText}
          onSubmit={openBest}
        />
      </Column>
      <PlaceList query={query} onOpen={open} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 0},
  search: {paddingBottom: spacing.sm},
});
