import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {LivePrayer} from '../../services/prayer';
import {spacing, themedStyles} from '../../theme';
import {Column} from '../common';
import {ListeningBanner} from '../Listening';
import {FollowingPage} from '../MushafPage';
import {Waiting} from './Waiting';

/** Every rak'ah goes back to al-Fatiha. */
const UPCOMING = [1];

export function LivePage({live}: {live: LivePrayer}): ReactElement {
  const styles = useStyles();
  const {page, current, next, awaited, shared} = useStore(live.view);
  if (page === null) {
    return <Waiting shared={shared} />;
  }
  return (
    <View style={styles.page}>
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

const useStyles = themedStyles(({shadows}) => ({
  page: {flex: 1},
  over: {position: 'absolute', top: spacing.sm},
  banner: {boxShadow: shadows.raised},
}));
