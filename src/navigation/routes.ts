import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = Record<'Calls' | 'Phone' | 'Contacts' | 'Messages' | 'Settings', undefined>;

export type DetailRoute =
  'RoomDetail' | 'CallDetail' | 'VoicemailDetail' | 'ContactDetail' | 'Thread';

type RootRoutes = Record<DetailRoute, { id: string }> & {
  Tabs: NavigatorScreenParams<TabRoutes>;
  NewRoom: undefined;
  JoinByLink: undefined;
  GuestPreview: { slug: string };
  CountryPicker: undefined;
  TopUp: undefined;
  Number: undefined;
  ContactForm: { id?: string; phone?: string };
  Blocklist: undefined;
  DisplayName: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const RootStack = createNativeStackNavigator<RootRoutes>();

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The library's way to type routes.
  interface RootNavigator extends RootStackType {}
}
