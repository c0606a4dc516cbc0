import {memo, type ComponentProps, type ReactElement} from 'react';
import {View} from 'react-native';
import {spacing, themedStyles} from '../../theme';
import {Column, useIsShort} from '../common';
import {FollowingPage} from '../MushafPage';
import {ListeningBanner} from './ListeningBanner';

/** The page that follows a voice. A problem's banner lies over it, so that the page doesn't move. */
export function ListeningPage(
  page: ComponentProps<typeof FollowingPage>,
): ReactElement {
  const styles = useStyles();
  const short = useIsShort();
  return (
    <View style={[styles.page, short && styles.scrolling]}>
      <FollowingPage {...page} />
      <BannerOver />
    </View>
  );
}

const BannerOver = memo(function Over(): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.over}>
      <ListeningBanner style={styles.banner} />
    </Column>
  );
});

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
