export {CreditsScreen as default} from '@/features/settings/about/CreditsScreen';
