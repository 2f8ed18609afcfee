export {MarksScreen as default} from '@/features/bible/marks/MarksScreen';
