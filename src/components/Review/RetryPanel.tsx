import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {useIsDeaf} from '../../hooks/useTroubles';
import type {Retry} from '../../services/recitation';
import {radii, spacing, themedStyles} from '../../theme';
import {AppText, Button, SideButton} from '../common';
import {LevelBars, ListeningBanner} from '../Listening';

/** Takes the place of the buttons while the microphone is open. */
export function RetryPanel({attempt}: {attempt: Retry}): ReactElement {
  const {t} = useTranslation(['recite', 'prayer', 'common']);
  const styles = useStyles();
  const {store} = useServices().listening;
  const deaf = useIsDeaf();
  const hears = useStore(store, state => state.phase === 'listening');
  const cancel = {label: t('common:cancel'), onPress: attempt.cancel};
  if (deaf) {
    return (
      <>
        <ListeningBanner />
        <Button compact kind="secondary" {...cancel} />
      </>
    );
  }
  return (
    <View style={styles.panel}>
      <SideButton icon="close" {...cancel} />
      <View style={styles.listening}>
        <LevelBars height={28} ink={hears ? 'good' : 'muted'} />
        <AppText variant="label" ink="good" style={styles.words}>
          {t(hears ? 'retry.listening' : 'prayer:live.starting')}
        </AppText>
      </View>
      <SideButton
        icon="stop"
        label={t('retry.finish')}
        onPress={attempt.finish}
      />
    </View>
  );
}

const useStyles = themedStyles(({colors, washes}) => ({
  panel: {flexDirection: 'row', gap: spacing.sm},
  listening: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.good,
    borderRadius: radii.lg,
    backgroundColor: washes.good,
  },
  words: {flexShrink: 1},
}));
