import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScreenStatusBar, useIsShort} from '../components/common';
import {ConsentForm} from '../components/Consent/ConsentForm';
import {Welcome} from '../components/Consent/Welcome';
import {NIGHT_SKY, spacing, ThemeContext, THEMES} from '../theme';

export function ConsentScreen(): ReactElement {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const short = useIsShort();
  const notch = Math.max(left, right);
  return (
    <ThemeContext value={THEMES.dark}>
      <ScreenStatusBar onDark />
      <View style={[styles.screen, {paddingTop: top}]}>
        {short && <Welcome style={[styles.beside, {paddingStart: notch}]} />}
        <ScrollView
          style={styles.ground}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: bottom + spacing.xs, paddingEnd: notch},
          ]}>
          {!short && <Welcome style={styles.above} />}
          <ConsentForm />
        </ScrollView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: NIGHT_SKY.top},
  ground: {flex: 1, backgroundColor: NIGHT_SKY.nearDune},
  content: {flexGrow: 1, justifyContent: 'center'},
  beside: {width: '36%'},
  above: {flexGrow: 1},
});
