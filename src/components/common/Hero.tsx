import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing, type Sky} from '../../theme';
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
  const mosqueWidth = short ? 124 : Math.min(176, width * 0.42);
  const overlap = lead ? OVERLAP : 0;
  const words = (
    <View style={short ? styles.wordsInBar : styles.words}>
      <AppText
        role="heading"
        variant={short ? 'title' : 'display'}
        maxFontSizeMultiplier={1.4}
        style={{color: sky.text}}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="small"
          style={{color: sky.softText, marginEnd: mosqueWidth - spacing.xl}}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
  return (
    <View style={styles.hero}>
      <View style={{paddingBottom: overlap}}>
        <Skyline
          sky={sky}
          mosqueWidth={mosqueWidth}
          ground={overlap}
          clearance={short ? 64 : 0}
        />
        <Column style={styles.heading}>
          <View style={styles.bar}>
            {back && (
              <BackButton
                color={sky.text}
                style={{backgroundColor: sky.glass}}
              />
            )}
            {short ? words : <View style={styles.wordsInBar} />}
            {!back && (
              <SettingsButton
                color={sky.text}
                style={{backgroundColor: sky.glass}}
              />
            )}
          </View>
          {!short && words}
        </Column>
      </View>
      {lead ? <Column style={styles.lead}>{lead}</Column> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {paddingBottom: spacing.lg},
  heading: {gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.xl},
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  words: {minHeight: 88, gap: spacing.xs, paddingHorizontal: spacing.xs},
  wordsInBar: {flex: 1},
  lead: {marginTop: -OVERLAP},
});
