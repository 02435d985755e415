import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CompanionScreen } from '../components/companion/CompanionScreen.js';
import { HomeScreen } from '../components/home/HomeScreen.js';
import { LearnScreen } from '../components/learn/LearnScreen.js';
import { BreatheAndSleepScreen } from '../components/sleep/BreatheAndSleepScreen.js';
import { ToolsScreen } from '../components/tools/ToolsScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Home"
        getComponent={() => HomeScreen}
        options={{ title: 'Home', iconName: 'home' }}
      />
      <Tabs.Screen
        name="Tools"
        getComponent={() => ToolsScreen}
        options={{ title: 'Tools', iconName: 'edit-3' }}
      />
      <Tabs.Screen
        name="Learn"
        getComponent={() => LearnScreen}
        options={{ title: 'Learn', iconName: 'book-open' }}
      />
      <Tabs.Screen
        name="BreatheAndSleep"
        getComponent={() => BreatheAndSleepScreen}
        options={{
          title: 'Breathe',
          iconName: 'moon',
          tabBarAccessibilityLabel: 'Breathe & Sleep',
        }}
      />
      <Tabs.Screen
        name="Companion"
        getComponent={() => CompanionScreen}
        options={{
          title: 'Chat',
          iconName: 'message-circle',
          tabBarAccessibilityLabel: 'Companion chat',
          tabBarHideOnKeyboard: true,
        }}
      />
    </Tabs.Navigator>
  );
}
