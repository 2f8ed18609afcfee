import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {getEmulatorHost, PROJECT_ID} from './environment';

getEmulatorHost('FIRESTORE_EMULATOR_HOST');
// Without this, Google's auth library looks for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

/** Bypasses the rules. Test files share its data, so never clear it. */
export const adminFirestore = getFirestore(
  initializeApp({projectId: PROJECT_ID}, 'emulator-admin'),
);

/** Returns undefined for a missing document. */
export async function readDocument(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}
