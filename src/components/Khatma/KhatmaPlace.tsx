import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../i18n';
import type {AyahId} from '../../model/quran';
import {progressAt} from '../../model/records/khatma';
import {spacing} from '../../theme';
import {AppText, Ring} from '../common';

interface KhatmaPlaceProps {
  caption: string;
  ayah: AyahId;
  note?: string;
  trailing?: ReactNode;
}

/** The ring and the ayah at which a khatma stands. */
export function KhatmaPlace({
  caption,
  ayah,
  note,
  trailing,
}: KhatmaPlaceProps): ReactElement {
  const {t} = useTranslation('prayer');
  const format = useFormat();
  const progress = progressAt(ayah);
  return (
    <View style={styles.place}>
      <Ring
        size={76}
        progress={progress}
        figure={format.percent(Math.floor(progress * 100))}
        label={t('khatma.progress')}
      />
      <View accessible style={styles.words}>
        <AppText variant="small" ink="muted">
          {caption}
        </AppText>
        <AppText variant="heading">{format.ayah(ayah)}</AppText>
        <AppText variant="small" ink="muted">
          {format.place(ayah)}
        </AppText>
        {note ? (
          <AppText variant="label" ink="good">
            {note}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  words: {flex: 1},
});
