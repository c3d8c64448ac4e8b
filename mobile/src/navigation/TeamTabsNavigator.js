import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount, useProfile } from '../hooks/useAccount';
import { useIsOwner, useTeamId } from '../hooks/useTeam';
import AllTasksScreen from '../screens/AllTasksScreen';
import HomeScreen from '../screens/HomeScreen';
import InboxScreen from '../screens/InboxScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TeamScreen from '../screens/TeamScreen';
import { viewOf } from '../stores/profileStore';
import Icon from '../ui/Icon';
import { Icons } from '../ui/icons';
import { colors, size } from '../ui/theme';
import GreetingHeader from './GreetingHeader';
import { onceBoardIsLoaded } from './stacks';

const Tabs = createBottomTabNavigator();

const TABS = [
  {
    name: 'Home',
    title: 'Home',
    icon: Icons.House,
    component: HomeScreen,
    layout: onceBoardIsLoaded,
  },
  {
    name: 'AllTasks',
    title: 'All tasks',
    icon: Icons.ClipboardList,
    component: AllTasksScreen,
    layout: onceBoardIsLoaded,
  },
  { name: 'Inbox', title: 'Inbox', icon: Icons.Inbox, component: InboxScreen },
  {
    name: 'Team',
    title: 'Team',
    icon: Icons.Users,
    component: TeamScreen,
    layout: onceBoardIsLoaded,
    isForOwners: true,
  },
  { name: 'Settings', title: 'Settings', icon: Icons.Settings, component: SettingsScreen },
];

const renderHeader = (props) => <GreetingHeader {...props} />;

export default function TeamTabsNavigator() {
  const { profile } = useAccount();
  const teamId = useTeamId();
  const isOwner = useIsOwner();
  const insets = useSafeAreaInsets();
  const unreadCount = useProfile((state) => state.me.unreadCount);
  const [lastTab] = useState(() => viewOf(profile.getState(), teamId)?.tab);
  const tabs = TABS.filter(({ isForOwners }) => isOwner || !isForOwners);

  return (
    <Tabs.Navigator
      initialRouteName={tabs.find(({ name }) => name === lastTab)?.name}
      screenListeners={({ route }) => ({
        focus: () => profile.setView(teamId, { tab: route.name }),
      })}
      screenOptions={{
        header: renderHeader,
        tabBarActiveTintColor: colors.accentStrong,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarHideOnKeyboard: true,
        tabBarStyle: { height: size.floating + insets.bottom },
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {tabs.map(({ name, title, icon, component, layout }) => {
        const unread = name === 'Inbox' ? unreadCount : 0;
        const options = {
          title,
          tabBarIcon: ({ color, focused }) => (
            <Icon icon={icon} size={24} color={color} strokeWidth={focused ? 2.5 : 2} />
          ),
          tabBarBadge: unread > 99 ? '99+' : unread || undefined,
          tabBarAccessibilityLabel: unread > 0 ? `${title}, ${unread} unread` : title,
        };
        return (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            layout={layout}
            options={options}
          />
        );
      })}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16 },
  badge: { backgroundColor: colors.danger, color: colors.onStrong, fontSize: 11 },
});
