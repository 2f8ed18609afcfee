import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {getEmulatorHost, PROJECT_ID} from './environment';

/** Returns a client that bypasses the rules, for the emulator project `projectId`. */
export function createAdminFirestore(projectId: string) {
  getEmulatorHost('FIRESTORE_EMULATOR_HOST');
  return getFirestore(initializeApp({projectId}, projectId));
}

/** Test files share its data, so never clear it. */
export const adminFirestore = createAdminFirestore(PROJECT_ID);

/** Returns undefined for a missing document. */
export async function readDocument(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}
