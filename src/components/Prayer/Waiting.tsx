import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {useIsDeaf} from '../../hooks/useTroubles';
import {wordText, type WordId} from '../../model/quran';
import {radii, spacing, themedStyles, useTheme} from '../../theme';
import {AppText, Column, Disc, useIsNarrow, useIsShort} from '../common';
import {LevelBars, ListeningBanner} from '../Listening';
import {QuranText} from '../MushafPage';

const MOST_WORDS = 8;

/** Stands in the page's place until the first one is found. */
export function Waiting({shared}: {shared: readonly WordId[]}): ReactElement {
  const styles = useStyles();
  const deaf = useIsDeaf();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.stage}>
      <Column>{deaf ? <Troubled /> : <Hearing shared={shared} />}</Column>
    </ScrollView>
  );
}

function Troubled(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.hearing}>
        <Disc
          icon="ear-hearing-off"
          tone="neutral"
          size={useIsShort() ? 56 : 112}
        />
      </View>
      <ListeningBanner />
    </>
  );
}

function Hearing({shared}: {shared: readonly WordId[]}): ReactElement {
  const {t} = useTranslation('prayer');
  const styles = useStyles();
  const {page} = useTheme();
  const narrow = useIsNarrow();
  const size = useIsShort() || narrow ? 72 : 152;
  const starting = useStore(
    useServices().listening.store,
    state => state.phase === 'starting',
  );
  return (
    <View style={styles.hearing}>
      <View style={styles.halo}>
        <View style={[styles.disc, {width: size, height: size}]}>
          <LevelBars height={size * 0.44} ink="good" />
        </View>
      </View>
      {shared.length > 0 ? (
        <QuranText testID="shared" size={narrow ? 32 : 40} color={page.green}>
          {shared.slice(-MOST_WORDS).map(wordText).join(' ')}
        </QuranText>
      ) : (
        <AppText variant="heading" centred>
          {t(starting ? 'live.starting' : 'live.waiting')}
        </AppText>
      )}
      <AppText ink="muted" centred>
        {t(shared.length > 0 ? 'live.sharedHelp' : 'live.waitingHelp')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({page}) => ({
  stage: {flexGrow: 1, justifyContent: 'center'},
  hearing: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  halo: {
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: page.ornament,
    borderRadius: radii.pill,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: page.wash,
  },
}));
