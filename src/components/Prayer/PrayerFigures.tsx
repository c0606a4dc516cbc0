import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../i18n';
import type {Rakah} from '../../model/prayer/rakah';
import {countAyahs} from '../../model/records/passages';
import {AppText, LeadCard} from '../common';

/** Leads the summary of a prayer that had no khatma. */
export function PrayerFigures({rakahs}: {rakahs: Rakah[]}): ReactElement {
  const {t} = useTranslation('prayer');
  const format = useFormat();
  const figures = [
    ['rakahs', rakahs.length],
    ['ayahs', countAyahs(rakahs)],
    ['slips', rakahs.flatMap(rakah => rakah.slips).length],
  ] as const;
  return (
    <LeadCard style={styles.card}>
      {figures.map(([name, value]) => (
        <View accessible key={name} style={styles.figure}>
          <AppText variant="figure" ink="deep" centred>
            {format.number(value)}
          </AppText>
          <AppText variant="small" ink="muted" centred>
            {t(`summary.figures.${name}`)}
          </AppText>
        </View>
      ))}
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap'},
  figure: {flexGrow: 1, minWidth: '25%', gap: 2},
});
