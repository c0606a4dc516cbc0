import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import type {RecitationSession} from '../../model/memorisation/session';
import {needsCharger} from '../../services/checks';
import {radii, spacing, themedStyles} from '../../theme';
import {AppText, Chip} from '../common';

/** Where the second pass stands, under a rule that fills as it goes. */
export function CheckStatus({
  session,
}: {
  session: RecitationSession;
}): ReactElement {
  const {t} = useTranslation('recite');
  const styles = useStyles();
  const percent = useStore(useServices().checks.store, running =>
    running.id === session.id ? running.percent : null,
  );
  const checking = session.state !== 'final';
  const waits = checking && percent === null && needsCharger(session);
  const help = waits ? 'onCharger' : 'checkingHelp';
  return (
    <View style={styles.status}>
      <View style={styles.rule}>
        {checking && (
          <View style={[styles.done, {width: `${percent ?? 0}%`}]} />
        )}
      </View>
      <View accessible role="status" aria-live="polite" style={styles.line}>
        {checking ? (
          <Chip
            fill="solid"
            tone="info"
            icon={waits ? 'power-plug-outline' : 'timer-sand'}
            label={t('certificate.checking')}
          />
        ) : (
          <Chip
            fill="plain"
            tone="good"
            icon={session.checked ? 'check-decagram' : 'check'}
            label={t(`certificate.${session.checked ? 'checked' : 'final'}`)}
          />
        )}
        <AppText
          variant="caption"
          ink="muted"
          style={[styles.help, waits && styles.longHelp]}>
          {t(`certificate.${checking ? help : 'checkedHelp'}`)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  status: {gap: spacing.md, marginBottom: -spacing.xs},
  rule: {
    height: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.cardLine,
  },
  done: {height: 3, borderRadius: radii.pill, backgroundColor: colors.info},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  help: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
  longHelp: {flexBasis: 240},
}));
