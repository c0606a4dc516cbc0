import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSayAgain} from '../../hooks/useSayAgain';
import {useFormat} from '../../i18n';
import {isFixed, type WordResult} from '../../model/memorisation/result';
import type {RecitationSession} from '../../model/memorisation/session';
import {ayahOfWord, getWord} from '../../model/quran';
import {createMarks, type Marks} from '../../stores/marks';
import {spacing} from '../../theme';
import {STATUS_LOOKS} from '../Certificate/statusLooks';
import {Banner, Chip, ScrollScreen, useIsShort} from '../common';
import {MushafExcerpt} from '../MushafPage';
import {UnsavedBanner} from '../Record/StorageBanner';
import {Comparison} from './Comparison';
import {Findings} from './Findings';
import {HowItIsRead} from './HowItIsRead';
import {RetryPanel} from './RetryPanel';
import {StepBar, type Step} from './StepBar';

const OUTCOME_LOOKS = {
  right: STATUS_LOOKS.green,
  wrong: STATUS_LOOKS.red,
  unclear: STATUS_LOOKS.grey,
  nothing: STATUS_LOOKS.grey,
};

interface WordReviewProps {
  session: RecitationSession;
  result: WordResult;
  step: Step;
  /** In how many sessions the word was a mistake, when all of them are under review. */
  repeats?: number;
}

/** The word in its colour, within its ayah, among faint neighbours. */
function marksAround({wordId, status}: WordResult): Marks {
  return createMarks(word => {
    if (word === wordId) {
      return status;
    }
    return ayahOfWord(word) === ayahOfWord(wordId) ? 'plain' : 'faint';
  });
}

/** One step of Mistake Review. Give it a key for each word. */
export function WordReview({
  session,
  result,
  step,
  repeats,
}: WordReviewProps): ReactElement {
  const {t} = useTranslation(['recite', 'common']);
  const format = useFormat();
  const short = useIsShort();
  const word = result.wordId;
  const {position, page} = getWord(word);
  const marks = useMemo(() => marksAround(result), [result]);
  const {attempt, outcome, start} = useSayAgain(session, word);
  const mayChange = result.status !== 'green' && !isFixed(result);

  const excerpt = (
    <MushafExcerpt
      page={page}
      from={word}
      to={word}
      context={1}
      marks={marks}
    />
  );
  const findings = (
    <>
      <Comparison result={result} />
      <Findings result={result} />
    </>
  );
  const reading = <HowItIsRead word={word} disabled={attempt !== null} />;
  const footer = attempt ? (
    <RetryPanel attempt={attempt} />
  ) : (
    <>
      {outcome && (
        <Banner
          {...OUTCOME_LOOKS[outcome]}
          message={t(`retry.${outcome}`)}
          style={styles.outcome}
        />
      )}
      <StepBar step={step} onSayAgain={mayChange ? start : undefined} />
    </>
  );
  return (
    <ScrollScreen
      title={t('review.word', {ayah: format.ayah(ayahOfWord(word)), position})}
      subtitle={
        repeats
          ? t('review.repeated', {count: repeats})
          : t('common:page', {page})
      }
      trailing={
        <Chip
          tone="good"
          label={t('position', {at: step.index + 1, total: step.count})}
        />
      }
      footer={footer}>
      <UnsavedBanner />
      {short ? (
        <View style={styles.sideBySide}>
          <View style={styles.side}>
            {excerpt}
            {reading}
          </View>
          <View style={styles.side}>{findings}</View>
        </View>
      ) : (
        <>
          {excerpt}
          <View style={styles.findings}>{findings}</View>
          {reading}
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  findings: {flexGrow: 1, gap: spacing.sm},
  sideBySide: {flexDirection: 'row', gap: spacing.sm},
  side: {flex: 1, gap: spacing.sm},
  outcome: {paddingVertical: spacing.sm},
});
