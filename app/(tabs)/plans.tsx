export {PlansScreen as default} from '@/features/fasting/plans/PlansScreen';
