export {ReaderScreen as default} from '@/features/bible/reader/ReaderScreen';
