import {Tabs} from 'expo-router/js-tabs';

import {MiniPlayer} from '@/features/worship/player/MiniPlayer';

import {TabBar, TABS} from './TabBar';

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{headerShown: false}}
      tabBar={props => (
        <TabBar {...props}>
          <MiniPlayer />
        </TabBar>
      )}>
      {TABS.map(({routeName}) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
