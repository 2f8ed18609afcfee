import {FastScreen} from '@/features/fasting/timer/FastScreen';
import {FastSharingCard} from '@/features/feed/sharing/FastSharingCard';

export default function FastRoute() {
  return <FastScreen renderExtras={fast => <FastSharingCard fast={fast} />} />;
}
