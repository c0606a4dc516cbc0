import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../i18n';
import {rangeOf, type Passage} from '../../model/memorisation/range';
import {getSurah, isAyah, pageOfWord} from '../../model/quran';
import {radii, spacing, themedStyles} from '../../theme';
import {
  AppText,
  Icon,
  LeadCard,
  NumberField,
  SurahPicker,
  Tappable,
  useIsShort,
} from '../common';

interface RangeCardProps {
  /** As it is typed, so it may be no range at all. */
  passage: Passage;
  valid: boolean;
  onChange(passage: Passage): void;
}

function wholeSurah(surah: number): Passage {
  return {surah, fromAyah: 1, toAyah: getSurah(surah).ayahCount};
}

/** The surah and the ayahs to be recited. It shows none of their words. */
export function RangeCard({
  passage,
  valid,
  onChange,
}: RangeCardProps): ReactElement {
  const {t} = useTranslation(['recite', 'common']);
  const styles = useStyles();
  const format = useFormat();
  const short = useIsShort();
  const [picking, setPicking] = useState(false);
  const {surah, fromAyah, toAyah} = passage;
  const {ayahCount} = getSurah(surah);

  function extent(): string {
    const range = rangeOf(passage);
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
    <LeadCard style={short && styles.wideCard}>
      <Tappable
        aria-label={t('setup.changeSurah', {name: format.surah(surah)})}
        onPress={() => setPicking(true)}
        style={[styles.surah, short && styles.half]}>
        <View style={styles.number}>
          <AppText
            variant="strong"
            maxFontSizeMultiplier={1.2}
            style={styles.digits}>
            {format.number(surah)}
          </AppText>
        </View>
        <View style={styles.name}>
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {format.surah(surah)}
          </AppText>
          <AppText variant="small" ink="muted">
            {valid ? extent() : t('common:ayahs', {count: ayahCount})}
          </AppText>
        </View>
        <Icon name="unfold-more-horizontal" ink="good" />
      </Tappable>
      <View style={[styles.ayahs, short && styles.half]}>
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
      <SurahPicker
        visible={picking}
        value={surah}
        onChange={number => onChange(wholeSurah(number))}
        onClose={() => setPicking(false)}
      />
    </LeadCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  half: {flexGrow: 1, flexShrink: 1},
  surah: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  number: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  digits: {color: colors.onPrimary},
  name: {flexGrow: 1, flexShrink: 1},
  ayahs: {flexDirection: 'row', gap: spacing.sm},
  field: {flex: 1, minWidth: 124},
}));
