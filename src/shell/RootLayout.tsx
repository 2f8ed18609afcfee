import {createContext, use, type ReactNode} from 'react';

import {AppProviders} from './AppProviders';
import {StackLayout} from './StackLayout';

/** An element from the entry point, which renders above every screen with the app's contexts. */
export const AccessoryContext = createContext<ReactNode>(null);

export function RootLayout() {
  return (
    <AppProviders>
      <StackLayout />
      {use(AccessoryContext)}
    </AppProviders>
  );
}
