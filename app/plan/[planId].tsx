import {PlanScreen} from '@/features/fasting/plans/PlanScreen';
import {useStartExtension} from '@/features/feed/sharing/useStartExtension';

export default function PlanRoute() {
  return <PlanScreen startExtension={useStartExtension()} />;
}
