import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useFormat, useLanguage} from '../../i18n';
import type {WordStatus} from '../../model/memorisation/result';
import type {Counts} from '../../model/memorisation/score';
import type {RecitationSession} from '../../model/memorisation/session';
import {radii, spacing, themedStyles} from '../../theme';
import {AppText, Icon, LeadCard, Ring, useIsShort} from '../common';
import {CheckStatus} from './CheckStatus';
import {STATUS_LOOKS} from './statusLooks';

const NARROW_PHONE = 360;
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
  const styles = useStyles();
  const format = useFormat();
  const short = useIsShort();
  const narrow = useWindowDimensions().width < NARROW_PHONE;
  return (
    <LeadCard>
      <View style={styles.figures}>
        <Ring
          size={short || narrow ? 76 : 120}
          progress={score / 100}
          figure={format.percent(score)}
          label={t('certificate.score')}
        />
        <View style={[styles.counts, short && styles.inLine]}>
          {PAIRS.map(pair => (
            <View key={pair[0]} style={[styles.pair, short && styles.share]}>
              {pair.map(status => (
                <Count key={status} status={status} count={counts[status]} />
              ))}
            </View>
          ))}
        </View>
      </View>
      <CheckStatus session={session} />
    </LeadCard>
  );
}

function Count({
  status,
  count,
}: {
  status: WordStatus;
  count: number;
}): ReactElement {
  const {t} = useTranslation('recite');
  const styles = useStyles();
  const format = useFormat();
  const {tone, icon} = STATUS_LOOKS[status];
  const ink = count > 0 ? tone : 'muted';
  // The Arabic zero is a dot, which is lost at the smaller size.
  const variant = useLanguage() === 'ar' ? 'heading' : 'strong';
  return (
    <View accessible testID={`count:${status}`} style={styles.count}>
      <View style={styles.figure}>
        <Icon name={icon} ink={ink} size={18} />
        <AppText variant={variant} ink={ink} maxFontSizeMultiplier={1.4}>
          {format.number(count)}
        </AppText>
      </View>
      <AppText
        variant="caption"
        ink="muted"
        centred
        maxFontSizeMultiplier={1.6}>
        {t(`certificate.counts.${status}`)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  figures: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  counts: {flex: 1, gap: spacing.sm},
  inLine: {flexDirection: 'row'},
  pair: {flexDirection: 'row', gap: spacing.sm},
  share: {flex: 1},
  count: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  figure: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
}));
