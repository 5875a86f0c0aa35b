import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CallsScreen } from '@/screens/calls';
import { ContactsScreen } from '@/screens/contacts';
import { MessagesScreen } from '@/screens/messages';
import { PhoneScreen } from '@/screens/phone';
import { SettingsScreen } from '@/screens/settings';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Calls" component={CallsScreen} />
      <Tab.Screen name="Phone" getComponent={() => PhoneScreen} />
      <Tab.Screen name="Contacts" getComponent={() => ContactsScreen} />
      <Tab.Screen name="Messages" getComponent={() => MessagesScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
