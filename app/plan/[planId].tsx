export {PlanScreen as default} from '@/features/fasting/plans/PlanScreen';
