export {StreakScreen as default} from '@/features/bible/habit/StreakScreen';
