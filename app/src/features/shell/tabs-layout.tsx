import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { InTabsContext } from '@/ui/screen';
import { useWide } from '@/ui/theme';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  return (
    <InTabsContext value>
      <Tabs
        detachInactiveScreens
        screenOptions={{ headerShown: false, tabBarPosition }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </InTabsContext>
  );
}
