import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Rakah} from '../../model/prayer/rakah';
import {countAyahs} from '../../model/records/passages';
import {spacing} from '../../theme';
import {Tally} from '../common';

export function PrayerFigures({rakahs}: {rakahs: Rakah[]}): ReactElement {
  const {t} = useTranslation('prayer');
  const slips = rakahs.flatMap(rakah => rakah.slips).length;
  return (
    <View style={styles.figures}>
      <Tally
        icon="mosque-outline"
        count={rakahs.length}
        label={t('summary.figures.rakahs')}
      />
      <Tally
        icon="book-open-page-variant-outline"
        count={countAyahs(rakahs)}
        label={t('summary.figures.ayahs')}
      />
      <Tally
        icon="swap-vertical-bold"
        tone="bad"
        count={slips}
        label={t('summary.figures.slips')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
