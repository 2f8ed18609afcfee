import {FastScreen} from '@/features/fasting/timer/FastScreen';
import {FastSharingCard} from '@/features/feed/sharing/FastSharingCard';
import {FastGroupCard} from '@/features/groups/FastGroupCard';

export default function FastRoute() {
  return (
    <FastScreen
      renderExtras={fast => (
        <>
          <FastGroupCard fast={fast} />
          <FastSharingCard fast={fast} />
        </>
      )}
    />
  );
}
