export {WorshipScreen as default} from '@/features/worship/list/WorshipScreen';
