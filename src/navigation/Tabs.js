import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ChatsScreen } from '../components/chat/ChatsScreen';
import { useChatsBadge } from '../components/chat/hooks/useChatsBadge';
import { ClubsScreen } from '../components/clubs/ClubsScreen';
import { HeartsScreen } from '../components/likes/HeartsScreen';
import { useHeartsBadge } from '../components/likes/hooks/useHeartsBadge';
import { MeetScreen } from '../components/recommendations/MeetScreen';
import { MyScreen } from '../components/settings/MyScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function Tabs() {
  const heartsBadge = useHeartsBadge();
  const chatsBadge = useChatsBadge();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Meet" component={MeetScreen} />
      <Tab.Screen name="Hearts" component={HeartsScreen} options={{ tabBarBadge: heartsBadge }} />
      <Tab.Screen name="Clubs" component={ClubsScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge: chatsBadge }} />
      <Tab.Screen name="My" component={MyScreen} />
    </Tab.Navigator>
  );
}
