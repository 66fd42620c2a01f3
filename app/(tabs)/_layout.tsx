import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '../../src/components/root/TabBar';
import { useSettings } from '../../src/stores/settings';

export default function TabsLayout(): ReactNode {
  const isWelcomeDone = useSettings((settings) => settings.isWelcomeDone);
  if (!isWelcomeDone) return <Redirect href="/welcome" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
