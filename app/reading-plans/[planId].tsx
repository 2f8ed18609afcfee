export {ReadingPlanScreen as default} from '@/features/reading-plans/ReadingPlanScreen';
