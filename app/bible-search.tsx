export {SearchScreen as default} from '@/features/bible/search/SearchScreen';
