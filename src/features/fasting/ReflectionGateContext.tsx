import {
  createContext,
  createElement,
  Fragment,
  use,
  type ComponentType,
  type PropsWithChildren,
} from 'react';

/** The shell provides the journal's lock, which this feature must not import. */
export const ReflectionGateContext =
  createContext<ComponentType<PropsWithChildren>>(Fragment);

/** Hides a saved reflection while the journal is locked. */
export function ReflectionGate({children}: PropsWithChildren) {
  return createElement(use(ReflectionGateContext), null, children);
}
