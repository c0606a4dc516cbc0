import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../i18n';
import type {Counts} from '../../model/memorisation/score';
import type {RecitationSession} from '../../model/memorisation/session';
import {spacing} from '../../theme';
import {
  LeadCard,
  Ring,
  Tally,
  useHasLargeText,
  useIsNarrow,
  useIsShort,
} from '../common';
import {CheckStatus} from './CheckStatus';
import {STATUS_LOOKS} from './statusLooks';

const PAIRS = [
  ['green', 'red'],
  ['amber', 'grey'],
] as const;

interface ScoreCardProps {
  session: RecitationSession;
  score: number;
  counts: Counts;
}

export function ScoreCard({
  session,
  score,
  counts,
}: ScoreCardProps): ReactElement {
  const {t} = useTranslation('recite');
  const format = useFormat();
  const short = useIsShort();
  const narrow = useIsNarrow();
  const stacked = useHasLargeText() && !short;
  return (
    <LeadCard>
      <View style={styles.figures}>
        <Ring
          size={short || narrow ? 76 : 120}
          progress={score / 100}
          figure={format.percent(score)}
          label={t('certificate.score')}
        />
        <View
          style={[
            styles.counts,
            short && styles.inLine,
            stacked && styles.wholeLine,
          ]}>
          {PAIRS.map(pair => (
            <View key={pair[0]} style={[styles.pair, short && styles.share]}>
              {pair.map(status => (
                <Tally
                  key={status}
                  {...STATUS_LOOKS[status]}
                  count={counts[status]}
                  label={t(`certificate.counts.${status}`)}
                  testID={`count:${status}`}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
      <CheckStatus session={session} />
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  counts: {flex: 1, gap: spacing.sm},
  inLine: {flexDirection: 'row'},
  wholeLine: {flexBasis: '100%'},
  pair: {flexDirection: 'row', gap: spacing.sm},
  share: {flex: 1},
});
