export {MembersScreen as default} from '@/features/groups/members/MembersScreen';
