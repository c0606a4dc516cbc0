import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {WordResult} from '../../model/memorisation/result';
import {wordText} from '../../model/quran';
import {spokenText} from '../../model/quran/spoken';
import {spacing, themedStyles, useTheme} from '../../theme';
import {AppText, Card} from '../common';
import {QuranText} from '../MushafPage';

/** What stands for the heard word when there is none to spell. */
const UNSPELT = {
  green: 'same',
  red: 'nothing',
  amber: 'nothing',
  grey: 'unclear',
} as const;

/** A word with more letters and marks than this is set smaller, to fit half a narrow phone. */
const LONG_WORD = 12;

/** The interface's font joins lam and alif only when no mark stands between them. A fatha there goes without saying. */
function joinLamAlif(text: string): string {
  return text.replace(
    /ل([\u064b-\u0652]+)ا/g,
    (_, marks: string) => `لا${marks.replace('\u064e', '')}`,
  );
}

/** The mushaf's word beside what was heard, which is never set in the mushaf's font. */
export function Comparison({result}: {result: WordResult}): ReactElement {
  const {t} = useTranslation('recite');
  const styles = useStyles();
  const {page} = useTheme();
  const {wordId, heard, status, retried} = result;
  const expected = wordText(wordId);
  const long = Math.max(expected.length, heard?.length ?? 0) > LONG_WORD;
  const saidSince =
    status === 'amber' || (status === 'green' && retried && heard !== null);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${t('review.expected')}: ${spokenText(expected)}`}
        style={styles.half}>
        <AppText variant="small" ink="muted" centred>
          {t('review.expected')}
        </AppText>
        <View style={styles.word}>
          <QuranText size={long ? 28 : 38} color={page.green}>
            {expected}
          </QuranText>
        </View>
      </View>
      <View style={styles.rule} />
      <View accessible testID="heard" style={styles.half}>
        <AppText variant="small" ink="muted" centred>
          {t(saidSince ? 'review.heardAtFirst' : 'review.heard')}
        </AppText>
        <View style={styles.word}>
          {heard ? (
            <AppText
              language="ar"
              ink={status === 'red' ? 'bad' : 'soft'}
              centred
              allowFontScaling={false}
              style={long ? styles.longHeard : styles.heard}>
              {joinLamAlif(heard)}
            </AppText>
          ) : (
            <AppText ink="muted" centred>
              {t(`review.unspelt.${UNSPELT[status]}`)}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  half: {flex: 1},
  rule: {width: 1, backgroundColor: colors.line},
  word: {flexGrow: 1, minHeight: 80, justifyContent: 'center'},
  heard: {fontSize: 30, lineHeight: 60},
  longHeard: {fontSize: 20, lineHeight: 40},
}));
