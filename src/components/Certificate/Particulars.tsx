import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isMistake} from '../../model/memorisation/mistakes';
import type {RecitationSession} from '../../model/memorisation/session';
import {spacing} from '../../theme';
import {Disclaimer, Row} from '../common';

/** What the page's colours don't show: the words put right, the notes and the reasons. */
export function Particulars({
  session: {id, results},
}: {
  session: RecitationSession;
}): ReactElement {
  const {t} = useTranslation('recite');
  const navigation = useNavigation();
  const putRight = results.filter(
    result => result.status === 'green' && isMistake(result),
  );
  const notes = results.reduce(
    (sum, {tajweedNotes}) => sum + tajweedNotes.length,
    0,
  );
  return (
    <View style={styles.particulars}>
      <View style={styles.rows}>
        {putRight.length > 0 && (
          <Row
            icon="replay"
            title={t('certificate.putRight', {count: putRight.length})}
            detail={t('certificate.putRightHelp')}
            onPress={() =>
              navigation.navigate('MistakeReview', {
                id,
                word: putRight[0].wordId,
              })
            }
          />
        )}
        {notes > 0 && (
          <Row
            icon="book-education-outline"
            tone="info"
            title={t('certificate.notes', {count: notes})}
            detail={t('certificate.notesHelp')}
            onPress={() =>
              navigation.navigate('MistakeReview', {id, through: 'notes'})
            }
          />
        )}
        <Row
          icon="text-search"
          title={t('certificate.everyWord')}
          detail={t('certificate.everyWordHelp')}
          onPress={() =>
            navigation.navigate('MistakeReview', {id, through: 'words'})
          }
        />
      </View>
      <Disclaimer />
    </View>
  );
}

const styles = StyleSheet.create({
  particulars: {gap: spacing.lg},
  rows: {gap: spacing.sm},
});
