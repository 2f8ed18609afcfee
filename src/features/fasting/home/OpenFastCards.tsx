import {useOpenFast} from '../data/useFasts';
import {NotificationBanner} from '../notifications/NotificationBanner';
import {ReadingRow} from '../ReadingRow';

export function OpenFastBanner() {
  const {data: fast} = useOpenFast();
  return fast && <NotificationBanner />;
}

export function OpenFastReading() {
  const {data: fast} = useOpenFast();
  return fast && <ReadingRow fast={fast} />;
}
