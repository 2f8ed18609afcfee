import {AppState, type AppStateStatus} from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  if (type === 'change') {
    listeners.add(listener);
  }
  return {remove: () => listeners.delete(listener)};
});

export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  for (const listener of [...listeners]) {
    listener(status);
  }
}
