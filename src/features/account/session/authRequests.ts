import {
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';
import {doc, getDocFromServer} from 'firebase/firestore';

import {callFunction} from '@/lib/server/callFunction';
import {ServerError, toServerError} from '@/lib/server/serverError';
import type {FirebaseClient} from '@/services/types';
import type {CallableRequest} from '@contracts/callables';
import {COLLECTIONS} from '@contracts/collections';
import {userProfileSchema, type UserProfile} from '@contracts/profile';

export interface Credentials {
  /** In lower case, as Firebase stores it. */
  email: string;
  password: string;
}

export type ProfileFields = CallableRequest<'saveProfile'>;

/** Rejects with `profile_required` for an account whose sign-up was interrupted. */
export async function requestSignIn(
  {auth, firestore}: FirebaseClient,
  {email, password}: Credentials,
): Promise<UserProfile> {
  const {user} = await signInWithEmailAndPassword(auth, email, password);
  const snapshot = await getDocFromServer(
    doc(firestore, COLLECTIONS.users, user.uid),
  );
  if (!snapshot.exists()) {
    throw new ServerError('profile_required');
  }
  return userProfileSchema.parse(snapshot.data());
}

/** An interrupted sign-up leaves an Auth user behind, which the same credentials resume. */
async function createOrResumeUser(auth: Auth, {email, password}: Credentials) {
  try {
    await createUserWithEmailAndPassword(auth, email, password);
  } catch (creationError) {
    if (toServerError(creationError).reason !== 'email_in_use') {
      throw creationError;
    }
    await signInWithEmailAndPassword(auth, email, password).catch(error => {
      throw toServerError(error).isRetryable ? error : creationError;
    });
  }
}

export async function requestSignUp(
  {auth, functions}: FirebaseClient,
  credentials: Credentials,
  fields: ProfileFields,
): Promise<UserProfile> {
  await createOrResumeUser(auth, credentials);
  const {profile} = await callFunction(functions, 'saveProfile', fields);
  return profile;
}
