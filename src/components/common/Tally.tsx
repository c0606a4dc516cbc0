import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormat, useLanguage} from '../../i18n';
import {radii, themedStyles, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {useHasLargeText} from './room';

interface TallyProps {
  icon: IconName;
  tone?: Tone;
  count: number;
  label: string;
  testID?: string;
}

/** A count on a tile of its own. A row of them shares the lead card's width. */
export function Tally({
  icon,
  tone = 'good',
  count,
  label,
  testID,
}: TallyProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const largeText = useHasLargeText();
  const ink = count > 0 ? tone : 'muted';
  // The Arabic zero is a dot, which is lost at the smaller size.
  const variant = useLanguage() === 'ar' ? 'heading' : 'strong';
  return (
    <View
      accessible
      testID={testID}
      style={[styles.tile, !largeText && styles.equal]}>
      <View style={styles.figure}>
        <Icon name={icon} ink={ink} size={18} />
        <AppText variant={variant} ink={ink}>
          {format.number(count)}
        </AppText>
      </View>
      <AppText variant="caption" ink="muted" centred>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  equal: {flexBasis: 0},
  figure: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));
