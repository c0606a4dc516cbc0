import type {ReactElement} from 'react';
import {View} from 'react-native';
import {spacing, themedStyles} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface CardLinksProps {
  links: {icon: IconName; label: string; onPress(): void}[];
  /** At the card's end, and not at its foot. */
  beside?: boolean;
}

/** A lead card's lesser actions, ruled off from the rest of it. */
export function CardLinks({links, beside}: CardLinksProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={beside ? styles.beside : styles.below}>
      {links.map(({icon, label, onPress}) => (
        <Tappable key={icon} onPress={onPress} style={styles.link}>
          <Icon name={icon} size={18} ink="good" />
          <AppText variant="label" ink="good">
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.cardLine,
  },
  beside: {
    paddingStart: spacing.md,
    borderStartWidth: 1,
    borderColor: colors.cardLine,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
