export {GuidelinesScreen as default} from '@/features/account/GuidelinesScreen';
