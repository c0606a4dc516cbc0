import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii, themedStyles, useTheme} from '../../theme';
import {Icon} from './Icon';
import {Row, type RowProps} from './Row';
import {Tappable} from './Tappable';

interface Switched {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

function Track({on}: {on: boolean}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]}>
        {on && <Icon name="check" size={16} color={colors.primary} />}
      </View>
    </View>
  );
}

/** A switch by itself. The label is for a screen reader. */
export function Switch({
  label,
  value,
  onChange,
  disabled,
}: Switched & {label: string}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <Track on={value} />
    </Tappable>
  );
}

/** A row that is a switch along its whole width. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: Switched &
  Pick<RowProps, 'title' | 'detail' | 'icon' | 'style'>): ReactElement {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Track on={value} />}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  target: {justifyContent: 'center'},
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: 5,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: {width: 24, height: 24, backgroundColor: colors.onPrimary},
}));
