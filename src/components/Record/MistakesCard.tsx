import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../i18n';
import {rankMistakes} from '../../model/memorisation/mistakes';
import {ayahOfWord, wordText} from '../../model/quran';
import type {Entry} from '../../model/records/entry';
import {radii, spacing, themedStyles, useTheme} from '../../theme';
import {AppText, Icon, LeadCard, Tappable, useIsShort} from '../common';
import {QuranText} from '../MushafPage';

const SAMPLE_WORDS = 3;

/** The way to "Go over your mistakes", with the words that will lead it. */
export function MistakesCard({entries}: {entries: Entry[]}): ReactElement {
  const {t} = useTranslation('record');
  const styles = useStyles();
  const {colors} = useTheme();
  const short = useIsShort();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useMemo(
    () =>
      rankMistakes(entries.filter(entry => entry.kind === 'recitation')).slice(
        0,
        SAMPLE_WORDS,
      ),
    [entries],
  );
  const any = words.length > 0;

  const heading = (
    <View style={styles.heading}>
      <View style={styles.badge}>
        <Icon
          name={any ? 'book-refresh-outline' : 'check-bold'}
          color={colors.onPrimary}
        />
      </View>
      <View style={styles.title}>
        <AppText variant="strong">
          {t(any ? 'review.title' : 'review.none')}
        </AppText>
        <AppText variant="small" ink="muted">
          {t(any ? 'review.detail' : 'review.noneHelp')}
        </AppText>
      </View>
      {any && <Icon name="chevron-right" ink="good" />}
    </View>
  );
  if (!any) {
    return <LeadCard>{heading}</LeadCard>;
  }
  return (
    <LeadCard style={styles.card}>
      <Tappable
        aria-label={t('review.title')}
        onPress={() => navigation.navigate('MistakeReview')}
        style={styles.content}>
        {heading}
        {!short && (
          <View style={styles.words}>
            {words.map(({word}) => (
              <View key={word} style={styles.word}>
                <QuranText size={21}>{wordText(word)}</QuranText>
                <AppText variant="caption" ink="muted" centred>
                  {format.ayah(ayahOfWord(word))}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </Tappable>
    </LeadCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {padding: 0},
  content: {gap: spacing.md, padding: spacing.lg},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  badge: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  title: {flex: 1, gap: 2},
  words: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  word: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
}));
