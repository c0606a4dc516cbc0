import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../i18n';
import {getAyah, getPageOutline, type AyahId} from '../../model/quran';
import {spacing, themedStyles} from '../../theme';
import {
  AppText,
  Disc,
  IconButton,
  SettingsButton,
  Tappable,
  useIsShort,
} from '../common';

interface ReaderHeaderProps {
  page: number;
  /** Where a page holds several surahs or juz, the header names this ayah's. */
  markedAyah: AyahId | null;
  meaningsOpen: boolean;
  onOpenIndex(): void;
  /** Absent while the translation is off. */
  onToggleMeanings?: () => void;
}

export function ReaderHeader({
  page,
  markedAyah,
  meaningsOpen,
  onOpenIndex,
  onToggleMeanings,
}: ReaderHeaderProps): ReactElement {
  const {t} = useTranslation(['mushaf', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const short = useIsShort();
  const {surah, juz} =
    markedAyah === null ? getPageOutline(page) : getAyah(markedAyah);
  const name = format.surah(surah);
  const place = t('common:format.place', {juz, page});

  return (
    <View style={[styles.bar, (short || meaningsOpen) && styles.overScrolling]}>
      <Tappable
        aria-label={format.facts(name, place, t('index.open'))}
        onPress={onOpenIndex}
        style={styles.title}>
        <Disc icon="text-search" />
        <View style={[styles.words, short && styles.inOneLine]}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="small" ink="muted">
            {place}
          </AppText>
        </View>
      </Tappable>
      {onToggleMeanings && (
        <IconButton
          icon="translate"
          label={t('meanings.title')}
          aria-expanded={meaningsOpen}
          ink={meaningsOpen ? 'good' : 'soft'}
          onPress={onToggleMeanings}
          style={meaningsOpen && styles.on}
        />
      )}
      <SettingsButton />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  overScrolling: {borderColor: colors.line},
  title: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  words: {flex: 1},
  inOneLine: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  on: {backgroundColor: colors.card},
}));
