import type {PropsWithChildren} from 'react';

/** The features' app-wide state and background work. Sheets can read these contexts. */
export function FeatureProviders({children}: PropsWithChildren) {
  return <>{children}</>;
}
