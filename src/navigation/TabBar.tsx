import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Column,
  Icon,
  Tappable,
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
  const ink = selected ? 'good' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, short && styles.shortTab]}>
      <View
        style={[
          styles.pill,
          short && styles.shortPill,
          selected && styles.selectedPill,
        ]}>
        <Icon
          name={ICONS[name][selected ? 1 : 0]}
          size={short ? 24 : 29}
          ink={ink}
        />
      </View>
      <AppText
        variant={selected ? 'label' : 'small'}
        ink={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}>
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
  tabs: {flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  shortTab: {flexDirection: 'row', gap: 6, paddingVertical: 0},
  pill: {
    height: 33,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  shortPill: {paddingHorizontal: spacing.sm},
  selectedPill: {backgroundColor: colors.card},
}));
