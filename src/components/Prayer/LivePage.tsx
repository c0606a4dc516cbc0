import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {LivePrayer} from '../../services/prayer';
import {spacing, themedStyles} from '../../theme';
import {Column, useIsShort} from '../common';
import {ListeningBanner} from '../Listening';
import {FollowingPage} from '../MushafPage';
import {Waiting} from './Waiting';

/** Every rak'ah goes back to al-Fatiha. */
const UPCOMING = [1];

export function LivePage({live}: {live: LivePrayer}): ReactElement {
  const styles = useStyles();
  const short = useIsShort();
  const {page, current, next, awaited, shared} = useStore(live.view);
  if (page === null) {
    return <Waiting shared={shared} />;
  }
  return (
    <View style={[styles.page, short && styles.scrolling]}>
      <FollowingPage
        page={page}
        marks={live.marks}
        current={current}
        markedAyah={awaited}
        focus={next}
        upcoming={UPCOMING}
      />
      <Column style={styles.over}>
        <ListeningBanner style={styles.banner} />
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  page: {flex: 1},
  scrolling: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  over: {position: 'absolute', top: spacing.xs, paddingHorizontal: spacing.sm},
  banner: {boxShadow: shadows.raised},
}));
