import type {ReactElement} from 'react';
import {View} from 'react-native';
import {spacing, themedStyles} from '../../theme';
import {AppText, Card} from '../common';

export function Paragraphs({
  parts,
}: {
  parts: {title: string; body: string}[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {parts.map(({title, body}, index) => (
        <View key={title} style={[styles.part, index > 0 && styles.ruled]}>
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

const useStyles = themedStyles(({colors}) => ({
  card: {gap: spacing.lg},
  part: {gap: spacing.xs},
  ruled: {paddingTop: spacing.lg, borderTopWidth: 1, borderColor: colors.line},
  body: {fontSize: 14},
}));
