import { Tabs } from 'expo-router/js-tabs';
import { useIsWide } from '@/ui';
import { NavigationBar } from './NavigationBar';

export function TabsLayout() {
  const isWide = useIsWide();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={() => !isWide && <NavigationBar />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="products" />
      <Tabs.Screen name="customers" />
      <Tabs.Screen name="sales" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
