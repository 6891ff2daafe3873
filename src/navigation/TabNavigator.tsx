import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { useUpcomingAssignmentsSync } from '../hooks/useAssignments';
import { useNotificationStore } from '../hooks/useNotifications';
import { AssignmentsScreen } from '../screens/assignments/AssignmentsScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { OffersScreen } from '../screens/offers/OffersScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useOpenNotification } from './useOpenNotification';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Opens a tapped notification, which after a cold start waits in the store until now. */
function useTappedNotification() {
  const { opened, setState } = useNotificationStore();
  const openNotification = useOpenNotification();
  useEffect(() => {
    if (opened) {
      setState({ opened: null });
      openNotification(opened);
    }
  }, [opened, setState, openNotification]);
}

export function TabNavigator() {
  useTappedNotification();
  useUpcomingAssignmentsSync();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Offers" component={OffersScreen} />
      <Tabs.Screen name="Assignments" component={AssignmentsScreen} />
      <Tabs.Screen name="Invoices" component={InvoicesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
