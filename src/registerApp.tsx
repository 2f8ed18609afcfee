import {registerRootComponent} from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type {ReactNode} from 'react';

import type {Services} from '@/services/types';
import {App} from '@/shell/App';

export function registerApp(services: Services, accessory?: ReactNode): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function Root() {
    return (
      <App
        services={services}
        accessory={accessory}
        context={require.context('../app')}
      />
    );
  });
}
