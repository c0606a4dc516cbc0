import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, type ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {useServices} from '../contexts';
import {useDirection} from '../i18n';
import {AboutScreen} from '../screens/AboutScreen';
import {CertificateScreen} from '../screens/CertificateScreen';
import {ConsentScreen} from '../screens/ConsentScreen';
import {HelpScreen} from '../screens/HelpScreen';
import {IndexScreen} from '../screens/IndexScreen';
import {ListeningScreen} from '../screens/ListeningScreen';
import {MistakeReviewScreen} from '../screens/MistakeReviewScreen';
import {MushafScreen} from '../screens/MushafScreen';
import {PrayerScreen} from '../screens/PrayerScreen';
import {PrayerSummaryScreen} from '../screens/PrayerSummaryScreen';
import {PrivacyScreen} from '../screens/PrivacyScreen';
import {RecitationScreen} from '../screens/RecitationScreen';
import {ReciteScreen} from '../screens/ReciteScreen';
import {RecordScreen} from '../screens/RecordScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {useTheme} from '../theme';
import type {StackRoutes, StackScreenProps, TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** A brush of the sleeve must not swipe a session away. */
const HANDS_OFF = {gestureEnabled: false};

function Tabs({navigation}: StackScreenProps<'Tabs'>): ReactElement {
  const {notifier, listening} = useServices();

  useEffect(
    () =>
      notifier.onOpened(id => {
        // Nothing opens over a running session, whose microphone it might take.
        if (listening.store.getState().phase === 'idle') {
          navigation.navigate('Certificate', {id});
        }
      }),
    [notifier, listening, navigation],
  );

  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Mushaf" component={MushafScreen} />
      <Tab.Screen name="Prayer" getComponent={() => PrayerScreen} />
      <Tab.Screen name="Recite" getComponent={() => ReciteScreen} />
      <Tab.Screen name="Record" getComponent={() => RecordScreen} />
    </Tab.Navigator>
  );
}

/** With `getComponent`, a phone loads a screen's code only when it is first opened. */
function Screens(): ReactElement {
  const asked = useStore(useServices().consent.store, consent => consent.asked);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{headerShown: false, animation}}>
      {asked ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Index" getComponent={() => IndexScreen} />
          <Stack.Screen
            name="Listening"
            getComponent={() => ListeningScreen}
            options={HANDS_OFF}
          />
          <Stack.Screen
            name="PrayerSummary"
            getComponent={() => PrayerSummaryScreen}
          />
          <Stack.Screen
            name="Recitation"
            getComponent={() => RecitationScreen}
            options={HANDS_OFF}
          />
          <Stack.Screen
            name="Certificate"
            getComponent={() => CertificateScreen}
          />
          <Stack.Screen
            name="MistakeReview"
            getComponent={() => MistakeReviewScreen}
          />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Help" getComponent={() => HelpScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Consent" getComponent={() => ConsentScreen} />
      )}
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </Stack.Navigator>
  );
}

export function Navigation(): ReactElement {
  const {dark, colors} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.ground},
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      direction={useDirection()}
      documentTitle={{enabled: false}}>
      <Screens />
    </NavigationContainer>
  );
}
