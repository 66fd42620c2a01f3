import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { AssistantSheet } from '../../src/components/assistant/AssistantSheet';
import { TabBar } from '../../src/components/root/TabBar';
import { useSettings } from '../../src/stores/settings';

export default function TabsLayout(): ReactNode {
  const isWelcomeDone = useSettings((settings) => settings.isWelcomeDone);
  const isOnboardingDone = useSettings((settings) => settings.isOnboardingDone);
  if (!isWelcomeDone) return <Redirect href="/welcome" />;
  if (!isOnboardingDone) return <Redirect href="/onboarding" />;
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
      <AssistantSheet />
    </>
  );
}
