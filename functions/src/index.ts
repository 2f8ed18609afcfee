import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';

import {COLLECTIONS} from '@contracts/collections';

import {copyProfile} from './accounts/copyProfile';
import {handleDeleteAccount} from './accounts/deleteAccount';
import {handleSaveProfile} from './accounts/saveProfile';
import {handlePostChange, handlePrayChange} from './feed/counts';
import {handleSyncPresence} from './feed/syncPresence';
import {handleCreateGroup} from './groups/createGroup';
import {handleDeleteGroup} from './groups/deleteGroup';
import {handleDeleteMembership} from './groups/deleteMembership';
import {handleJoinGroup} from './groups/joinGroup';
import {handleRemoveMember} from './groups/removeMember';
import {handleUpdateGroup} from './groups/updateGroup';
import {defineCallable} from './lib/callable';
import {runMaintenance} from './maintenance';
import {recordReport} from './moderation/recordReport';

export const saveProfile = defineCallable('saveProfile', handleSaveProfile);
export const deleteAccount = defineCallable(
  'deleteAccount',
  handleDeleteAccount,
);
export const syncPresence = defineCallable('syncPresence', handleSyncPresence);

export const createGroup = defineCallable('createGroup', handleCreateGroup);
// One instance takes a whole congregation, so that its joins share transactions.
export const joinGroupByCode = defineCallable(
  'joinGroupByCode',
  handleJoinGroup,
  {
    concurrency: 250,
    memory: '512MiB',
  },
);
export const deleteMembership = defineCallable(
  'deleteMembership',
  handleDeleteMembership,
);
export const updateGroup = defineCallable('updateGroup', handleUpdateGroup);
export const removeMember = defineCallable('removeMember', handleRemoveMember);
export const deleteGroup = defineCallable('deleteGroup', handleDeleteGroup);

// Events arrive at least once and in any order, so each handler works from the
// current documents instead of the event's data.
export const updateProfileCopies = onDocumentUpdated(
  {document: `${COLLECTIONS.users}/{userId}`, retry: true},
  ({params}) => copyProfile(params.userId),
);
export const updatePrayCount = onDocumentWritten(
  {document: `${COLLECTIONS.prays}/{prayId}`, retry: true},
  ({data}) => handlePrayChange(data?.before.data(), data?.after.data()),
);
export const updateFastingCount = onDocumentWritten(
  {document: `${COLLECTIONS.feedPosts}/{postId}`},
  ({data}) => handlePostChange(data?.before.data(), data?.after.data()),
);
export const hideReportedPost = onDocumentCreated(
  {document: `${COLLECTIONS.reports}/{reportId}`, retry: true},
  ({params}) => recordReport(params.reportId),
);

export const deleteExpiredPosts = onSchedule('every 1 minutes', () =>
  runMaintenance(),
);
