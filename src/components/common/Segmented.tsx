import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Language} from '../../i18n';
import {radii, spacing, themedStyles} from '../../theme';
import {AppText} from './AppText';
import {useIsNarrow} from './room';
import {Tappable} from './Tappable';

interface SegmentedProps<T> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly {value: T; label: string; language?: Language}[];
  value: T;
  onChange(value: T): void;
}

/** One choice among a few. With large text the choices wrap onto further lines. */
export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  // Nearly equal shares, with some room left over for a long label.
  const minWidth = `${(useIsNarrow() ? 60 : 90) / options.length}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, {minWidth}, chosen && styles.chosen]}>
            <AppText
              variant="label"
              ink="neutral"
              language={option.language}
              centred
              style={chosen && styles.chosenLabel}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors, washes}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: washes.neutral,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
  },
  chosen: {backgroundColor: colors.primary},
  chosenLabel: {color: colors.onPrimary},
}));
