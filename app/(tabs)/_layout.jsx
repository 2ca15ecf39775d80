import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../components/shell/TabBar.jsx';
import { useWelcomeState } from '../../hooks/useWelcomeState.js';

export default function TabsLayout() {
  const { isWelcomeCompleted } = useWelcomeState();
  if (!isWelcomeCompleted) return <Redirect href="/welcome" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />} />;
}
