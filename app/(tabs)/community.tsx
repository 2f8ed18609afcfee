export {CommunityScreen as default} from '@/features/feed/CommunityScreen';
