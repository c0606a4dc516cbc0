import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormat} from '../../i18n';
import type {AyahId} from '../../model/quran';
import {progressAt} from '../../model/records/khatma';
import {spacing} from '../../theme';
import {AppText, Ring, useHasLargeText} from '../common';

/** Under this width, a long surah's name needs some of the ring's room. */
const ROOMY = 380;

interface KhatmaPlaceProps {
  caption: string;
  ayah: AyahId;
  /** Shows a full ring, though the ayah is the next khatma's. */
  completed?: boolean;
  note?: string;
  trailing?: ReactNode;
}

/** The ring and the ayah at which a khatma stands. */
export function KhatmaPlace({
  caption,
  ayah,
  completed,
  note,
  trailing,
}: KhatmaPlaceProps): ReactElement {
  const {t} = useTranslation('prayer');
  const format = useFormat();
  const narrow = useWindowDimensions().width < ROOMY;
  const largeText = useHasLargeText();
  const progress = completed ? 1 : progressAt(ayah);
  return (
    <View style={styles.lines}>
      <View
        style={[styles.place, largeText ? styles.wrapping : styles.yielding]}>
        <Ring
          size={narrow ? 56 : 76}
          progress={progress}
          figure={format.percent(Math.floor(progress * 100))}
          label={t('khatma.progress')}
        />
        <View accessible style={styles.words}>
          <AppText variant="small" ink="muted">
            {caption}
          </AppText>
          <AppText variant={narrow ? 'strong' : 'heading'}>
            {format.ayah(ayah)}
          </AppText>
          <AppText variant="small" ink="muted">
            {format.place(ayah)}
          </AppText>
          {note ? (
            <AppText variant="label" ink="good">
              {note}
            </AppText>
          ) : null}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, what trails moves to a line of its own.
  lines: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  place: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  yielding: {flexBasis: 0},
  wrapping: {flexWrap: 'wrap'},
  words: {flexShrink: 1},
});
