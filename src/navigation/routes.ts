import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AyahId, WordId} from '../model/quran';

export type TabRoutes = {
  Mushaf: {page?: number; ayah?: AyahId} | undefined;
  Prayer: undefined;
  Recite: undefined;
  Record: undefined;
};

export type StackRoutes = {
  Consent: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Index: undefined;
  Listening: undefined;
  PrayerSummary: {id: string};
  Recitation: undefined;
  Certificate: {id: string};
  /** Without a session, it goes over the mistakes of all of them. */
  MistakeReview:
    | {id?: string; word?: WordId; through?: 'mistakes' | 'notes' | 'words'}
    | undefined;
  Settings: undefined;
  Help: undefined;
  About: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
