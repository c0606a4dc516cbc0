import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type Ink} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface NoteProps {
  icon: IconName;
  text: string;
  /** Any but `muted` makes it stand out. */
  ink?: Ink;
}

/** A remark beside a small icon, with no ground of its own. */
export function Note({icon, text, ink = 'muted'}: NoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} ink={ink} size={20} />
      <AppText
        variant={ink === 'muted' ? 'small' : 'label'}
        ink={ink}
        style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  words: {flex: 1},
});
