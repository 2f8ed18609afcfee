export {FastScreen as default} from '@/features/fasting/timer/FastScreen';
