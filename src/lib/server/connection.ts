import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';

/** Firebase, signed in as `userId`. */
export interface Connection {
  userId: string;
  firestore: Firestore;
  functions: Functions;
}

/** Resolves once the session is restored. Rejects when its user is no longer signed in. */
export type Connect = () => Promise<Connection>;
