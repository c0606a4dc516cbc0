import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing, TOUCH_TARGET, type Sky} from '../../theme';
import {AppText} from './AppText';
import {Column} from './Column';
import {BackButton, SettingsButton} from './NavigationButtons';
import {Skyline} from './Skyline';
import {useIsShort} from './useIsShort';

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
  const {width} = useWindowDimensions();
  const mosqueWidth = short ? 128 : Math.min(168, width * 0.42);
  // Upright, the mosque stands below the Settings button. On its side, beside it.
  const clearance = short ? TOUCH_TARGET + spacing.xl : 0;
  const overlap = lead ? OVERLAP : 0;
  const onSky = {color: sky.text, style: {backgroundColor: sky.glass}};
  return (
    <View style={styles.hero}>
      <View style={{paddingBottom: overlap}}>
        <Skyline
          sky={sky}
          mosqueWidth={mosqueWidth}
          ground={overlap}
          clearance={clearance}
        />
        <Column style={[styles.words, !short && styles.tall]}>
          <View style={styles.bar}>
            {back && <BackButton {...onSky} />}
            <AppText
              role="heading"
              variant={short || back ? 'title' : 'display'}
              maxFontSizeMultiplier={1.4}
              style={[styles.title, {color: sky.text}]}>
              {title}
            </AppText>
            {!back && <SettingsButton {...onSky} />}
          </View>
          <AppText
            variant="small"
            style={[
              styles.subtitle,
              {
                color: sky.softText,
                marginEnd: mosqueWidth + clearance - spacing.xxl,
              },
            ]}>
            {subtitle}
          </AppText>
        </Column>
      </View>
      {lead ? <Column style={styles.lead}>{lead}</Column> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {paddingBottom: spacing.lg},
  words: {
    minHeight: 88,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tall: {minHeight: 156},
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1, paddingStart: spacing.xs},
  subtitle: {paddingStart: spacing.xs, paddingTop: 2},
  lead: {marginTop: -OVERLAP},
});
