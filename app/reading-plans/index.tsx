export {ReadingPlansScreen as default} from '@/features/reading-plans/ReadingPlansScreen';
