import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {listPlaces, search, type Place} from '../../model/search';
import {COLUMN_WIDTH, spacing} from '../../theme';
import {EmptyState, Segmented, useBottomInset} from '../common';
import {PlaceRow} from './PlaceRow';

interface PlaceListProps {
  query: string;
  onOpen(place: Place): void;
}

/** What a query finds or, while it is blank, all the surahs or all the juz. */
export const PlaceList = memo(function Places({
  query,
  onOpen,
}: PlaceListProps): ReactElement {
  const {t} = useTranslation(['mushaf', 'common']);
  const [unit, setUnit] = useState<'surah' | 'juz'>('surah');
  const all = useMemo(() => listPlaces(unit), [unit]);
  const found = useMemo(() => search(query), [query]);
  const browsing = query.trim() === '';
  const underHomeBar = useBottomInset();

  const list = useRef<FlatList<Place>>(null);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [query],
  );

  const units = [
    {value: 'surah', label: t('index.surahs')},
    {value: 'juz', label: t('index.juzs')},
  ] as const;
  return (
    <FlatList
      ref={list}
      data={browsing ? all : found}
      keyExtractor={({kind, ayah}) => `${kind}:${ayah}`}
      renderItem={({item}) => <PlaceRow {...item} onOpen={onOpen} />}
      ListHeaderComponent={
        browsing ? (
          <Segmented<typeof unit>
            label={t('index.list')}
            options={units}
            value={unit}
            onChange={setUnit}
          />
        ) : null
      }
      ListHeaderComponentStyle={styles.units}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('common:noMatch')}
          message={t('index.noMatchHelp')}
        />
      }
      windowSize={7}
      maxToRenderPerBatch={5}
      updateCellsBatchingPeriod={16}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={{marginBottom: -underHomeBar}}
      contentContainerStyle={[
        styles.rows,
        {paddingBottom: underHomeBar + spacing.lg},
      ]}
    />
  );
});

const styles = StyleSheet.create({
  rows: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  units: {marginBottom: spacing.xs},
});
