import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing, TOUCH_TARGET, type Sky} from '../../theme';
import {AppText} from './AppText';
import {Column} from './Column';
import {BackButton, SettingsButton} from './NavigationButtons';
import {useHasLargeText, useIsShort} from './room';
import {Skyline} from './Skyline';

/** How far the lead card reaches up into the picture. */
const OVERLAP = 40;

export interface HeroProps {
  title: string;
  subtitle?: string;
  /** A pushed screen has a Back button in place of the Settings button. */
  back?: boolean;
  /** A `LeadCard`, which overlaps the picture. */
  lead?: ReactNode;
}

export function Hero({
  sky,
  title,
  subtitle,
  back,
  lead,
}: HeroProps & {sky: Sky}): ReactElement {
  const short = useIsShort();
  // A large title needs the whole width, so it goes under the button.
  const stacked = useHasLargeText() && !short;
  const {width} = useWindowDimensions();
  const mosqueWidth = short ? 100 : Math.min(168, width * 0.42);
  // Upright, the mosque stands below the Settings button. On its side, beside it.
  const clearance = short ? spacing.xl + (back ? 0 : TOUCH_TARGET) : 0;
  const overlap = lead ? OVERLAP : 0;
  const onSky = {color: sky.text, style: {backgroundColor: sky.glass}};
  const lines = (
    <AppText variant="small" style={[styles.text, {color: sky.softText}]}>
      {subtitle}
    </AppText>
  );
  return (
    <View style={styles.hero}>
      <View style={{paddingBottom: overlap}}>
        <Skyline
          sky={sky}
          mosqueWidth={mosqueWidth}
          ground={overlap}
          clearance={clearance}
        />
        <Column style={short ? styles.slim : styles.tall}>
          <View
            style={[
              styles.bar,
              stacked && (back ? styles.underBack : styles.underSettings),
            ]}>
            {back && <BackButton {...onSky} />}
            <View
              style={[
                styles.words,
                short && {marginEnd: mosqueWidth},
                stacked && styles.wholeLine,
              ]}>
              <AppText
                role="heading"
                variant={short || back ? 'title' : 'display'}

                style={[styles.text, {color: sky.text}]}>
                {title}
              </AppText>
              {short && lines}
            </View>
            {!back && <SettingsButton {...onSky} />}
          </View>
          {!short && (
            <View style={{marginEnd: mosqueWidth - spacing.xxl}}>{lines}</View>
          )}
        </Column>
      </View>
      {lead ? <Column style={styles.lead}>{lead}</Column> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {paddingBottom: spacing.lg},
  slim: {paddingVertical: spacing.md},
  tall: {
    minHeight: 156,
    gap: 6,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  underBack: {flexWrap: 'wrap'},
  underSettings: {flexWrap: 'wrap-reverse', justifyContent: 'flex-end'},
  wholeLine: {flexBasis: '100%'},
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: {flexShrink: 1, paddingStart: spacing.xs},
  lead: {marginTop: -OVERLAP},
});
