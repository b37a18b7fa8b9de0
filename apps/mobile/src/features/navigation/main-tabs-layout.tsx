import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useUnreadCount } from '../notifications/notification-queries';
import { BottomTabBar, type BottomTab } from './bottom-tab-bar';

export function MainTabsLayout(): ReactElement {
  const unreadCount = useUnreadCount();
  const tabs: BottomTab[] = [
    { routeName: 'index', label: 'Machines', icon: LayoutGrid },
    { routeName: 'inbox', label: 'Inbox', icon: Bell, unreadCount },
    { routeName: 'profile', label: 'Profile', icon: CircleUserRound },
  ];
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabBar tabs={tabs} {...props} />}>
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
