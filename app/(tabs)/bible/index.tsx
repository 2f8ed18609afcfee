export {BibleScreen as default} from '@/features/bible/books/BibleScreen';
