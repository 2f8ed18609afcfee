import {CommunityScreen} from '@/features/feed/CommunityScreen';
import {GroupsView} from '@/features/groups/list/GroupsView';

export default function CommunityRoute() {
  return <CommunityScreen GroupsView={GroupsView} />;
}
