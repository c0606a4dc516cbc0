import type {ReactElement, ReactNode} from 'react';
import {FlatList, KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NIGHT_SKY, skyAt, spacing, themedStyles, useTheme} from '../../theme';
import {Column} from './Column';
import {Footer} from './Footer';
import {Hero, type HeroProps} from './Hero';
import {ScreenStatusBar} from './ScreenStatusBar';
import {useBottomInset} from './useBottomInset';

const ONE_AT_A_TIME = {
  initialNumToRender: 1,
  maxToRenderPerBatch: 1,
  windowSize: 3,
};

interface HeroScreenProps<T> extends HeroProps {
  /** The moment whose sky is drawn. The present, unless given. */
  time?: Date | number | string;
  /**
   * Rows that follow the children and are drawn only as they come into view.
   * In the browser, a FlatList that is opened from such a screen doesn't scroll.
   */
  list?: {
    items: readonly T[];
    keyOf(item: T): string;
    render(item: T, index: number): ReactNode;
    /** Each item is as costly as a screen, so few are drawn ahead. */
    heavy?: boolean;
  };
  /** Stays at the foot while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A scrolling screen under the drawn skyline: green by day, navy by night and in the dark theme. */
export function HeroScreen<T>({
  time = Date.now(),
  list,
  footer,
  children,
  ...hero
}: HeroScreenProps<T>): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const bottom = useBottomInset();
  const sky = useTheme().dark ? NIGHT_SKY : skyAt(new Date(time));
  const head = (
    <>
      <Hero {...hero} sky={sky} />
      <Column style={styles.children}>{children}</Column>
    </>
  );
  const scrolling = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {paddingBottom: (footer ? 0 : bottom) + spacing.lg},
  } as const;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenStatusBar onDark />
      <View style={{height: top, backgroundColor: sky.top}} />
      {list ? (
        <FlatList
          {...scrolling}
          {...(list.heavy && ONE_AT_A_TIME)}
          data={list.items}
          keyExtractor={list.keyOf}
          renderItem={({item, index}) => (
            <Column style={styles.item}>{list.render(item, index)}</Column>
          )}
          ListHeaderComponent={head}
          removeClippedSubviews={false}
        />
      ) : (
        <ScrollView {...scrolling}>{head}</ScrollView>
      )}
      {footer ? (
        <Footer style={{paddingBottom: bottom}}>{footer}</Footer>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  children: {paddingBottom: spacing.sm},
  item: {paddingTop: spacing.sm},
}));
