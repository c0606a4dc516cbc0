import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii, spacing, themedStyles} from '../../theme';
import {AppText, Card} from '../common';

interface Paragraph {
  title: string;
  body: string;
  /** Names in Latin letters, which would be jumbled inside an Arabic sentence. */
  names?: string[];
}

export function Paragraphs({parts}: {parts: Paragraph[]}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {parts.map(({title, body, names}, index) => (
        <View key={title} style={[styles.part, index > 0 && styles.ruled]}>
          <AppText role="heading" variant="strong" ink="deep">
            {title}
          </AppText>
          <AppText ink="soft" style={styles.body}>
            {body}
          </AppText>
          {names && (
            <View style={styles.names}>
              {names.map(name => (
                <AppText
                  key={name}
                  variant="caption"
                  ink="neutral"
                  language="en"
                  style={styles.name}>
                  {name}
                </AppText>
              ))}
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({colors, washes}) => ({
  card: {gap: spacing.lg},
  part: {gap: spacing.xs},
  ruled: {paddingTop: spacing.lg, borderTopWidth: 1, borderColor: colors.line},
  body: {fontSize: 14},
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingTop: spacing.xs,
  },
  name: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: washes.neutral,
  },
}));
