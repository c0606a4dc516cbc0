import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WordResult} from '../../model/memorisation/result';
import {spacing} from '../../theme';
import {STATUS_LOOKS} from '../Certificate/statusLooks';
import {AppText, Row} from '../common';
import {noteText, reasonText} from './wording';

/** The reason for a word's colour, and its tajweed notes. */
export function Findings({result}: {result: WordResult}): ReactElement {
  const {t} = useTranslation('recite');
  const {status, reason, tajweedNotes} = result;
  return (
    <View testID="findings" style={styles.rows}>
      <Row
        accessible
        {...STATUS_LOOKS[status]}
        title={t(`review.why.${status}`)}
        detail={reasonText(t, reason)}
      />
      {tajweedNotes.map((note, index) => (
        <Row
          accessible
          key={index}
          icon="book-education-outline"
          tone="info"
          title={t('review.note', {rule: t(`rules.${note.rule}`)})}
          detail={noteText(t, note)}
        />
      ))}
      {tajweedNotes.length > 0 && (
        <AppText variant="caption" ink="muted" centred>
          {t('review.notesHelp')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({rows: {gap: spacing.sm}});
