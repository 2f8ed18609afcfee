export {PassageScreen as default} from '@/features/bible/reader/ReaderScreen';
