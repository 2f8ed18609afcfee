export {GroupScreen as default} from '@/features/groups/detail/GroupScreen';
