export {BlockedPeopleScreen as default} from '@/features/account/settings/BlockedPeopleScreen';
