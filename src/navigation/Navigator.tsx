import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import type { DetailProps } from '@/components';
import { usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { GuestPreviewScreen, JoinByLinkScreen, NewRoomScreen, RoomDetail } from '@/screens/calls';
import { ContactDetail, ContactFormScreen } from '@/screens/contacts';
import { ThreadDetail } from '@/screens/messages';
import { NumberScreen } from '@/screens/number';
import { CallDetail, CountryPickerScreen, TopUpScreen, VoicemailDetail } from '@/screens/phone';
import { BlocklistScreen, DeleteAccountScreen, DisplayNameScreen } from '@/screens/settings';

import { RootStack, type DetailRoute, type ScreenProps } from './routes';
import { Tabs } from './Tabs';

const detailProps = ({ route, navigation }: ScreenProps<DetailRoute>): DetailProps => ({
  id: route.params.id,
  onClose: navigation.goBack,
});

/** Screens are named inside functions, so that each one's code loads when it first opens. */
export function Navigator() {
  const palette = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';

  const colors = {
    primary: palette.accent,
    background: palette.page,
    card: palette.page,
    text: palette.text,
    border: palette.separator,
    notification: palette.red,
  };

  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors }}>
      <RootStack.Navigator screenOptions={{ headerShown: false, animation }}>
        <RootStack.Screen name="Tabs" component={Tabs} />

        <RootStack.Screen name="NewRoom" getComponent={() => NewRoomScreen} />
        <RootStack.Screen name="JoinByLink" getComponent={() => JoinByLinkScreen} />
        <RootStack.Screen name="GuestPreview" getComponent={() => GuestPreviewScreen} />
        <RootStack.Screen name="CountryPicker" getComponent={() => CountryPickerScreen} />
        <RootStack.Screen name="TopUp" getComponent={() => TopUpScreen} />
        <RootStack.Screen name="Number" getComponent={() => NumberScreen} />
        <RootStack.Screen name="ContactForm" getComponent={() => ContactFormScreen} />
        <RootStack.Screen name="Blocklist" getComponent={() => BlocklistScreen} />
        <RootStack.Screen name="DisplayName" getComponent={() => DisplayNameScreen} />
        <RootStack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />

        <RootStack.Screen name="RoomDetail">
          {(props) => <RoomDetail {...detailProps(props)} />}
        </RootStack.Screen>
        <RootStack.Screen name="CallDetail">
          {(props) => <CallDetail {...detailProps(props)} />}
        </RootStack.Screen>
        <RootStack.Screen name="VoicemailDetail">
          {(props) => <VoicemailDetail {...detailProps(props)} />}
        </RootStack.Screen>
        <RootStack.Screen name="ContactDetail">
          {(props) => <ContactDetail {...detailProps(props)} />}
        </RootStack.Screen>
        <RootStack.Screen name="Thread">
          {(props) => <ThreadDetail {...detailProps(props)} />}
        </RootStack.Screen>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
