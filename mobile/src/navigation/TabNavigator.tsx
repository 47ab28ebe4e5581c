import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { FeedScreen } from '../screens/feed/FeedScreen';
import { NeighbourhoodMapScreen } from '../screens/map/NeighbourhoodMapScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProjectListScreen } from '../screens/projects/ProjectListScreen';
import { TraceListScreen } from '../screens/traces/TraceListScreen';
import type { TabRoutes } from './routeTypes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Map" component={NeighbourhoodMapScreen} />
      <Tab.Screen name="Projects" component={ProjectListScreen} />
      <Tab.Screen name="Traces" component={TraceListScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
