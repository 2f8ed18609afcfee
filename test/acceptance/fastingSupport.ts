import {createTestServices} from '../fakes/createTestServices';
import {insertFasts, parseLocalTimestamp} from '../fixtures/fasts';
import {renderApp} from '../renderApp';

export const NOW = parseLocalTimestamp('2027-01-10 09:00');

/** Launches the app at `url` with `fasts` stored and the clock at `now`. */
export function renderWithFasts(
  url: string,
  fasts = [],
  {checkIns = [], now = NOW, permission = 'granted', accessory = null} = {},
) {
  const services = createTestServices({now});
  services.pushService.setPermission(permission);
  return renderApp({
    url,
    services,
    accessory,
    seed: transaction => insertFasts(transaction, fasts, checkIns),
  });
}
