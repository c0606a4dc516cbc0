import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSetting} from '../../contexts';
import {useFormat} from '../../i18n';
import {
  pagePortion,
  portionAfter,
  wholeSurah,
} from '../../model/memorisation/portions';
import {rangeOf, type Passage} from '../../model/memorisation/range';
import {getSurah, isAyah, pageOfWord} from '../../model/quran';
import {spacing} from '../../theme';
import {
  AppText,
  CardLinks,
  Icon,
  LeadCard,
  NumberField,
  NumberStar,
  SurahPicker,
  Tappable,
  useHasLargeText,
  useIsShort,
} from '../common';

interface RangeCardProps {
  chosen: Passage;
  /** What has been typed since, for as long as it is no range. */
  draft: Passage | null;
  onChange(passage: Passage): void;
}

/** The surah and the ayahs to be recited. It shows none of their words. */
export function RangeCard({
  chosen,
  draft,
  onChange,
}: RangeCardProps): ReactElement {
  const {t} = useTranslation(['recite', 'common']);
  const format = useFormat();
  const short = useIsShort();
  const largeText = useHasLargeText();
  const openPage = useSetting('lastPage');
  const [picking, setPicking] = useState(false);
  const {surah, fromAyah, toAyah} = draft ?? chosen;
  const {ayahCount} = getSurah(surah);

  function extent(): string {
    const range = rangeOf(chosen);
    const [first, last] = [range.first, range.last].map(pageOfWord);
    return format.facts(
      t('words', {count: range.last - range.first + 1}),
      first === last
        ? t('setup.page', {page: first})
        : t('setup.pages', {first, last}),
    );
  }

  /** A beginning that passes the end takes the end along. */
  function beginAt(ayah: number): void {
    const passes = isAyah(surah, ayah) && ayah > toAyah;
    onChange({surah, fromAyah: ayah, toAyah: passes ? ayah : toAyah});
  }

  return (
    <LeadCard>
      <View style={[styles.range, short && styles.wideRange]}>
        <Tappable
          aria-label={t('setup.changeSurah', {name: format.surah(surah)})}
          onPress={() => setPicking(true)}
          style={[styles.surah, short && styles.half]}>
          <NumberStar solid value={surah} />
          <View style={styles.name}>
            <AppText variant="heading">{format.surah(surah)}</AppText>
            <AppText variant="small" ink="muted">
              {draft ? t('common:ayahs', {count: ayahCount}) : extent()}
            </AppText>
          </View>
          <Icon name="unfold-more-horizontal" ink="good" />
        </Tappable>
        <View
          style={[
            styles.ayahs,
            !largeText && styles.abreast,
            short && styles.half,
          ]}>
          <NumberField
            label={t('setup.from')}
            value={fromAyah}
            min={1}
            max={ayahCount}
            onChange={beginAt}
            style={styles.field}
          />
          <NumberField
            label={t('setup.to')}
            value={toAyah}
            min={isAyah(surah, fromAyah) ? fromAyah : 1}
            max={ayahCount}
            onChange={ayah => onChange({surah, fromAyah, toAyah: ayah})}
            style={styles.field}
          />
        </View>
      </View>
      <CardLinks
        links={[
          {
            icon: 'book-open-page-variant-outline',
            label: t('setup.openPage', {page: openPage}),
            onPress: () => onChange(pagePortion(openPage)),
          },
          {
            icon: 'arrow-right',
            label: t('setup.nextPortion'),
            onPress: () => onChange(portionAfter(chosen)),
          },
        ]}
      />
      <SurahPicker
        visible={picking}
        value={surah}
        onChange={number => number !== surah && onChange(wholeSurah(number))}
        onClose={() => setPicking(false)}
      />
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  range: {gap: spacing.md},
  wideRange: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  half: {flex: 1},
  surah: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},

  name: {flexGrow: 1, flexShrink: 1},
  ayahs: {gap: spacing.sm},
  abreast: {flexDirection: 'row'},
  field: {flexGrow: 1, flexShrink: 1, width: '100%', minWidth: 124},
});
