import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, useTheme} from '../../theme';
import {Column} from './Column';
import {Footer} from './Footer';
import {ScreenStatusBar} from './ScreenStatusBar';
import {TopBar, type TopBarProps} from './TopBar';
import {useBottomInset} from './useBottomInset';

interface ScreenProps {
  /** Takes the colour of the mushaf's paper. */
  page?: boolean;
  children: ReactNode;
}

/** A plain ground, clear of the status bar, the notch and the home bar. */
export function Screen({page, children}: ScreenProps): ReactElement {
  const theme = useTheme();
  const {top, left, right} = useSafeAreaInsets();
  const bottom = useBottomInset();
  const ground = {
    backgroundColor: page ? theme.page.paper : theme.colors.ground,
    paddingTop: top,
    paddingBottom: bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    <View style={[styles.screen, ground]}>
      <ScreenStatusBar onDark={theme.dark} />
      {children}
    </View>
  );
}

interface ScrollScreenProps extends TopBarProps {
  /** Stays at the foot while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A top bar with a Back button, over a scrolling column. */
export function ScrollScreen({
  footer,
  children,
  ...bar
}: ScrollScreenProps): ReactElement {
  const bottom = useBottomInset();
  const {colors} = useTheme();
  const [scrolled, setScrolled] = useState(false);
  const underHomeBar = footer ? 0 : bottom;
  return (
    <Screen>
      <Column style={styles.bar}>
        <TopBar back {...bar} />
      </Column>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) =>
          setScrolled(nativeEvent.contentOffset.y > 0)
        }
        style={[
          styles.window,
          {
            marginBottom: -underHomeBar,
            borderColor: scrolled ? colors.line : colors.ground,
          },
        ]}
        contentContainerStyle={[
          styles.scrolled,
          {paddingBottom: underHomeBar},
        ]}>
        <Column style={styles.content}>{children}</Column>
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  bar: {paddingHorizontal: 0},
  window: {borderTopWidth: 1},
  scrolled: {flexGrow: 1},
  content: {flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.lg},
});
