import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText, Card} from '../common';

export function Paragraphs({
  parts,
}: {
  parts: {title: string; body: string}[];
}): ReactElement {
  return (
    <Card style={styles.card}>
      {parts.map(({title, body}) => (
        <View key={title} style={styles.part}>
          <AppText role="heading" variant="strong" ink="deep">
            {title}
          </AppText>
          <AppText ink="soft" style={styles.body}>
            {body}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  part: {gap: spacing.xs},
  body: {fontSize: 14},
});
