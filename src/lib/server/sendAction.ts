import {doc, serverTimestamp, updateDoc} from 'firebase/firestore';

import {COLLECTIONS} from '@contracts/collections';
import {createPrayWrite, createReportWrite} from '@contracts/feed';
import {createProfileUpdatePayload} from '@contracts/profile';

import type {Action, ActionResponse, ActionType} from './actions';
import {callFunction} from './callFunction';
import type {Connect} from './connection';
import {awaitRequest} from './timeout';
import {writePostAction} from './writePostAction';

/** Sends `action` once. Firestore writes stay pending offline, so they need the timeout too. */
export async function sendAction(
  connect: Connect,
  {type, request}: Action,
): Promise<ActionResponse<ActionType>> {
  const {userId, firestore, functions} = await awaitRequest(connect());
  switch (type) {
    case 'pray':
      return writePostAction(
        firestore,
        createPrayWrite({...request, userId}, serverTimestamp()),
      );
    case 'report':
      return writePostAction(
        firestore,
        createReportWrite({...request, reporterId: userId}, serverTimestamp()),
      );
    case 'updateProfile':
      return awaitRequest(
        updateDoc(
          doc(firestore, COLLECTIONS.users, userId),
          createProfileUpdatePayload(request),
        ),
      );
    default:
      return callFunction(functions, type, request);
  }
}
