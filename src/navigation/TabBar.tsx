import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Column,
  Icon,
  Tappable,
  useHasLargeText,
  useIsShort,
  type IconName,
} from '../components/common';
import {radii, spacing, themedStyles} from '../theme';
import type {TabRoutes} from './routes';

const ICONS = {
  Mushaf: ['book-open-page-variant-outline', 'book-open-page-variant'],
  Prayer: ['mosque-outline', 'mosque'],
  Recite: ['microphone-outline', 'microphone'],
  Record: ['history', 'history'],
} satisfies Record<keyof TabRoutes, [resting: IconName, selected: IconName]>;

interface TabProps {
  name: keyof TabRoutes;
  selected: boolean;
  onPress(): void;
}

function Tab({name, selected, onPress}: TabProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const short = useIsShort();
  const largeText = useHasLargeText();
  const inLine = short || largeText;
  const ink = selected ? 'good' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[
        styles.tab,
        inLine && styles.tabInLine,
        largeText ? !short && styles.twoAbreast : styles.equal,
      ]}>
      <View
        style={[
          styles.pill,
          inLine && styles.slimPill,
          selected && styles.selectedPill,
        ]}>
        <Icon
          name={ICONS[name][selected ? 1 : 0]}
          size={inLine ? 24 : 29}
          ink={ink}
        />
      </View>
      <AppText
        variant={selected ? 'label' : 'small'}
        ink={ink}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {t(`tabs.${name}`)}
      </AppText>
    </Tappable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function open({key, name}: (typeof state.routes)[number]): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <Column role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabRoutes}
            selected={index === state.index}
            onPress={() => open(route)}
          />
        ))}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  equal: {flexBasis: 0},
  twoAbreast: {minWidth: '40%'},
  tabInLine: {flexDirection: 'row', gap: spacing.xs, paddingVertical: 0},
  pill: {
    height: 33,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  slimPill: {paddingHorizontal: 5},
  selectedPill: {backgroundColor: colors.card},
}));
