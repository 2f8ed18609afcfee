import {
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {doc, getDocFromServer, type Firestore} from 'firebase/firestore';
import {shallow} from 'zustand/vanilla/shallow';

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

async function fetchProfile(
  firestore: Firestore,
  userId: string,
): Promise<UserProfile | null> {
  const snapshot = await getDocFromServer(
    doc(firestore, COLLECTIONS.users, userId),
  );
  return snapshot.exists() ? userProfileSchema.parse(snapshot.data()) : null;
}

/** Rejects with `profile_required` for an account whose sign-up was interrupted. */
export async function requestSignIn(
  {auth, firestore}: FirebaseClient,
  {email, password}: Credentials,
): Promise<UserProfile> {
  const {user} = await signInWithEmailAndPassword(auth, email, password);
  const profile = await fetchProfile(firestore, user.uid);
  if (!profile) {
    throw new ServerError('profile_required');
  }
  return profile;
}

/**
 * An interrupted sign-up leaves an Auth user behind, which the same credentials resume.
 * Returns the user's stored profile, or null if there is none.
 */
async function createOrResumeUser(
  {auth, firestore}: FirebaseClient,
  {email, password}: Credentials,
): Promise<UserProfile | null> {
  try {
    await createUserWithEmailAndPassword(auth, email, password);
    return null;
  } catch (creationError) {
    if (toServerError(creationError).reason !== 'email_in_use') {
      throw creationError;
    }
    const {user} = await signInWithEmailAndPassword(
      auth,
      email,
      password,
    ).catch(error => {
      throw toServerError(error).isRetryable ? error : creationError;
    });
    return fetchProfile(firestore, user.uid);
  }
}

/** Never overwrites a profile: rejects with `email_in_use` if a stored one differs from `fields`. */
export async function requestSignUp(
  client: FirebaseClient,
  credentials: Credentials,
  fields: ProfileFields,
): Promise<UserProfile> {
  const storedProfile = await createOrResumeUser(client, credentials);
  if (!storedProfile) {
    const {profile} = await callFunction(
      client.functions,
      'saveProfile',
      fields,
    );
    return profile;
  }
  // A retry after a lost `saveProfile` response finds its own fields.
  if (!shallow(storedProfile, {...storedProfile, ...fields})) {
    throw new ServerError('email_in_use');
  }
  return storedProfile;
}
