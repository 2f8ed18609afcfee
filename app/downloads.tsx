export {DownloadsScreen as default} from '@/features/bible/translations/DownloadsScreen';
