export {BookScreen as default} from '@/features/bible/books/BookScreen';
